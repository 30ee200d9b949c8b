export const signIn = {
  tagline: 'Medical equipment, delivered home.',
  title: 'Sign in',
  email: 'Work email',
  continue: 'Continue',
  issued: 'Accounts are issued by your organization.',
  code: {
    title: 'Check your email',
    sentTo: 'Enter the 6-digit code that we sent to {{email}}.',
    label: 'Sign-in code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way.',
    otherEmail: 'Use another email',
  },
  ended: {
    expired:
      'Your session expired. Sign in again, and any unsent work on this phone will be sent.',
    disabled:
      'Your account was disabled. Any unsent work stays on this phone until your dispatch office enables it again.',
  },
  problem: {
    invalid_email: 'Enter your whole email address, with its @.',
    invalid_code: 'Enter just the 6 digits from the email.',
    no_account: 'No active driver account. Contact your dispatch office.',
    resend_too_soon: 'A code was just sent. Check your email.',
    address_limit_one:
      'Too many codes were sent to this address. Try again in {{count}} minute.',
    address_limit_other:
      'Too many codes were sent to this address. Try again in {{count}} minutes.',
    caller_limit_one:
      'Too many sign-ins came from this network. Try another network, or wait {{count}} minute.',
    caller_limit_other:
      'Too many sign-ins came from this network. Try another network, or wait {{count}} minutes.',
    mail_failed:
      'The email could not be sent. Try again, or contact your dispatch office.',
    wrong_code_one: 'That code is not right. You have {{count}} try left.',
    wrong_code_other: 'That code is not right. You have {{count}} tries left.',
    code_expired: 'That code has expired or was already used. Send a new one.',
    too_many_guesses: 'Too many wrong tries. Send a new code.',
    unreachable:
      'Could not reach the office. Check your connection and try again.',
    storage:
      'This phone could not save your sign-in. Free up some storage, then send a new code.',
  },
};

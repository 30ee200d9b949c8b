import {defineInt, defineSecret, defineString} from 'firebase-functions/params';
import {callable} from '../core/callable';
import type {Server} from '../core/server';
import {callerNetwork} from './callerNetwork';
import type {Mail} from './codeMail';
import type {CodeKeeper} from './codeStore';
import {requestCode, verifyCode} from './signIn';
import {sendBySmtp} from './smtp';

const SHORTEST_KEY = 32;

const codeKey = defineSecret('SIGN_IN_CODE_KEY');
const smtpUser = defineSecret('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smtpHost = defineString('SMTP_HOST', {
  description: 'The mail server that sends sign-in codes',
});
const smtpPort = defineInt('SMTP_PORT', {
  default: 587,
  description: '587 for STARTTLS, or 465 for TLS',
});
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of sign-in codes, as Name <address>',
});
const trustedProxies = defineInt('TRUSTED_PROXIES', {
  default: 1,
  description:
    "How many addresses your proxies append to X-Forwarded-For. Google's front end appends one.",
});

function withKey(server: Server): CodeKeeper {
  if (codeKey.value().length < SHORTEST_KEY) {
    throw new Error(
      `${codeKey.name} must have at least ${SHORTEST_KEY} characters`,
    );
  }
  return {...server, codeKey: codeKey.value()};
}

function sendMail(mail: Mail): Promise<boolean> {
  const auth = {user: smtpUser.value(), pass: smtpPassword.value()};
  return sendBySmtp(
    {
      host: smtpHost.value(),
      port: smtpPort.value(),
      auth,
      from: mailFrom.value(),
    },
    mail,
  );
}

export const requestSignInCode = callable(
  {secrets: [codeKey, smtpUser, smtpPassword]},
  (server, {data, rawRequest}) =>
    requestCode(
      {...withKey(server), sendMail},
      data,
      callerNetwork(rawRequest, trustedProxies.value()),
    ),
);

export const verifySignInCode = callable(
  {secrets: [codeKey]},
  (server, {data}) => verifyCode(withKey(server), data),
);

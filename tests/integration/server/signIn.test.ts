import {CODES_PER_HOUR} from '../../../functions/signIn/codeStore';
import {
  CALLER_LIMIT,
  requestCode,
  verifyCode,
} from '../../../functions/signIn/signIn';
import {paths} from '../../../src/domain/paths';
import {
  CODE_GUESSES,
  CODE_LIFETIME,
  RESEND_AFTER,
} from '../../../src/domain/signIn';
import {HOUR} from '../../../src/domain/time';
import {createQuietOffice} from './support';

const DEPOT = '203.0.113.7';
let office, driver, sender, mail, now, mailIsUp;

beforeEach(async () => {
  office = await createQuietOffice();
  driver = await office.addDriver();
  [mail, now, mailIsUp] = [[], Date.UTC(2030, 0, 1), true];
  sender = {
    ...office.desk,
    now: () => now,
    codeKey: 'a key that only this test knows',
    sendMail: async message => mailIsUp && mail.push(message) > 0,
  };
});

const ask = (email = driver.email, network = DEPOT) =>
  requestCode(sender, {email}, network);
const enter = (code, email = driver.email) => verifyCode(sender, {email, code});
const mailed = (email = driver.email) =>
  mail.findLast(({to}) => to === email).text.match(/\d{6}/)[0];
const wrong = () => (mailed() === '000000' ? '000001' : '000000');
const refusal = attempt =>
  attempt.then(
    () => ({reason: 'none'}),
    error => error.details ?? error,
  );
const atOnce = async (count, attempt) =>
  (await Promise.all(Array.from({length: count}, () => refusal(attempt()))))
    .map(({reason}) => reason)
    .sort();

test('a mailed code signs its driver in, once', async () => {
  await ask();
  expect(await enter(mailed())).toEqual({
    token: expect.any(String),
    driver,
    organization: office.organization,
  });
  expect(await refusal(enter(mailed()))).toEqual({reason: 'code_expired'});
});

test('a code tried in parallel works once', async () => {
  await ask();
  expect(await atOnce(8, () => enter(mailed()))).toEqual([
    ...Array(7).fill('code_expired'),
    'none',
  ]);
});

test("one driver's code does not sign in another", async () => {
  const other = await office.addDriver();
  await ask();
  expect(await refusal(enter(mailed(), other.email))).toEqual({
    reason: 'code_expired',
  });
});

test('neither the code nor the address is stored, and the hash is useless without the key', async () => {
  await ask();
  const {docs} = await office.desk.db.collection('signInCodes').get();
  expect(docs).toHaveLength(1);
  expect(JSON.stringify([docs[0].id, docs[0].data()])).not.toMatch(
    new RegExp(`\\b${mailed()}\\b|${driver.email}|${DEPOT}`),
  );
  sender.codeKey = 'another key';
  expect(await refusal(enter(mailed()))).toEqual({reason: 'code_expired'});
});

test.each([
  [CODE_LIFETIME - 1, 'none'],
  [CODE_LIFETIME, 'code_expired'],
])(
  'a code entered after %d ms meets the refusal "%s"',
  async (wait, reason) => {
    await ask();
    now += wait;
    expect(await refusal(enter(mailed()))).toEqual({reason});
  },
);

test('five wrong guesses end a code, and a new code works', async () => {
  await ask();
  for (const guessesLeft of [4, 3, 2, 1]) {
    expect(await refusal(enter(wrong()))).toEqual({
      reason: 'wrong_code',
      guessesLeft,
    });
  }
  expect(await refusal(enter(wrong()))).toEqual({reason: 'too_many_guesses'});
  expect(await refusal(enter(mailed()))).toEqual({reason: 'too_many_guesses'});
  now += RESEND_AFTER;
  await ask();
  expect(await enter(mailed())).toMatchObject({driver});
});

test('guesses made in parallel all count', async () => {
  await ask();
  expect(await atOnce(8, () => enter(wrong()))).toEqual([
    ...Array(8 - CODE_GUESSES + 1).fill('too_many_guesses'),
    ...Array(CODE_GUESSES - 1).fill('wrong_code'),
  ]);
});

test('letter case, spaces and pasted marks do not matter', async () => {
  await ask(`  ${driver.email.toUpperCase()}\n`);
  const pasted = ` \u202a${mailed().slice(0, 3)}\u00a0${mailed().slice(3)}\u202c `;
  expect(await enter(pasted, driver.email.replace('d', ' D'))).toMatchObject({
    driver,
  });
});

test('input that is no address or no code is named, and costs no guess', async () => {
  await ask();
  expect(await refusal(ask('dana'))).toEqual({reason: 'invalid_email'});
  expect(await refusal(requestCode(sender, null, DEPOT))).toEqual({
    reason: 'invalid_email',
  });
  expect(await refusal(enter('12345'))).toEqual({reason: 'invalid_code'});
  expect(await refusal(enter(wrong()))).toMatchObject({guessesLeft: 4});
});

test('a second code has to wait, and then replaces the first', async () => {
  expect(await atOnce(3, ask)).toEqual([
    'none',
    'resend_too_soon',
    'resend_too_soon',
  ]);
  const first = mailed();
  now += RESEND_AFTER - 12_000;
  expect(await refusal(ask())).toEqual({
    reason: 'resend_too_soon',
    retryAfterSeconds: 12,
  });
  now += 12_000;
  await ask();
  expect(mail).toHaveLength(2);
  expect(await refusal(enter(first))).toMatchObject({reason: 'wrong_code'});
});

test('an address gets five unused codes an hour, whoever asks', async () => {
  const start = now;
  for (let sent = 0; sent < CODES_PER_HOUR; sent++) {
    await ask(driver.email, `203.0.113.${sent}`);
    now += RESEND_AFTER;
  }
  expect(await refusal(ask())).toEqual({
    reason: 'address_limit',
    retryAfterSeconds: (start + HOUR - now) / 1000,
  });
  now = start + HOUR;
  expect(await refusal(ask())).toEqual({reason: 'none'});
});

test('a caller who tries addresses is stopped, alone and for a while', async () => {
  for (let tried = 0; tried < CALLER_LIMIT.max; tried += 20) {
    expect(await atOnce(20, () => ask('nobody@example.com'))).toEqual(
      Array(20).fill('no_account'),
    );
  }
  expect(await refusal(ask())).toEqual({
    reason: 'caller_limit',
    retryAfterSeconds: CALLER_LIMIT.window / 1000,
  });
  expect(await refusal(ask(driver.email, '203.0.113.8'))).toEqual({
    reason: 'none',
  });
  now += CALLER_LIMIT.window;
  expect(await refusal(ask())).toEqual({reason: 'none'});
});

test('a depot of 100 drivers on one address all ask twice and sign in together', async () => {
  const emails = await Promise.all(
    Array.from({length: 100}, async () => (await office.addDriver()).email),
  );
  await Promise.all(emails.map(email => ask(email)));
  now += RESEND_AFTER;
  await Promise.all(emails.map(email => ask(email)));
  const grants = await Promise.all(
    emails.map(email => enter(mailed(email), email)),
  );
  expect(grants.map(grant => grant.driver.email)).toEqual(emails);
});

test.each([
  [
    'disabled in Firebase Auth',
    () => sender.auth.updateUser(driver.id, {disabled: true}),
  ],
  ['deleted from Firebase Auth', () => sender.auth.deleteUser(driver.id)],
  [
    'inactive',
    () => sender.db.doc(paths.driver(driver.id)).update({active: false}),
  ],
  ['no driver', () => sender.db.doc(paths.driver(driver.id)).delete()],
])(
  'an account that is %s gets no code, and cannot use one it has',
  async (_, change) => {
    await ask();
    await change();
    now += RESEND_AFTER;
    expect(await refusal(ask())).toEqual({reason: 'no_account'});
    await expect(enter(mailed())).rejects.toThrow(
      'No active driver account. Contact your dispatch office.',
    );
    expect(mail).toHaveLength(1);
  },
);

test('a mail failure is told, keeps the earlier code and uses up no resend', async () => {
  mailIsUp = false;
  expect(await refusal(ask())).toEqual({reason: 'mail_failed'});
  mailIsUp = true;
  await ask();
  now += RESEND_AFTER;
  mailIsUp = false;
  expect(await refusal(ask())).toEqual({reason: 'mail_failed'});
  expect(await enter(mailed())).toMatchObject({driver});
});

test.each([
  ['es-MX', 'Su código de acceso a Porchlight'],
  ['fr-CA', 'Your Porchlight sign-in code'],
])(
  'the mail to a driver with the locale %s is titled "%s"',
  async (locale, subject) => {
    await ask((await office.addDriver({locale})).email);
    expect(mail).toMatchObject([{subject}]);
  },
);

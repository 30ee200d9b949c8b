import * as logger from 'firebase-functions/logger';
import {paths} from '../../src/domain/paths';
import {driverSchema, type Driver} from '../../src/domain/people';
import {
  codeAttemptSchema,
  codeRequestSchema,
  type Grant,
} from '../../src/domain/signIn';
import {MINUTE} from '../../src/domain/time';
import {findAccount} from '../accounts/account';
import {getOrganization} from '../accounts/organizations';
import {countUse, refundUse, type RateLimit} from '../core/rateLimit';
import {parseDocument, type Server} from '../core/server';
import {codeMail, type Mail} from './codeMail';
import {issueCode, keyedHash, redeemCode, type CodeKeeper} from './codeStore';
import {refuse} from './refuse';

/**
 * Room for a depot of 100 drivers to ask three times each. A request that ends in a sign-in is given
 * back, so that only fruitless ones add up.
 */
export const CALLER_LIMIT: RateLimit = {
  name: 'signIn',
  max: 300,
  window: 15 * MINUTE,
};

interface CodeSender extends CodeKeeper {
  /** Resolves to whether the mail server accepted it. */
  sendMail(mail: Mail): Promise<boolean>;
}

function emailOf(input: unknown): string {
  return (
    codeRequestSchema.safeParse(input).data?.email ??
    refuse({reason: 'invalid_email'})
  );
}

async function requireActiveDriver(
  {auth, db}: Server,
  email: string,
): Promise<Driver> {
  const account = await findAccount(auth.getUserByEmail(email));
  const snapshot =
    account && !account.disabled
      ? await db.doc(paths.driver(account.uid)).get()
      : null;
  return snapshot?.get('active')
    ? parseDocument(driverSchema, snapshot)
    : refuse({reason: 'no_account'});
}

export async function requestCode(
  sender: CodeSender,
  input: unknown,
  network: string,
): Promise<void> {
  const email = emailOf(input);
  // Counted before the account is looked up, so that trying addresses is limited too.
  const {allowed, retryAfterSeconds, counter} = await countUse(
    sender,
    CALLER_LIMIT,
    keyedHash(sender, network),
  );
  if (!allowed) {
    refuse({reason: 'caller_limit', retryAfterSeconds});
  }
  const driver = await requireActiveDriver(sender, email);
  const {code, withdraw} = await issueCode(sender, email, counter);
  if (!(await sender.sendMail(codeMail(email, driver.locale, code)))) {
    await withdraw();
    refuse({reason: 'mail_failed'});
  }
}

export async function verifyCode(
  keeper: CodeKeeper,
  input: unknown,
): Promise<Grant> {
  const email = emailOf(input);
  const code =
    codeAttemptSchema.safeParse(input).data?.code ??
    refuse({reason: 'invalid_code'});
  const counter = await redeemCode(keeper, email, code);
  const driver = await requireActiveDriver(keeper, email);
  const [token, organization] = await Promise.all([
    keeper.auth.createCustomToken(driver.id),
    getOrganization(keeper, driver.orgId),
    // The counter may have expired meanwhile, which is no reason to turn the driver away.
    refundUse(keeper, counter).catch(() =>
      logger.info('A sign-in was not refunded to its rate counter'),
    ),
  ]);
  return {token, driver, organization};
}

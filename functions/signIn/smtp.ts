import * as logger from 'firebase-functions/logger';
import {createTransport} from 'nodemailer';
import {z} from 'zod';
import {SECOND} from '../../src/domain/time';
import type {Mail} from './codeMail';

interface SmtpSettings {
  host: string;
  port: number;
  auth: {user: string; pass: string};
  from: string;
}

/** Nodemailer would wait minutes, long after the driver has given up. */
const PATIENCE = 8 * SECOND;

/** The rest of an error can quote the address or the mail. */
const loggable = z
  .object({code: z.string().optional(), responseCode: z.number().optional()})
  .catch({});

/** Resolves to whether the mail server accepted it. */
export async function sendBySmtp(
  {from, ...server}: SmtpSettings,
  mail: Mail,
): Promise<boolean> {
  const transport = createTransport({
    ...server,
    // Neither the password nor the code may cross a network in the clear.
    requireTLS: server.host !== '127.0.0.1',
    dnsTimeout: PATIENCE,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  try {
    await transport.sendMail({
      ...mail,
      from,
      headers: {'Auto-Submitted': 'auto-generated'},
    });
    return true;
  } catch (error) {
    logger.error(
      'The mail server did not take a sign-in code',
      loggable.parse(error),
    );
    return false;
  }
}

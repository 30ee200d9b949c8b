import {readFile} from 'node:fs/promises';
import {addresses} from '../../dev/stack/addresses';
import {codeIn, type CaughtMail} from '../../dev/stack/mail';
import {request} from '../../dev/stack/request';
import type {StackInfo} from '../../dev/stack/stack';

/** Oldest first. A function has handed its mail over by the time it answers. */
export async function mailTo(email: string): Promise<CaughtMail[]> {
  const caught = await request<CaughtMail[]>(`${addresses.control}/mail`);
  return caught.filter(mail => mail.to === email);
}

/** The sign-in code in the newest mail to this address. */
export async function mailedCode(email: string): Promise<string> {
  const code = codeIn((await mailTo(email)).at(-1));
  if (!code) {
    throw new Error(`No code was mailed to ${email}`);
  }
  return code;
}

/** Everything that the emulators and the functions have logged. */
export async function serverLog(): Promise<string> {
  const {logFile} = await request<StackInfo>(addresses.control);
  return readFile(logFile, 'utf8');
}

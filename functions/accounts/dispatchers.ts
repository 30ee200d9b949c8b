import {z} from 'zod';
import {emailInput} from '../../src/domain/signIn';
import type {Desk} from '../core/desk';
import {parseInput} from '../core/refusal';
import {enroll} from './enroll';

const dispatcher = z.strictObject({email: emailInput});

export async function grantDispatch(
  desk: Desk,
  input: z.input<typeof dispatcher>,
): Promise<{id: string; email: string}> {
  const {email} = parseInput(dispatcher, input);
  return {id: await enroll(desk, 'dispatch', {email}), email};
}

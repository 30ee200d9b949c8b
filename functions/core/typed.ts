import {z} from 'zod';

/** Text that a person typed: spaces around it are dropped before it is checked. */
export function typed(
  schema: z.ZodString,
): z.ZodPipe<z.ZodString, z.ZodString> {
  return z.string().trim().pipe(schema);
}

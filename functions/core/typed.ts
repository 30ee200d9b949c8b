import {z} from 'zod';
import {tidyText} from '../../src/domain/tidy';

/** Text that a person typed, tidied before it is checked. */
export function typed(
  schema: z.ZodString,
): z.ZodPipe<z.ZodString, z.ZodString> {
  return z.string().overwrite(tidyText).pipe(schema);
}

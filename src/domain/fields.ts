import {z} from 'zod';

/** Safe as one segment of a document path, and as a file name. */
export const id = z
  .string()
  .regex(
    /^(?!__.*__$)[\w-]{1,128}$/,
    'Use 1 to 128 letters, digits, "-" or "_"',
  );

/** Counts with `length` itself, which is how the rules count. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .refine(
      value => value.length >= min,
      min === 1 ? 'Must not be empty' : `Must be at least ${min} characters`,
    )
    .refine(value => value.length <= max, `Must be at most ${max} characters`);
}

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const sha256Hex = z.string().regex(/^[0-9a-f]{64}$/);

/** Raised by the server on a reopen or a reassignment. Progress counts only at the epoch it was made in. */
export const epoch = z.int().nonnegative();

export const LANGUAGES = ['en', 'es'] as const;
export const language = z.enum(LANGUAGES);
export type Language = z.infer<typeof language>;

/** The fields that name a document's organization and its owner. */
export const ownership = {orgId: id, driverId: id};

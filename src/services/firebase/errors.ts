import {z} from 'zod';

const coded = z.object({code: z.string()});

/** Safe to store and to show, unlike an error's message, which may quote the data. */
export function errorCode(error: unknown): string {
  return coded.safeParse(error).data?.code ?? 'unknown';
}

/** The rules refused the request. They never say why. */
export function isDenied(error: unknown): boolean {
  return errorCode(error) === 'permission-denied';
}

/** The `details` with which a Cloud Function refused, or `null` for any other failure. */
export function refusalOf<T>(error: unknown, schema: z.ZodType<T>): T | null {
  return z.object({details: schema}).safeParse(error).data?.details ?? null;
}

import type {z} from 'zod';

/** Leaves out what does not fit, so that one malformed document cannot hide the rest. */
export function parseEach<T>(schema: z.ZodType<T>, documents: unknown[]): T[] {
  return documents.flatMap(document => schema.safeParse(document).data ?? []);
}

import type {FunctionsErrorCode} from 'firebase-functions/https';
import type {z} from 'zod';

/** An expected "no". Its message and details are meant for the caller. */
export class Refusal extends Error {
  readonly code: FunctionsErrorCode;
  readonly details: unknown;

  constructor(code: FunctionsErrorCode, message: string, details?: unknown) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export interface Fault {
  /** Where in the input, such as `['stops', 2, 'windowEnd']`. */
  path: PropertyKey[];
  message: string;
}

const FAULTS_IN_MESSAGE = 5;

export class InvalidInput extends Refusal {
  readonly faults: Fault[];

  constructor(faults: Fault[]) {
    const lines = faults
      .slice(0, FAULTS_IN_MESSAGE)
      .map(({path, message}) => `${path.join('.') || 'input'}: ${message}`);
    super('invalid-argument', lines.join('; '), {faults});
    this.faults = faults;
  }
}

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (!parsed.success) {
    throw new InvalidInput(
      parsed.error.issues.map(({path, message}) => ({path, message})),
    );
  }
  return parsed.data;
}

/** An error that reads like Firebase's own: callers decide by its `code`. */
export class CodedError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** Followed by a thread's id, these name its half-typed message and edit in `TypedText`. */
export const DRAFT_KEYS = {message: 'message:', edit: 'messageEdit:'} as const;

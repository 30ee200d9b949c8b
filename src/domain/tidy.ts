const WHOLE_OR_HALF_EMOJI = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Typed text as it is saved. Firestore would store half an emoji as "?", which would also break a proof's hash. */
export function tidyText(typed: string): string {
  return typed.replace(WHOLE_OR_HALF_EMOJI, '$1').trim();
}

export function tidyLine(typed: string): string {
  return tidyText(typed).replace(/\s+/g, ' ');
}

const HALF_AN_EMOJI = /^[\ud800-\udfff]$/;

/** Typed text as it is hashed. Firestore would store half an emoji as "?", and so break the hash. */
export function tidyText(typed: string): string {
  return Array.from(typed)
    .filter(character => !HALF_AN_EMOJI.test(character))
    .join('')
    .trim();
}

export function tidyLine(typed: string): string {
  return tidyText(typed).replace(/\s+/g, ' ');
}

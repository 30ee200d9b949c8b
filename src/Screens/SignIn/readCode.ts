import {CODE_LENGTH, codeDigits} from '../../domain/signIn';

/** Digits that belong together, as in `123456`, `123 456` or `123-456`. */
const NUMBER = /\d(?:[ -]?\d)*/g;

/**
 * The digits to show once the field has changed from `shown` to `typed`. A whole code that is pasted
 * replaces what was there, even amid a sentence. `null` means too many digits, and no telling which.
 */
export function readCode(shown: string, typed: string): string | null {
  const digits = codeDigits(typed);
  if (digits.length <= CODE_LENGTH) {
    return digits;
  }
  const pasted = typed.startsWith(shown) ? typed.slice(shown.length) : typed;
  const numbers = pasted.normalize('NFKC').match(NUMBER) ?? [];
  const [code, rival] = new Set(
    numbers.map(codeDigits).filter(number => number.length === CODE_LENGTH),
  );
  return code && !rival ? code : null;
}

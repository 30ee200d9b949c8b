import type {TFunction} from 'i18next';
import {LIMITS} from '../../domain/limits';

/** The field takes any length and says so, because cutting a pasted text short would lose words unseen. */
export function tooLong(t: TFunction, note: string): string | null {
  const count = note.trim().length - LIMITS.note;
  return count > 0 ? t('common.tooLong', {count}) : null;
}

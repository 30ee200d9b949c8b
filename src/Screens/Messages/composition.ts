import type {Wording} from '../../domain/message';
import {targetLanguage, type TargetLanguage} from '../../domain/translation';
import type {MessageView} from '../../services/messages/types';

/** What the composer holds. */
export interface Composition {
  /** The message being edited; `null` for a new one. */
  messageId: string | null;
  text: string;
  language: TargetLanguage | null;
  /** The latest result, with what was asked for. It counts only while both still match. */
  result: {of: string; language: TargetLanguage; text: string} | null;
}

export const BLANK: Composition = {
  messageId: null,
  text: '',
  language: null,
  result: null,
};

export function wordingOf({text, language, result}: Composition): Wording {
  const matches = result?.of === text.trim() && result.language === language;
  return {
    text,
    translation: matches
      ? {text: result.text, language: result.language}
      : null,
  };
}

/** The driver edits their own words, never the translation, so the two cannot drift apart. */
export function editOf({
  id,
  text,
  originalText,
  translatedTo,
}: Pick<
  MessageView,
  'id' | 'text' | 'originalText' | 'translatedTo'
>): Composition {
  const language = targetLanguage.safeParse(translatedTo).data ?? null;
  const typed = originalText ?? text;
  return {
    messageId: id,
    text: typed,
    language,
    result: language && {of: typed, language, text},
  };
}

import {z} from 'zod';
import {text} from './fields';
import {LIMITS} from './limits';
import {SECOND} from './time';

/** How long a driver waits for a translation. */
export const TRANSLATION_DEADLINE = 10 * SECOND;

export const TARGET_LANGUAGES = [
  'en',
  'es',
  'ar',
  'zh',
  'fr',
  'ht',
  'hi',
  'ko',
  'pt',
  'ru',
  'tl',
  'vi',
] as const;
export const targetLanguage = z.enum(TARGET_LANGUAGES);
export type TargetLanguage = z.infer<typeof targetLanguage>;

/** All that the `translateMessage` function takes, and all that it passes on. */
export const translationRequestSchema = z.strictObject({
  text: text(1, LIMITS.message).regex(/\S/, 'Must not be blank'),
  targetLang: targetLanguage,
});
export type TranslationRequest = z.infer<typeof translationRequestSchema>;

export const translationReplySchema = z.object({
  translatedText: text(1, LIMITS.message),
});
export type TranslationReply = z.infer<typeof translationReplySchema>;

/** The `details` of the function's error. */
export const translationRefusalSchema = z.object({
  reason: z.enum(['switched_off', 'busy', 'too_long', 'failed']),
});
export type TranslationRefusal = z.infer<typeof translationRefusalSchema>;

import {z} from 'zod';
import {id, text} from './fields';
import {LIMITS} from './limits';
import {tidyText} from './tidy';
import {instant} from './time';
import type {TargetLanguage} from './translation';

/** Every driver has this thread. A route's thread takes the route's id. */
export const DISPATCH_THREAD = 'dispatch';

/** Written only by the server. */
export const threadSchema = z.object({
  id,
  routeId: id.nullable(),
  /** The route's name and date; `null` for the dispatch thread. */
  title: z.string().nullable(),
  date: z.string().nullable(),
  /** Dispatch's read marker: the `receivedAt` of the newest message it has seen. */
  dispatchReadAt: instant.nullable(),
  /** The server's time. */
  updatedAt: instant,
});
export type Thread = z.infer<typeof threadSchema>;

/** The part of a message that its sender may edit. The three translation fields go together. */
export const messageContentSchema = z.object({
  text: text(1, LIMITS.message),
  originalText: text(1, LIMITS.message).nullable(),
  /** A language tag. */
  translatedTo: text(2, 12).nullable(),
  translationDisclosed: z.boolean(),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

/** What the driver typed, and the translation of exactly that text if it is to be shown instead. */
export interface Wording {
  text: string;
  translation: {text: string; language: TargetLanguage} | null;
}

/** Tidies the text. Throws if it is blank or too long. */
export function contentOf({text: typed, translation}: Wording): MessageContent {
  return messageContentSchema.parse({
    text: tidyText(translation?.text ?? typed),
    originalText: translation && tidyText(typed),
    translatedTo: translation && translation.language,
    translationDisclosed: translation !== null,
  });
}

export const messageSchema = messageContentSchema.extend({
  id,
  threadId: id,
  senderId: id,
  senderRole: z.enum(['driver', 'dispatch']),
  /** By the sender's clock. */
  createdAt: instant,
  editedAt: instant.nullable(),
  /** By the server's clock: when it arrived, and when it last changed. */
  receivedAt: instant,
  changedAt: instant,
});
export type Message = z.infer<typeof messageSchema>;

/** The driver's, named after its thread: the `receivedAt` of the newest message shown. It only rises. */
export const readMarkerSchema = z.object({id, readAt: instant});

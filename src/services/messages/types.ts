import type {MessageContent, Wording} from '../../domain/message';
import type {
  TargetLanguage,
  TranslationRefusal,
  TranslationReply,
} from '../../domain/translation';
import type {Signal, Unsubscribe} from '../../lib/signal';

/** A message is `queued` or `failed` while it, or an edit of it, is unsent. */
export type Delivery = 'queued' | 'failed' | 'sent' | 'read';

/** A received message that the driver translated reads like one that was sent translated. */
export interface MessageView extends Pick<
  MessageContent,
  'text' | 'originalText' | 'translatedTo'
> {
  id: string;
  /** When the server got it, or until then when it was written. */
  at: number;
  edited: boolean;
  /** `null` for a message from dispatch. */
  delivery: Delivery | null;
  /** The action to hand to `SyncService.retry`. */
  failedActionId: string | null;
}

export interface ThreadView {
  id: string;
  /** The route's name and date; `null` for the dispatch thread. */
  title: string | null;
  date: string | null;
  unread: number;
  last: MessageView | null;
}

export interface Conversation {
  threadId: string;
  /** Newest first. */
  messages: MessageView[];
  /** Whether there may be earlier messages, on the phone or on the server. */
  hasEarlier: boolean;
}

export interface MessageState {
  /** False until the server has answered once for this database. */
  loaded: boolean;
  /** Dispatch first, then by latest message, then by date. */
  threads: ThreadView[];
  unread: number;
  /** The open thread. */
  conversation: Conversation | null;
}

export type TranslationProblem = TranslationRefusal['reason'] | 'offline';
export type TranslationOutcome =
  TranslationReply | {problem: TranslationProblem};

/** Each change resolves once it is saved on the phone and in `state`, and rejects if it could not be saved. */
export interface MessageService {
  state: Signal<MessageState>;
  /** Puts a thread's newest page in `state.conversation`, until it is closed or another is opened. */
  open(threadId: string): Unsubscribe;
  /** Adds a page to the open thread. Resolves false if that needed the server, which did not answer. */
  showEarlier(): Promise<boolean>;
  /** Marks the open thread read, as far as `state.conversation` shows it. */
  markRead(): Promise<void>;
  send(threadId: string, wording: Wording): Promise<void>;
  /** For the driver's own messages, sent or not. */
  edit(messageId: string, wording: Wording): Promise<void>;
  /** The only call that sends text for translation. Never rejects. */
  translate(
    text: string,
    language: TargetLanguage,
  ): Promise<TranslationOutcome>;
  /** Keeps a received message's translation, on this phone only. It lapses if the message changes. */
  keepTranslation(messageId: string, wording: Wording): Promise<void>;
}

import {useCallback} from 'react';
import {useTypedText} from '../../hooks';
import {DRAFT_KEYS} from '../../services/messages/draftKeys';
import {BLANK, type Composition} from './composition';

interface CompositionStore {
  /** `null` until it is read. */
  composition: Composition | null;
  keep(composition: Composition): void;
  /** Ends an edit, which brings back the message that was being typed, or else clears that message. */
  finish(): void;
}

/** A thread's unsent message and unfinished edit, which both outlive the screen and a restart. */
export function useComposition(threadId: string): CompositionStore {
  const [draft, setDraft] = useTypedText(DRAFT_KEYS.message + threadId);
  const [edit, setEdit] = useTypedText(DRAFT_KEYS.edit + threadId);
  const stored = edit || draft;
  const composition: Composition = stored ? JSON.parse(stored) : BLANK;

  const keep = useCallback(
    (next: Composition): void => {
      if (next.messageId) {
        setEdit(JSON.stringify(next));
      } else {
        setDraft(next.text || next.language ? JSON.stringify(next) : '');
      }
    },
    [setDraft, setEdit],
  );

  return {
    composition: draft === null || edit === null ? null : composition,
    keep,
    // Someone who translates one message usually translates the next.
    finish: () =>
      edit ? setEdit('') : keep({...BLANK, language: composition.language}),
  };
}

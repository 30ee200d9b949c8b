import {useState} from 'react';
import {useTypedText} from '../../hooks';

export interface NoteDraft {
  text: string;
  /** It holds words that are not in the saved note. */
  unsaved: boolean;
  change(text: string): void;
  forget(): void;
}

/** A note's text while it is being written. It outlives the sheet, the screen and a restart. */
export function useNoteDraft(key: string, saved: string): NoteDraft {
  const [typed, setTyped] = useTypedText(`note:${key}`);
  // Stored text cannot tell a field that was emptied from one that was never touched.
  const [emptied, setEmptied] = useState(false);
  const text = typed || (emptied ? '' : saved);
  return {
    text,
    unsaved: text.trim() !== saved,
    change(next) {
      setEmptied(next === '');
      setTyped(next);
    },
    forget() {
      setEmptied(false);
      setTyped('');
    },
  };
}

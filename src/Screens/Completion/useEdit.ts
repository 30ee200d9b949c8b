import type {Draft, FormChange} from '../../domain/draft/types';
import {useWorkspace} from '../../hooks';

/** A change that cannot be stored stays in the form, which then shows that it is unsaved. */
export function useEdit(draft: Draft): (change: FormChange) => void {
  const {proof} = useWorkspace();
  return change => {
    proof.edit(draft.visit.stop.id, change).catch(() => undefined);
  };
}

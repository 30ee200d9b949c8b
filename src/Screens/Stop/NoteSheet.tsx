import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Row, Sheet, TextField} from '../../Components';
import {tidyText} from '../../domain/tidy';
import {useAction, useWorkspace} from '../../hooks';
import {newId} from '../../lib/newId';
import {tooLong} from './tooLong';
import type {NoteDraft} from './useNoteDraft';

interface Props {
  stopId: string;
  /** Left out for a new note. */
  noteId?: string;
  draft: NoteDraft;
  onClose(): void;
}

export function NoteSheet({
  stopId,
  noteId,
  draft,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {notes} = useWorkspace();
  const [id] = useState(() => noteId ?? newId());
  const [tried, setTried] = useState(false);
  const text = tidyText(draft.text);
  const excess = tooLong(t, text);

  function finish(): void {
    draft.forget();
    onClose();
  }

  const save = useAction(async () => {
    setTried(true);
    if (text && !excess) {
      await notes.save({id, stopId, text});
      finish();
    }
  });

  return (
    <Sheet
      visible
      title={t(noteId ? 'stop.notes.edit' : 'stop.notes.add')}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            grow
            variant="tonal"
            label={t(draft.unsaved ? 'stop.notes.discard' : 'common.cancel')}
            onPress={finish}
          />
          <Button grow label={t('common.save')} onPress={save.run} />
        </Row>
      }>
      <TextField
        multiline
        autoFocus
        label={t('stop.notes.label')}
        value={draft.text}
        onChangeText={draft.change}
        error={tried && !text ? t('stop.notes.blank') : excess}
      />
    </Sheet>
  );
}

import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  Dialog,
  IconButton,
  Row,
  Split,
  Text,
} from '../../Components';
import {SPACE} from '../../constant/tokens';
import {
  useAction,
  useAppSelector,
  useTimeFormat,
  useWorkspace,
} from '../../hooks';
import type {NoteView} from '../../services/day/types';
import {NoteSheet} from './NoteSheet';
import {useNoteDraft} from './useNoteDraft';

export function NoteRow({note}: {note: NoteView}): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const {notes} = useWorkspace();
  const today = useAppSelector(state => state.day.today);
  const draft = useNoteDraft(note.id, note.text);
  const [doing, setDoing] = useState<'edit' | 'delete' | null>(null);
  const close = (): void => setDoing(null);
  const remove = useAction(async () => {
    await notes.remove(note.id);
    draft.forget();
  });
  const facts = [
    format.recent(note.updatedAt, today),
    note.unsent && t('stop.notes.unsent'),
    draft.unsaved && t('stop.notes.unsaved'),
  ];
  const actions = (
    <Row gap="none">
      <IconButton
        icon="create-outline"
        label={t('stop.notes.edit')}
        onPress={() => setDoing('edit')}
      />
      <IconButton
        icon="trash-outline"
        label={t('stop.notes.delete.action')}
        onPress={() => setDoing('delete')}
      />
    </Row>
  );

  return (
    <Column style={styles.row}>
      <Split end aside={actions}>
        <Text>{note.text}</Text>
        <Text variant="detail" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Split>
      {doing === 'edit' && (
        <NoteSheet
          stopId={note.stopId}
          noteId={note.id}
          draft={draft}
          onClose={close}
        />
      )}
      <Dialog
        visible={doing === 'delete'}
        icon="trash"
        tone="danger"
        title={t('stop.notes.delete.title')}
        message={t('stop.notes.delete.help')}
        onClose={close}>
        <Button
          variant="tonal"
          label={t('stop.notes.delete.keep')}
          onPress={close}
        />
        <Button
          variant="danger"
          label={t('stop.notes.delete.confirm')}
          onPress={remove.run}
        />
      </Dialog>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.sm, marginRight: -SPACE.md},
});

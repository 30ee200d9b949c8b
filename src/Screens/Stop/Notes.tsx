import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, CardList, Column, SectionTitle, Text} from '../../Components';
import {useAppSelector} from '../../hooks';
import {NoteRow} from './NoteRow';
import {NoteSheet} from './NoteSheet';
import {useNoteDraft} from './useNoteDraft';

export function Notes({stopId}: {stopId: string}): ReactElement {
  const {t} = useTranslation();
  const notes = useAppSelector(state => state.notes[stopId]);
  const draft = useNoteDraft(`new:${stopId}`, '');
  const [adding, setAdding] = useState(false);
  return (
    <Column>
      <SectionTitle
        title={t('stop.notes.title')}
        trailing={
          <Button
            variant="plain"
            label={t(draft.unsaved ? 'stop.notes.resume' : 'stop.notes.add')}
            onPress={() => setAdding(true)}
          />
        }
      />
      {notes?.length ? (
        <CardList>
          {notes.map(note => (
            <NoteRow key={note.id} note={note} />
          ))}
        </CardList>
      ) : (
        <Text variant="detail" color="muted">
          {t('stop.notes.none')}
        </Text>
      )}
      {adding && (
        <NoteSheet
          stopId={stopId}
          draft={draft}
          onClose={() => setAdding(false)}
        />
      )}
    </Column>
  );
}

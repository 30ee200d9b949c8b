import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CardList,
  Checkbox,
  Column,
  IconRow,
  Sheet,
  Text,
} from '../../Components';
import type {Draft} from '../../domain/draft/types';
import {useLanguage} from '../../hooks';
import {useEdit} from './useEdit';

/** A fitting's checklist. Each point is checked on its own: the signer vouches for every one. */
export function InstructionRow({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const edit = useEdit(draft);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const {checklist} = draft.visit;
  const {instructed} = draft.form;
  const given = checklist.filter(({id}) => instructed.includes(id)).length;
  const total = checklist.length;
  return (
    <>
      <CardList>
        <IconRow
          icon="school"
          tone={given === total ? 'success' : 'warning'}
          title={t(
            given > 0 ? 'proof.instruction.title' : 'proof.instruction.none',
          )}
          detail={t('proof.instruction.points', {given, total})}
          onPress={() => setOpen(true)}
        />
      </CardList>
      <Sheet
        visible={open}
        title={t('proof.instruction.title')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}>
        <Text color="muted">{t('proof.instruction.help')}</Text>
        <Column>
          {checklist.map(point => (
            <Checkbox
              key={point.id}
              label={point[language]}
              checked={instructed.includes(point.id)}
              onChange={checked =>
                edit({
                  instructed: checked
                    ? [...instructed, point.id]
                    : instructed.filter(id => id !== point.id),
                })
              }
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

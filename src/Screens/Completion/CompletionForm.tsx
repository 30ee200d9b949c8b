import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Card, Screen, StatusChip, TextField} from '../../Components';
import type {Standing} from '../../domain/draft/draft';
import {isNothingDone} from '../../domain/draft/items';
import {FormFooter, type SubmitProps} from './FormFooter';
import {InstructionRow} from './InstructionRow';
import {ItemList} from './ItemList';
import {PhotoStrip} from './PhotoStrip';
import {SignatureField} from './SignatureField';
import {SignerFields} from './SignerFields';
import {useEdit} from './useEdit';
import {useProblems} from './useProblems';
import {WithdrawnNotice} from './WithdrawnNotice';

export function CompletionForm({
  standing,
  ...form
}: SubmitProps & {standing: Standing}): ReactElement {
  const {t} = useTranslation();
  const {draft, unsaved, importing} = form;
  const edit = useEdit(draft);
  const problems = useProblems(draft);
  const section = {draft, problems};
  const {stop, checklist} = draft.visit;

  return (
    <Screen
      back
      title={t('proof.form.title')}
      subtitle={stop.recipientName}
      trailing={
        unsaved ? (
          <StatusChip
            tone="danger"
            icon="alert-circle"
            label={t('proof.form.unsaved')}
          />
        ) : (
          <StatusChip icon="checkmark" label={t('proof.form.saved')} />
        )
      }
      scrollRef={problems.scrollRef}
      footerKey={String(isNothingDone(draft))}
      footer={<FormFooter {...form} problems={problems} />}>
      {standing === 'withdrawn' && <WithdrawnNotice stopId={stop.id} />}
      {standing === 'edited' && (
        <Banner announce text={t('proof.form.edited')} />
      )}
      <View ref={problems.place('items')}>
        <ItemList {...section} />
      </View>
      {checklist.length > 0 && <InstructionRow draft={draft} />}
      <View ref={problems.place('signer')}>
        <Card>
          <SignerFields {...section} />
          <SignatureField {...section} />
        </Card>
      </View>
      <View ref={problems.place('attachments')}>
        <PhotoStrip {...section} importing={importing} />
      </View>
      <TextField
        multiline
        hideLabel
        label={t('proof.form.note')}
        value={draft.form.note}
        error={problems.message('note')}
        onChangeText={note => edit({note})}
      />
    </Screen>
  );
}

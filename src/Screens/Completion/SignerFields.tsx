import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ChoiceChips, TextField} from '../../Components';
import {signerRole} from '../../domain/completion';
import type {SignerAnswer} from '../../domain/draft/types';
import {useEdit} from './useEdit';
import type {SectionProps} from './useProblems';

const USUAL_REASONS = ['unable', 'asleep', 'away', 'minor'] as const;

export function SignerFields({draft, problems}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const edit = useEdit(draft);
  const {signer} = draft.form;
  const {recipientName} = draft.visit.stop;
  const change = (answer: Partial<SignerAnswer>): void =>
    edit({signer: answer});
  const reasons = USUAL_REASONS.map(key => t(`proof.signer.reasons.${key}`));
  return (
    <>
      <TextField
        label={t('proof.signer.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={signer.name}
        error={problems.message('signerName')}
        onChangeText={name => change({name})}
      />
      {signer.role === 'patient' && signer.name.trim() === '' && (
        <Button
          variant="tonal"
          icon="person"
          label={t('proof.signer.useName', {name: recipientName})}
          onPress={() => change({name: recipientName})}
        />
      )}
      <ChoiceChips
        label={t('proof.signer.who')}
        options={signerRole.options.map(value => ({
          value,
          label: t(`proof.signer.roles.${value}`),
        }))}
        selected={signer.role}
        onSelect={role => change({role})}
      />
      {signer.role !== 'patient' && !draft.signature && (
        <>
          <TextField
            label={t(
              signer.role === 'other'
                ? 'proof.signer.relationship'
                : 'proof.signer.relationshipOptional',
            )}
            autoCapitalize="none"
            returnKeyType="done"
            value={signer.relationship}
            error={problems.message('relationship')}
            onChangeText={relationship => change({relationship})}
          />
          <TextField
            label={t('proof.signer.reason')}
            returnKeyType="done"
            value={signer.reason}
            error={problems.message('signerReason')}
            onChangeText={reason => change({reason})}
          />
          <ChoiceChips
            label={t('proof.signer.usualReasons')}
            options={reasons.map(label => ({value: label, label}))}
            selected={signer.reason}
            onSelect={reason => change({reason})}
          />
        </>
      )}
    </>
  );
}

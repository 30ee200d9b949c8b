import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, FieldError} from '../../Components';
import {isNothingDone} from '../../domain/draft/items';
import {useAction, useWorkspace} from '../../hooks';
import type {OpenDraft} from '../../services/proof/types';
import {wordingFor} from '../Proof/describeItem';
import {useEdit} from './useEdit';
import type {SectionProps} from './useProblems';

export interface SubmitProps extends OpenDraft {
  submitting: boolean;
  onSubmit(): unknown;
}

/** The way on, with whatever the driver must not miss wherever the form is scrolled to. */
export function FormFooter({
  draft,
  unsaved,
  importing,
  problems,
  submitting,
  onSubmit,
}: SubmitProps & SectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const edit = useEdit(draft);
  const restore = useAction(useWorkspace().proof.restoreSignature);
  const {id: stopId, taskType} = draft.visit.stop;
  // The photos are last on the form, and out of sight while anything else is missing.
  const toFix = [
    problems.count > 1 && t('proof.form.toFix', {problems: problems.count}),
    problems.message('photo'),
  ];
  return (
    <>
      {unsaved && (
        <Banner
          tone="danger"
          text={t('common.saveFailed')}
          action={{label: t('common.retry'), onPress: () => edit({})}}
        />
      )}
      {draft.cleared && (
        <Banner
          announce
          text={t('proof.signature.cleared')}
          action={{
            label: t('proof.signature.undo'),
            onPress: () => restore.run(stopId),
          }}
        />
      )}
      {isNothingDone(draft) ? (
        <>
          <Banner
            announce
            text={t('proof.items.nothingDone', wordingFor(taskType))}
          />
          <Button
            label={t('proof.items.cannotComplete')}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Stop', {stopId, cannotComplete: true}),
              )
            }
          />
        </>
      ) : (
        <>
          <FieldError message={toFix.filter(Boolean).join(' ')} />
          <Button
            label={t('proof.form.submit')}
            busy={submitting}
            disabled={importing > 0}
            onPress={() => problems.allow('submit') && onSubmit()}
          />
        </>
      )}
    </>
  );
}

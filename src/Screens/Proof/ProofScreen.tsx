import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen, Skeleton} from '../../Components';
import {useWorkspace} from '../../hooks';
import type {ScreenProps} from '../../Navigations/params';
import {wordingFor} from './describeItem';
import {ProofDetails} from './ProofDetails';
import {useLoaded} from './useLoaded';

export function ProofScreen({route}: ScreenProps<'Proof'>): ReactElement {
  const {t} = useTranslation();
  const {proof} = useWorkspace();
  const {completionId} = route.params;
  const {
    value: completion,
    failed,
    retry,
  } = useLoaded(
    useCallback(
      () => proof.loadCompletion(completionId),
      [proof, completionId],
    ),
  );
  const record = completion?.record;
  return (
    <Screen
      back
      title={t('proof.sent.title', wordingFor(record?.taskType ?? 'delivery'))}
      subtitle={record?.organizationName}>
      {completion && <ProofDetails completion={completion} />}
      {failed && (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={t('proof.sent.unavailable')}
          message={t('proof.sent.unavailableHelp')}>
          <Button variant="tonal" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      )}
      {!completion && !failed && <Skeleton />}
    </Screen>
  );
}

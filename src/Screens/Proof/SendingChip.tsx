import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../Components';
import {useAppSelector} from '../../hooks';
import type {ProofProgress} from '../../services/proof/types';

/** Whether the office has a proof. One with no `progress` on this phone came from the office. */
export function SendingChip({
  progress,
}: {
  progress?: ProofProgress;
}): ReactElement {
  const {t} = useTranslation();
  const online = useAppSelector(state => state.sync.online);
  if (!progress || progress.state === 'received') {
    return (
      <StatusChip
        tone="success"
        icon="cloud-done"
        label={t('proof.sent.received')}
      />
    );
  }
  if (progress.state === 'failed') {
    return (
      <StatusChip
        tone="danger"
        icon="alert-circle"
        label={t('proof.sent.failed')}
      />
    );
  }
  const {files, filesSent} = progress;
  return online ? (
    <StatusChip
      icon="cloud-upload"
      label={t('proof.sent.sending', {
        next: Math.min(filesSent + 1, files),
        files,
      })}
    />
  ) : (
    <StatusChip
      tone="warning"
      icon="cloud-offline"
      label={t('proof.sent.waiting')}
    />
  );
}

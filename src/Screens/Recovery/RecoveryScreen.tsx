import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, EmptyState, Screen} from '../../Components';
import {useAction, useAnnouncement} from '../../hooks';

interface Props {
  cause: 'render' | 'storage';
  onRetry(): Promise<void> | void;
}

/** It offers no reset: whatever went wrong, the database may hold signed proof. */
export function RecoveryScreen({cause, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const retry = useAction(async () => onRetry());
  const title = t(`account.recovery.${cause}.title`);
  useAnnouncement(title);
  return (
    <Screen>
      <EmptyState
        icon="construct"
        tone="warning"
        title={title}
        message={t(`account.recovery.${cause}.help`)}>
        <Banner
          tone="success"
          icon="shield-checkmark"
          text={t('account.recovery.kept')}
        />
        <Button
          label={t('account.recovery.retry')}
          busy={retry.busy}
          onPress={retry.run}
        />
      </EmptyState>
    </Screen>
  );
}

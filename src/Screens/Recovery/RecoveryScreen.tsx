import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, EmptyState, FieldError, Screen} from '../../Components';
import {useAction, useAnnouncement} from '../../hooks';
import {EraseButton} from './EraseButton';

interface Props {
  cause: 'render' | 'storage';
  /** If it works, this screen goes away. */
  onRetry(): Promise<void> | void;
}

export function RecoveryScreen({cause, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const [retried, setRetried] = useState(false);
  const retry = useAction(async () => {
    setRetried(false);
    await onRetry();
    setRetried(true);
  });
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
        {retried && cause === 'storage' && (
          <>
            <FieldError message={t('account.recovery.stillShut')} />
            <EraseButton />
          </>
        )}
      </EmptyState>
    </Screen>
  );
}

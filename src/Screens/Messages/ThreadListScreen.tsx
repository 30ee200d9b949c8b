import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineBanner, Screen, Skeleton} from '../../Components';
import {useAppSelector} from '../../hooks';
import {ThreadCard} from './ThreadCard';

export function ThreadListScreen(): ReactElement {
  const {t} = useTranslation();
  const threads = useAppSelector(state => state.messages.threads);
  const loading = useAppSelector(
    state => !state.messages.loaded && state.sync.online,
  );
  return (
    <Screen title={t('messages.title')}>
      <OfflineBanner />
      {loading ? (
        <Skeleton rows={threads.length} />
      ) : (
        threads.map(thread => <ThreadCard key={thread.id} {...thread} />)
      )}
    </Screen>
  );
}

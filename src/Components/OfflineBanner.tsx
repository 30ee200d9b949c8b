import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useTimeFormat} from '../hooks';
import {Banner} from './Banner';

/** Shows nothing while the server answers. A `brief` one takes a single line. */
export function OfflineBanner({brief}: {brief?: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const {online, pending, lastSyncedAt} = useAppSelector(state => state.sync);
  const today = useAppSelector(state => state.day.today);
  if (online) {
    return null;
  }
  const details = [
    lastSyncedAt !== null &&
      t('common.offline.lastSynced', {
        time: format.recent(lastSyncedAt, today),
      }),
    pending > 0 && t('common.offline.waiting', {count: pending}),
  ];
  const sentences = [t('common.offline.title'), ...(brief ? [] : details)];
  return (
    <Banner icon="cloud-offline" text={sentences.filter(Boolean).join(' ')} />
  );
}

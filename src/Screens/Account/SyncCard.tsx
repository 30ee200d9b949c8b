import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, CardList, IconRow} from '../../Components';
import {
  showToast,
  useAction,
  useAppSelector,
  useTimeFormat,
  useWorkspace,
} from '../../hooks';
import {selectStop} from '../../redux/selectors';
import type {FailedAction} from '../../services/sync/syncService';

/** "Sync now" retries them all, so a longer list would only bury the rest of the screen. */
const FAILURES_SHOWN = 10;

function FailedRow({
  action: {id, type, stopId},
}: {
  action: FailedAction;
}): ReactElement {
  const {t} = useTranslation();
  const {sync} = useWorkspace();
  const retry = useAction(() => sync.retry(id));
  const name = useAppSelector(
    state => stopId && selectStop(state, stopId)?.recipientName,
  );
  const kind = t(`account.sync.kind.${type}`);
  const what = name ? t('account.sync.forStop', {kind, name}) : kind;
  return (
    <IconRow
      icon="alert"
      tone="danger"
      title={what}
      detail={t('account.sync.notSent')}
      trailing={
        <Button
          variant="tonal"
          label={t('common.retry')}
          aria-label={t('account.sync.retry', {what})}
          busy={retry.busy}
          onPress={retry.run}
        />
      }
    />
  );
}

export function SyncCard(): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const {sync} = useWorkspace();
  const {online, pending, failed, lastSyncedAt} = useAppSelector(
    state => state.sync,
  );
  const today = useAppSelector(state => state.day.today);
  // Success shows in the row. A toast for it would replace the one about a conflict.
  const syncNow = useAction(async () => {
    await sync.syncNow();
    if (!sync.status.get().online) {
      showToast(t('account.sync.unreachable'), 'warning');
    }
  });
  const facts = [
    !online && t('common.offline.title'),
    lastSyncedAt === null
      ? t('account.sync.never')
      : t('common.offline.lastSynced', {
          time: format.recent(lastSyncedAt, today),
        }),
  ];
  return (
    <CardList>
      <IconRow
        icon={online ? 'sync' : 'cloud-offline'}
        tone={online ? 'info' : 'warning'}
        title={t('account.sync.pending', {count: pending})}
        detail={facts.filter(Boolean).join('\n')}
        trailing={
          <Button
            variant="tonal"
            label={t('account.sync.now')}
            busy={syncNow.busy}
            onPress={syncNow.run}
          />
        }
      />
      {failed.slice(0, FAILURES_SHOWN).map(action => (
        <FailedRow key={action.id} action={action} />
      ))}
      {failed.length > FAILURES_SHOWN && (
        <IconRow
          icon="ellipsis-horizontal"
          tone="danger"
          title={t('account.sync.more', {more: failed.length - FAILURES_SHOWN})}
          detail={t('account.sync.retriesAll')}
        />
      )}
    </CardList>
  );
}

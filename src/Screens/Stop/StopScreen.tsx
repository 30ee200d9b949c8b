import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, EmptyState, OfflineBanner, Screen} from '../../Components';
import {isClosed, type Stop} from '../../domain/stop';
import {useAppSelector, useTimeFormat} from '../../hooks';
import type {ScreenProps} from '../../Navigations/params';
import {selectRoute, selectStop} from '../../redux/selectors';
import {ProofCard} from '../Proof/ProofCard';
import {SignedDraftsNotice} from '../Proof/SignedDraftsNotice';
import {Equipment} from './Equipment';
import {Notes} from './Notes';
import {OnwardButton} from './OnwardButton';
import {Outcome} from './Outcome';
import {RecipientCard} from './RecipientCard';
import {StopActions} from './StopActions';
import {StopStatusChip} from './StopChips';
import {useStopPlace} from './useStopPlace';

function StopDetail({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const routeName = useAppSelector(
    state => selectRoute(state, stop.routeId)?.name,
  );
  const {place, isItsNumber} = useStopPlace(stop);
  const since =
    stop.status === 'cancelled' ? null : (stop.completedAt ?? stop.arrivedAt);
  return (
    <Screen
      back
      title={t('stop.title', {place: isItsNumber ? place : stop.sequence})}
      subtitle={[!isItsNumber && place, routeName].filter(Boolean).join(' · ')}
      trailing={
        <StopStatusChip
          status={stop.status}
          time={since === null ? undefined : format.time(since)}
        />
      }
      footerKey={stop.status}
      footer={<StopActions stop={stop} />}>
      <OfflineBanner />
      {isClosed(stop) && <SignedDraftsNotice />}
      <Outcome stop={stop} />
      <ProofCard stopId={stop.id} />
      <RecipientCard stop={stop} />
      {stop.instructions ? (
        <Banner title={t('stop.instructions')} text={stop.instructions} />
      ) : null}
      <Equipment stop={stop} />
      <Notes stopId={stop.id} />
    </Screen>
  );
}

export function StopScreen({
  route: {params},
}: ScreenProps<'Stop'>): ReactElement {
  const {t} = useTranslation();
  const stop = useAppSelector(state => selectStop(state, params.stopId));
  return stop ? (
    <StopDetail key={stop.id} stop={stop} />
  ) : (
    <Screen back footer={<OnwardButton />}>
      <SignedDraftsNotice />
      <EmptyState
        icon="swap-horizontal"
        title={t('stop.gone.title')}
        message={t('stop.gone.help')}
      />
    </Screen>
  );
}

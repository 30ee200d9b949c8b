import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, SectionTitle, Skeleton} from '../../Components';
import {stopInHand} from '../../domain/tally';
import {useAppSelector} from '../../hooks';
import {selectDueStops} from '../../redux/selectors';
import {RouteRow} from './RouteRow';
import {StopInHandCard} from './StopInHandCard';
import {DaySummary} from './DaySummary';

export function Agenda(): ReactElement {
  const {t} = useTranslation();
  const {loaded, routes, today} = useAppSelector(state => state.day);
  const online = useAppSelector(state => state.sync.online);
  const due = useAppSelector(selectDueStops);
  const inHand = stopInHand(due);

  if (!loaded) {
    return online ? (
      <Skeleton />
    ) : (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('day.notLoaded.title')}
        message={t('day.notLoaded.help')}
      />
    );
  }
  if (routes.length === 0) {
    return (
      <EmptyState
        icon="map"
        title={t('day.empty.title')}
        message={t('day.empty.help')}
      />
    );
  }
  return (
    <>
      <DaySummary today={today} stops={due} />
      {inHand && <StopInHandCard stop={inHand} />}
      <SectionTitle title={t('day.routes')} />
      {routes.map(route => (
        <RouteRow key={route.id} route={route} />
      ))}
    </>
  );
}

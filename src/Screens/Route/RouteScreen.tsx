import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {EmptyState, Screen} from '../../Components';
import {stopInHand, tally} from '../../domain/tally';
import {useAppSelector, useDependencies, useTimeFormat} from '../../hooks';
import type {ScreenProps} from '../../Navigations/params';
import {selectRoute, selectRouteStops} from '../../redux/selectors';
import {MapWithSheet} from './MapWithSheet';
import {RouteAction} from './RouteAction';
import {ThreadButton} from './ThreadButton';
import {useStopList} from './useStopList';

export function RouteScreen({
  route: {params},
}: ScreenProps<'Route'>): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const {RouteMap} = useDependencies().views;
  const route = useAppSelector(state => selectRoute(state, params.routeId));
  const stops = useAppSelector(state =>
    selectRouteStops(state, params.routeId),
  );
  const list = useStopList(route?.stopIds ?? []);

  if (!route) {
    return (
      <Screen back>
        <EmptyState
          icon="swap-horizontal"
          title={t('day.route.gone.title')}
          message={t('day.route.gone.help')}
        />
      </Screen>
    );
  }
  const {completed, total} = tally(stops);
  return (
    <Screen
      back
      scroll={false}
      title={route.name}
      subtitle={t('day.route.subtitle', {
        day: format.day(route.date),
        completed,
        total,
      })}
      action={<ThreadButton threadId={route.id} />}
      footerKey={route.status}
      footer={<RouteAction route={route} next={stopInHand(stops)} />}>
      {RouteMap ? (
        <MapWithSheet RouteMap={RouteMap} stops={stops} list={list} />
      ) : (
        <FlatList {...list} />
      )}
    </Screen>
  );
}

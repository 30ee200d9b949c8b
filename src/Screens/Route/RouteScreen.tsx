import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {EmptyState, IconButton, Screen} from '../../Components';
import {stopInHand, tally} from '../../domain/tally';
import {useAppSelector, useDependencies, useTimeFormat} from '../../hooks';
import type {ScreenProps} from '../../Navigations/params';
import {selectRoute, selectRouteStops} from '../../redux/selectors';
import {MapWithSheet} from './MapWithSheet';
import {RouteAction} from './RouteAction';
import {useStopList} from './useStopList';

export function RouteScreen({
  navigation,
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
  const next = stopInHand(stops);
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
      action={
        <IconButton
          icon="chatbubble-outline"
          label={t('day.route.message')}
          onPress={() => navigation.navigate('Thread', {threadId: route.id})}
        />
      }
      footerKey={route.status}
      footer={next && <RouteAction route={route} next={next} />}>
      {RouteMap ? (
        <MapWithSheet RouteMap={RouteMap} stops={stops} list={list} />
      ) : (
        <FlatList {...list} />
      )}
    </Screen>
  );
}

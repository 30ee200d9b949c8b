import {useNavigation} from '@react-navigation/native';
import {useMemo, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapPin, RouteMapProps} from '../../context/dependencies';
import type {Stop} from '../../domain/stop';
import {useAppSelector, usePalette} from '../../hooks';
import {STATUS_LOOKS} from '../Stop/statusLooks';

export interface StopMapProps {
  RouteMap: ComponentType<RouteMapProps>;
  stops: Stop[];
}

export function StopMap({
  RouteMap,
  stops,
  bottomInset,
}: StopMapProps & {bottomInset: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors, dark} = usePalette();
  const position = useAppSelector(state => state.tracking.position);
  const pins = useMemo(
    () =>
      stops.map(({id, lat, lng, sequence, status}): MapPin => ({
        id,
        lat,
        lng,
        label: String(sequence),
        accessibilityLabel: t('day.route.pin', {
          sequence,
          status: t(`stop.status.${status}`),
        }),
        color: colors[STATUS_LOOKS[status].pin],
      })),
    [stops, colors, t],
  );
  return (
    <RouteMap
      pins={pins}
      driver={
        position && {
          lat: position.lat,
          lng: position.lng,
          accessibilityLabel: t('day.route.you'),
        }
      }
      bottomInset={bottomInset}
      dark={dark}
      onPinPress={stopId => navigation.navigate('Stop', {stopId})}
    />
  );
}

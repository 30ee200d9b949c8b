import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView from 'react-native-maps';
import {SIZE} from '../../constant/tokens';
import type {RouteMapProps} from '../../context/dependencies';
import {usePalette} from '../../hooks';
import {MapMarker} from './MapMarker';

/** About 300 m, so that a lone pin is shown among streets. */
const MARGIN_DEGREES = 0.003;
const EDGE = SIZE.target;

function extent(degrees: number[]): [low: number, high: number] {
  return [
    Math.min(...degrees) - MARGIN_DEGREES,
    Math.max(...degrees) + MARGIN_DEGREES,
  ];
}

function FramedMap({
  pins,
  driver,
  bottomInset,
  dark,
  onPinPress,
}: RouteMapProps): ReactElement {
  const {colors} = usePalette();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [height, setHeight] = useState(0);
  const [south, north] = extent(pins.map(pin => pin.lat));
  const [west, east] = extent(pins.map(pin => pin.lng));
  // Google's map throws when asked to frame nothing, or in no room.
  const canFrame = ready && pins.length > 0 && height - bottomInset > 2 * EDGE;

  useEffect(() => {
    if (canFrame) {
      map.current?.fitToCoordinates(
        [
          {latitude: south, longitude: west},
          {latitude: north, longitude: east},
        ],
        {
          edgePadding: {top: EDGE, right: EDGE, bottom: EDGE, left: EDGE},
          animated: false,
        },
      );
    }
  }, [canFrame, south, west, north, east, bottomInset]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      mapPadding={{top: 0, right: 0, bottom: bottomInset, left: 0}}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onMapReady={() => setReady(true)}>
      {pins.map(({id, ...pin}) => (
        <MapMarker
          key={`${id} ${pin.label} ${pin.color}`}
          {...pin}
          onPress={() => onPinPress(id)}
        />
      ))}
      {driver ? <MapMarker {...driver} color={colors.blue} /> : null}
    </MapView>
  );
}

/** Android reads the colour scheme only when it creates the map, hence the `key`. */
export function RouteMap(props: RouteMapProps): ReactElement {
  return <FramedMap key={String(props.dark)} {...props} />;
}

import {useRef, type ComponentRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';
import {Text} from '../../Components';
import {RADIUS, SIZE} from '../../constant/tokens';
import type {MapPin} from '../../context/dependencies';
import {themedStyles} from '../../hooks';

const CENTRE = {x: 0.5, y: 0.5};

interface Props extends Omit<MapPin, 'id' | 'label'> {
  /** Without one, the marker is the driver's dot. */
  label?: string;
  onPress?(): void;
}

/** Android draws it once, as a picture: give it a new `key` when its look changes. */
export function MapMarker({
  lat,
  lng,
  label,
  color,
  accessibilityLabel,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const marker = useRef<ComponentRef<typeof Marker>>(null);
  return (
    <Marker
      ref={marker}
      coordinate={{latitude: lat, longitude: lng}}
      anchor={CENTRE}
      tracksViewChanges={false}
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}>
      <View
        collapsable={false}
        style={styles.target}
        onLayout={() => marker.current?.redraw()}>
        <View
          style={[
            styles.disc,
            label ? styles.pin : styles.dot,
            {backgroundColor: color},
          ]}>
          <Text variant="label" color="onPrimary" allowFontScaling={false}>
            {label}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.paper,
  },
  pin: {width: 34, height: 34},
  dot: {width: 20, height: 20},
}));

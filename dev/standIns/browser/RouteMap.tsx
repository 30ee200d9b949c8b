import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';
import type {RouteMapProps} from '../../../src/context/dependencies';
import {frame} from './framing';
import {Streets} from './Streets';

export function RouteMap({
  pins,
  driver,
  bottomInset,
  dark,
  onPinPress,
}: RouteMapProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle>();
  const place =
    size && pins.length > 0
      ? frame(pins, size.width, size.height - bottomInset)
      : null;

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      <div className="stand-in map" data-dark={dark}>
        <Streets />
        {place &&
          pins.map(pin => (
            <button
              key={pin.id}
              className="pin"
              style={place(pin)}
              aria-label={pin.accessibilityLabel}
              onClick={() => onPinPress(pin.id)}>
              <span style={{background: pin.color}}>{pin.label}</span>
            </button>
          ))}
        {place && driver && (
          <div
            className="position"
            role="img"
            style={place(driver)}
            aria-label={driver.accessibilityLabel}
          />
        )}
      </div>
    </View>
  );
}

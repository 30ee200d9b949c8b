import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDependencies} from '../hooks';

const DOUBLE_TAP_MS = 500;

/**
 * Covers its parent for a moment, so that the second tap of a double tap misses a button that has just
 * taken the first one's place. Put it last, and give it a new `key` whenever the buttons change.
 */
export function TapGuard(): ReactElement | null {
  const {clock} = useDependencies().ports;
  const [lifted, setLifted] = useState(false);
  useEffect(() => clock.after(DOUBLE_TAP_MS, () => setLifted(true)), [clock]);
  return lifted ? null : (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
    />
  );
}

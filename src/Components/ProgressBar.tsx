import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../constant/palette';
import {RADIUS} from '../constant/tokens';
import {usePalette} from '../hooks';

interface Props {
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
  track?: ColorName;
}

/** Decoration only: the counts beside it carry the meaning. */
export function ProgressBar({
  share,
  color = 'link',
  track = 'fill',
}: Props): ReactElement {
  const {colors} = usePalette();
  return (
    <View style={[styles.bar, {backgroundColor: colors[track]}]}>
      <View
        style={[
          styles.bar,
          {width: `${share * 100}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: RADIUS.round},
});

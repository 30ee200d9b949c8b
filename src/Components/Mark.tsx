import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {usePalette} from '../hooks';

/** A roof over a lamp, for a navy ground. */
export function Mark(): ReactElement {
  const {colors} = usePalette();
  return (
    <View aria-hidden>
      <Svg width={72} height={72} viewBox="0 0 64 64">
        <Circle cx={32} cy={32} r={16} fill={colors.lamp} opacity={0.25} />
        <Path
          d="M5 59V26L32 5l27 21v33"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d="M32 6v18" stroke={colors.onPrimary} strokeWidth={3} />
        <Circle cx={32} cy={32} r={9} fill={colors.lamp} />
      </Svg>
    </View>
  );
}

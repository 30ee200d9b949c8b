import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type ColorName, type Tone} from '../constant/palette';
import {RADIUS} from '../constant/tokens';
import {usePalette} from '../hooks';
import {Icon, type IconName} from './Icon';

const DIAMETER = {sm: 36, md: 56, lg: 72};
type DiscSize = keyof typeof DIAMETER;

export function Disc({
  fill,
  size = 'sm',
  children,
}: {
  fill: ColorName;
  size?: DiscSize;
  children: ReactNode;
}): ReactElement {
  const {colors} = usePalette();
  return (
    <View
      style={[
        styles.disc,
        {
          minWidth: DIAMETER[size],
          minHeight: DIAMETER[size],
          backgroundColor: colors[fill],
        },
      ]}>
      {children}
    </View>
  );
}

export function IconDisc({
  icon,
  tone = 'neutral',
  size = 'sm',
}: {
  icon: IconName;
  tone?: Tone;
  size?: DiscSize;
}): ReactElement {
  const {ink, fill} = TONES[tone];
  return (
    <View style={{width: DIAMETER[size]}}>
      <Disc fill={fill} size={size}>
        <Icon
          name={icon}
          size={({sm: 'md', md: 'lg', lg: 'xl'} as const)[size]}
          color={tone === 'neutral' ? 'text' : ink}
        />
      </Disc>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});

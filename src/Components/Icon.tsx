import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import type {ColorName} from '../constant/palette';
import {ICON_SIZE} from '../constant/tokens';
import {usePalette} from '../hooks';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({name, size = 'md', color = 'text'}: Props): ReactElement {
  const {colors} = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={ICON_SIZE[size]}
      color={colors[color]}
    />
  );
}

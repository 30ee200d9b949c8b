import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import type {ColorName} from '../constant/palette';
import {TYPE, type TextVariant} from '../constant/tokens';
import {usePalette} from '../hooks';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: Props): ReactElement {
  const {colors} = usePalette();
  return (
    <NativeText
      {...rest}
      style={[TYPE[variant], {color: colors[color], textAlign: align}, style]}
    />
  );
}

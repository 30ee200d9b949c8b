import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import type {ColorName} from '../constant/palette';
import {LARGEST_SCALE, TYPE, type TextVariant} from '../constant/tokens';
import {usePalette} from '../hooks';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Grows only to `LARGEST_SCALE`. */
  capped?: boolean;
}

const CAPPED = {maxFontSizeMultiplier: LARGEST_SCALE, testID: 'capped'};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  capped = variant === 'title' || variant === 'brand',
  style,
  ...rest
}: Props): ReactElement {
  const {colors} = usePalette();
  return (
    <NativeText
      {...(capped && CAPPED)}
      {...rest}
      style={[TYPE[variant], {color: colors[color], textAlign: align}, style]}
    />
  );
}

import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {OPACITY, SIZE} from '../constant/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a gloved thumb, and dimmed while pressed. */
export function Touchable({style, onPress, ...rest}: Props): ReactElement {
  return (
    <Pressable
      {...rest}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        rest.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    justifyContent: 'center',
  },
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
});

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SIZE, SPACE} from '../constant/tokens';
import {themedStyles, useDependencies} from '../hooks';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

/** Unlike the system's, it has a full-size target and moves only once `value` does. */
export function Switch({
  label,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const {haptics} = useDependencies().ports;
  const toggle = (): void => {
    haptics.play('selection');
    onChange(!value);
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggle}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    width: SIZE.field,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.green},
  thumb: {
    width: SPACE.xl,
    height: SPACE.xl,
    borderRadius: RADIUS.round,
    backgroundColor: colors.paper,
  },
}));

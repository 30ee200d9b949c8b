import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {RADIUS, SIZE} from '../constant/tokens';
import {themedStyles, usePalette} from '../hooks';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): unknown;
  variant?: 'plain' | 'soft' | 'primary';
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  busy,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = usePalette();
  const ink = variant === 'primary' ? 'onPrimary' : 'text';
  return (
    <Touchable
      {...rest}
      role="button"
      aria-label={label}
      aria-busy={busy}
      style={[styles.plain, styles[variant]]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon
          name={icon}
          size={variant === 'plain' ? 'lg' : 'md'}
          color={ink}
        />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  plain: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    borderRadius: RADIUS.round,
  },
  soft: {backgroundColor: colors.fill},
  primary: {backgroundColor: colors.primary},
}));

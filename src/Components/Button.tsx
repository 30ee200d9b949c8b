import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {ColorName} from '../constant/palette';
import {RADIUS, SIZE, SPACE} from '../constant/tokens';
import {usePalette} from '../hooks';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Variant = 'primary' | 'tonal' | 'plain' | 'danger' | 'dangerPlain';

const VARIANTS: Record<Variant, {ink: ColorName; fill?: ColorName}> = {
  primary: {ink: 'onPrimary', fill: 'primary'},
  tonal: {ink: 'info', fill: 'infoFill'},
  plain: {ink: 'link'},
  danger: {ink: 'danger', fill: 'dangerFill'},
  dangerPlain: {ink: 'danger'},
};

interface Props {
  label: string;
  onPress(): unknown;
  /** `primary` is a screen's one main action. */
  variant?: Variant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A fuller name for screen readers. It should contain the label. */
  'aria-label'?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  busy,
  grow,
  'aria-label': name = label,
  ...rest
}: Props): ReactElement {
  const {colors} = usePalette();
  const {ink, fill} = VARIANTS[variant];
  const main = variant === 'primary';
  return (
    <Touchable
      {...rest}
      role="button"
      aria-label={name}
      aria-busy={busy}
      style={[
        styles.button,
        fill && [styles.filled, {backgroundColor: colors[fill]}],
        main && styles.main,
        grow && styles.grow,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant={main ? 'action' : 'strong'}
        color={ink}
        align="center"
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  filled: {paddingHorizontal: SPACE.md},
  main: {minHeight: SIZE.mainAction},
  grow: {flexGrow: 1, alignSelf: 'stretch', minWidth: '45%'},
  label: {flexShrink: 1},
});

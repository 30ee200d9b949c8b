import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {ICON_SIZE, RADIUS, SIZE, SPACE, TYPE} from '../constant/tokens';
import {themedStyles, usePalette} from '../hooks';
import {FieldError} from './FieldError';
import {Icon, type IconName} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Shows the label as the placeholder, as in a composer. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  icon,
  error,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const {colors, dark} = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text aria-hidden variant="strong">
          {label}
        </Text>
      )}
      <View>
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...rest}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            rest.multiline && styles.multiline,
            icon && styles.afterIcon,
            focused && styles.focused,
            !!error && styles.invalid,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    // No line height: iOS sets a single line off centre with one.
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.line,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
  },
  multiline: {
    minHeight: 2 * SIZE.target,
    maxHeight: 3 * SIZE.target,
    textAlignVertical: 'top',
  },
  afterIcon: {paddingLeft: SPACE.lg + ICON_SIZE.md + SPACE.md},
  focused: {
    borderColor: colors.link,
    outlineColor: colors.link,
    outlineStyle: 'solid',
    outlineWidth: SIZE.line,
  },
  invalid: {borderColor: colors.danger, outlineColor: colors.danger},
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACE.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));

import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {Row, Text} from '../../Components';
import {RADIUS, SIZE} from '../../constant/tokens';
import {CODE_LENGTH} from '../../domain/signIn';
import {themedStyles, usePalette} from '../../hooks';

interface Props {
  code: string;
  invalid: boolean;
  onChangeText(typed: string): void;
  onSubmitEditing(): void;
}

/** One real input lies over the boxes, so that paste, autofill and screen readers work as usual. */
export function CodeBoxes({code, invalid, ...handlers}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {dark} = usePalette();
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View>
      <Row aria-hidden>
        {Array.from({length: CODE_LENGTH}, (_, place) => (
          <View
            key={place}
            style={[
              styles.box,
              invalid && styles.invalid,
              place === cursor && styles.cursor,
            ]}>
            <Text variant="title">{code[place]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        {...handlers}
        aria-label={t('signIn.code.label')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={dark ? 'dark' : 'light'}
        value={code}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flex: 1,
    height: SIZE.mainAction,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: SIZE.line,
    borderColor: colors.border,
  },
  invalid: {borderColor: colors.danger},
  cursor: {borderWidth: 2 * SIZE.line, borderColor: colors.link},
  // iOS sends no touch to a view that is fully clear. Tiny text keeps the caret at the end wherever a tap lands.
  input: {opacity: 0.02, fontSize: 1, color: colors.card},
}));

import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant/tokens';
import type {SignaturePadProps} from '../../context/dependencies';
import {themedStyles, useDependencies, useRoom} from '../../hooks';

const HEIGHT = {short: 128, full: 184};

interface Props extends Omit<SignaturePadProps, 'accessibilityLabel'> {
  empty: boolean;
}

/** Give it a new `key` to wipe it. */
export function SigningPad({empty, ...strokes}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {SignaturePad} = useDependencies().views;
  // Chosen once, because a canvas that is resized loses its ink.
  const [height] = useState(useRoom().short ? HEIGHT.short : HEIGHT.full);
  return (
    <View style={[styles.paper, {height}]}>
      <SignaturePad accessibilityLabel={t('proof.signing.pad')} {...strokes} />
      {empty && (
        <View style={[StyleSheet.absoluteFill, styles.hint]}>
          <Text variant="large" color="slate" align="center" capped>
            {t('proof.signing.hint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  paper: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: SIZE.line,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  hint: {justifyContent: 'center', padding: SPACE.sm, pointerEvents: 'none'},
}));

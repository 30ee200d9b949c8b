import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Split, Text} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant/tokens';
import type {SignaturePadProps} from '../../context/dependencies';
import type {SignedRecord} from '../../domain/completion';
import {themedStyles, useDependencies} from '../../hooks';
import {SignerLine} from '../Proof/SignerLine';

const PAPER_HEIGHT = 200;

interface Props extends Omit<SignaturePadProps, 'accessibilityLabel'> {
  signer: SignedRecord['signer'];
  empty: boolean;
  onClear(): void;
}

export function SigningPad({
  signer,
  empty,
  onClear,
  ...strokes
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {SignaturePad} = useDependencies().views;
  const [sheet, setSheet] = useState(0);
  const clear = (): void => {
    setSheet(sheet + 1);
    onClear();
  };
  return (
    <View style={styles.frame}>
      <View style={styles.paper}>
        <SignaturePad
          key={sheet}
          accessibilityLabel={t('proof.signing.pad')}
          {...strokes}
        />
        {empty && (
          <View style={[StyleSheet.absoluteFill, styles.hint]}>
            <Text variant="large" color="slate" align="center">
              {t('proof.signing.hint')}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Split
          aside={
            <Button
              variant="plain"
              label={t('proof.signature.clear')}
              aria-label={t('proof.signature.clearName')}
              onPress={clear}
            />
          }>
          <SignerLine {...signer} />
        </Split>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: SIZE.line,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // A fixed height, because a canvas that is resized loses its ink.
  paper: {height: PAPER_HEIGHT, backgroundColor: colors.paper},
  hint: {justifyContent: 'center', padding: SPACE.lg, pointerEvents: 'none'},
  caption: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderTopWidth: SIZE.line,
    borderTopColor: colors.divider,
  },
}));

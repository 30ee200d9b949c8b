import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FieldError,
  Icon,
  Split,
  Text,
  Touchable,
} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant/tokens';
import {
  themedStyles,
  useAction,
  useAppSelector,
  useTimeFormat,
  useWorkspace,
} from '../../hooks';
import {SIGNATURE_HEIGHT, SignaturePicture} from '../Proof/SignaturePicture';
import {SignerLine} from '../Proof/SignerLine';
import type {SectionProps} from './useProblems';

export function SignatureField({draft, problems}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useTimeFormat();
  const navigation = useNavigation();
  const today = useAppSelector(state => state.day.today);
  const clear = useAction(useWorkspace().proof.clearSignature);
  const stopId = draft.visit.stop.id;

  if (draft.signature) {
    const {signer, signedAt} = draft.signature.record;
    return (
      <>
        <SignaturePicture {...draft.signature} />
        <Split
          aside={
            <Button
              variant="plain"
              label={t('proof.signature.clear')}
              aria-label={t('proof.signature.clearName')}
              onPress={() => clear.run(stopId)}
            />
          }>
          {signer.role !== 'patient' && <SignerLine {...signer} />}
          <Text variant="detail" color="muted">
            {t('proof.signature.signedAt', {
              time: format.recent(signedAt, today),
            })}
          </Text>
        </Split>
      </>
    );
  }
  const error = problems.message('signature');
  return (
    <>
      <Touchable
        role="button"
        onPress={() =>
          problems.allow('sign') && navigation.navigate('Signing', {stopId})
        }
        style={[styles.box, error !== null && styles.invalid]}>
        <Icon name="create" size="lg" color="link" />
        <Text variant="strong" color="link" align="center">
          {t('proof.signature.get')}
        </Text>
        <Text variant="detail" color="muted" align="center">
          {t('proof.signature.handOver')}
        </Text>
      </Touchable>
      <FieldError message={error} />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: SIGNATURE_HEIGHT,
    alignItems: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.line,
    borderStyle: 'dashed',
    borderColor: colors.link,
  },
  invalid: {borderColor: colors.danger},
}));

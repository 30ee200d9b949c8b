import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Column, FieldError, Row, Screen} from '../../Components';
import {termsOf} from '../../domain/draft/signing';
import type {Draft} from '../../domain/draft/types';
import {showToast, useAction, useAppSelector, useWorkspace} from '../../hooks';
import type {Ink} from '../../services/proof/types';
import {SignedOrder, Statement} from '../Proof/SignedTerms';
import {SignerLine} from '../Proof/SignerLine';
import {SignerLanguage} from './SignerLanguage';
import {SigningPad} from './SigningPad';

export function SigningForm({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {proof} = useWorkspace();
  const today = useAppSelector(state => state.day.today);
  const [sheet, setSheet] = useState(0);
  const [ink, setInk] = useState<Ink | null>(null);
  const [drawing, setDrawing] = useState(false);
  const [foundBlank, setFoundBlank] = useState(false);
  const stopId = draft.visit.stop.id;
  const terms = termsOf(draft);
  const warn = (): void => showToast(t('common.saveFailed'), 'danger');

  function keepStroke(drawn: Ink): void {
    setDrawing(false);
    setFoundBlank(false);
    setInk(drawn);
    proof.sign(stopId, drawn).catch(warn);
  }

  function clear(): void {
    setSheet(sheet + 1);
    setDrawing(false);
    setInk(null);
    if (ink) {
      proof.eraseSignature(stopId).catch(warn);
    }
  }

  // Signs once more, in case the last stroke could not be saved.
  const finish = useAction(async () => {
    if (!ink || !(await proof.sign(stopId, ink))) {
      setFoundBlank(true);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      back
      reading
      title={t('proof.signing.title')}
      subtitle={terms.organizationName}
      trailing={<SignerLanguage draft={draft} />}
      footer={
        <>
          <FieldError message={foundBlank ? t('proof.signing.blank') : null} />
          <SigningPad
            key={sheet}
            empty={!ink && !drawing}
            onStrokeStart={() => setDrawing(true)}
            onStrokeEnd={keepStroke}
          />
          <Row gap="lg">
            <Button
              variant="plain"
              label={t('proof.signature.clear')}
              aria-label={t('proof.signature.clearName')}
              onPress={clear}
            />
            <Button
              grow
              label={t('common.done')}
              busy={finish.busy}
              onPress={finish.run}
            />
          </Row>
        </>
      }>
      <Statement terms={terms} />
      <SignedOrder terms={terms} date={today} />
      <Column style={styles.signer}>
        <SignerLine {...terms.signer} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({signer: {marginTop: 'auto'}});

import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {Button, ChoiceChips, FieldError, Screen} from '../../Components';
import {termsOf} from '../../domain/draft/signing';
import type {Draft} from '../../domain/draft/types';
import {LANGUAGES} from '../../domain/fields';
import {showToast, useAction, useAppSelector, useWorkspace} from '../../hooks';
import type {Ink} from '../../services/proof/types';
import {useEdit} from '../Completion/useEdit';
import {SignedTerms} from '../Proof/SignedTerms';
import {SigningPad} from './SigningPad';

export function SigningForm({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {proof} = useWorkspace();
  const edit = useEdit(draft);
  const today = useAppSelector(state => state.day.today);
  const scroll = useRef<ScrollView>(null);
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
      scroll.current?.scrollToEnd();
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      back
      title={t('proof.signing.title')}
      subtitle={terms.organizationName}
      scrollRef={scroll}
      scrollEnabled={!drawing}
      footer={
        <>
          <FieldError message={foundBlank ? t('proof.signing.blank') : null} />
          <Button
            label={t('common.done')}
            busy={finish.busy}
            onPress={finish.run}
          />
        </>
      }>
      <SignedTerms terms={terms} date={today} />
      <ChoiceChips
        label={t('proof.signing.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        selected={terms.language}
        onSelect={language => edit({language})}
      />
      <SigningPad
        signer={terms.signer}
        empty={!ink && !drawing}
        onStrokeStart={() => setDrawing(true)}
        onStrokeEnd={keepStroke}
        onClear={clear}
      />
    </Screen>
  );
}

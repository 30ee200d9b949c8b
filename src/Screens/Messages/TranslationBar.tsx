import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button, OptionPicker, Row} from '../../Components';
import type {TargetLanguage} from '../../domain/translation';
import {wordingOf, type Composition} from './composition';
import {TranslationFailure, TranslationNotice} from './TranslationBanners';
import {TranslationPreview} from './TranslationPreview';
import {useLanguageOptions} from './useLanguageOptions';
import {useTranslator} from './useTranslator';

interface Props {
  composition: Composition;
  /** Whether the text is fit to send. */
  valid: boolean;
  onChange(composition: Composition): void;
}

export function TranslationBar({
  composition,
  valid,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation(undefined, {keyPrefix: 'messages.translation'});
  const {text, language} = composition;
  const {translation} = wordingOf(composition);
  const options = useLanguageOptions();
  const translator = useTranslator(text, language);
  const [picking, setPicking] = useState(false);
  const name = language && t(`languages.${language}`);

  function pick(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  async function translate(): Promise<void> {
    // The result needs the keyboard's room.
    Keyboard.dismiss();
    const result = await translator.run();
    if (result) {
      onChange({...composition, result: {...result, of: text.trim()}});
    }
  }

  return (
    <>
      {language && <TranslationNotice />}
      <TranslationFailure problem={translator.problem} />
      {translation ? (
        <TranslationPreview
          {...translation}
          onDiscard={() => onChange({...composition, result: null})}
        />
      ) : (
        <Row wrap>
          <Button
            grow
            variant="tonal"
            label={name ?? t('choose')}
            aria-label={name ? t('chosen', {language: name}) : undefined}
            trailingIcon="chevron-down"
            onPress={pick}
          />
          <Button
            grow
            variant="tonal"
            icon="language"
            label={t('translate')}
            busy={translator.busy}
            disabled={!valid}
            onPress={language ? translate : pick}
          />
        </Row>
      )}
      <OptionPicker<TargetLanguage | null>
        visible={picking}
        label={t('into')}
        options={
          language ? [{value: null, label: t('none')}, ...options] : options
        }
        selected={language}
        onSelect={chosen => onChange({...composition, language: chosen})}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

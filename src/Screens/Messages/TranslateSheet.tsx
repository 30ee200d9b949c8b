import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ChoiceChips,
  Column,
  SectionTitle,
  Sheet,
  Text,
} from '../../Components';
import type {TargetLanguage} from '../../domain/translation';
import {useAction, useLanguage, useWorkspace} from '../../hooks';
import type {MessageView} from '../../services/messages/types';
import {TranslationFailure, TranslationNotice} from './TranslationBanners';
import {useLanguageOptions} from './useLanguageOptions';
import {useTranslator} from './useTranslator';

/** Translates a message from dispatch. The result stays on this phone. */
export function TranslateSheet({
  message,
  onClose,
}: {
  message: MessageView;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation(undefined, {keyPrefix: 'messages.translation'});
  const {messages} = useWorkspace();
  const options = useLanguageOptions();
  const [language, setLanguage] = useState<TargetLanguage>(useLanguage());
  const text = message.originalText ?? message.text;
  const translator = useTranslator(text, language);
  const keep = useAction(messages.keepTranslation);

  async function translate(): Promise<void> {
    const translation = await translator.run();
    if (translation && (await keep.run(message.id, {text, translation}))) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={t('receivedTitle')}
      onClose={onClose}
      footer={
        <>
          <TranslationNotice />
          <TranslationFailure problem={translator.problem} />
          <Button
            icon="language"
            label={t('translate')}
            busy={translator.busy}
            onPress={translate}
          />
        </>
      }>
      <Card>
        <Text numberOfLines={3}>{text}</Text>
      </Card>
      <Column>
        <SectionTitle title={t('into')} />
        <ChoiceChips
          label={t('into')}
          options={options}
          selected={language}
          onSelect={setLanguage}
        />
      </Column>
    </Sheet>
  );
}

import {useTranslation} from 'react-i18next';
import {TARGET_LANGUAGES, type TargetLanguage} from '../../domain/translation';

export function useLanguageOptions(): {value: TargetLanguage; label: string}[] {
  const {t} = useTranslation();
  return TARGET_LANGUAGES.map(value => ({
    value,
    label: t(`messages.translation.languages.${value}`),
  }));
}

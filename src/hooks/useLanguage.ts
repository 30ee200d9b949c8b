import {useTranslation} from 'react-i18next';
import type {Language} from '../domain/fields';
import {pickLanguage} from '../i18n';

/** The language that the interface is in. */
export function useLanguage(): Language {
  return pickLanguage([useTranslation().i18n.language]);
}

import {createInstance, type i18n} from 'i18next';
import {LANGUAGES, type Language} from '../domain/fields';
import {en} from './en';
import {es} from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const resources: Record<Language, {translation: typeof en}> = {
  en: {translation: en},
  es: {translation: es},
};

/** The first of these language tags that the app speaks, or English. */
export function pickLanguage(tags: readonly string[]): Language {
  return (
    tags.flatMap(tag =>
      LANGUAGES.filter(
        language => language === tag.toLowerCase().split(/[-_]/)[0],
      ),
    )[0] ?? 'en'
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React shows every string as text.
    interpolation: {escapeValue: false},
  });
  return instance;
}

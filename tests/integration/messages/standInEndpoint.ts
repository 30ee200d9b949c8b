import {translationSettings} from '../../../dev/translation/standIn';

export function endpointAt(port: number) {
  const settings = translationSettings(port);
  return {
    url: settings.TRANSLATION_URL,
    model: settings.TRANSLATION_MODEL,
    key: settings.TRANSLATION_API_KEY,
  };
}

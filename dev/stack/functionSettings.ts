import {randomBytes} from 'node:crypto';
import {translationSettings} from '../translation/standIn';
import {HOST, stackPorts} from './addresses';

const {TRANSLATION_API_KEY, ...translation} = translationSettings(
  stackPorts.translation,
);

/** What an operator would configure, pointed at the local mail catcher and translation stand-in. */
export const functionParams = {
  ...translation,
  SMTP_HOST: HOST,
  SMTP_PORT: stackPorts.smtp,
  MAIL_FROM: 'Porchlight <porchlight@example.com>',
  TRUSTED_PROXIES: 1,
};

export const functionSecrets = {
  SMTP_USER: 'porchlight',
  SMTP_PASSWORD: 'local',
  SIGN_IN_CODE_KEY: randomBytes(32).toString('hex'),
  TRANSLATION_API_KEY,
};

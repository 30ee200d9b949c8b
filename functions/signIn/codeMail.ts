import {language, type Language} from '../../src/domain/fields';
import {CODE_LIFETIME} from '../../src/domain/signIn';
import {MINUTE} from '../../src/domain/time';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const MINUTES = CODE_LIFETIME / MINUTE;

/** The code stays out of the subject, which mail servers log and lock screens show. */
const WORDING: Record<
  Language,
  {subject: string; paragraphs(code: string): string[]}
> = {
  en: {
    subject: 'Your Porchlight sign-in code',
    paragraphs: code => [
      `Your Porchlight sign-in code is ${code}`,
      `It works once, within ${MINUTES} minutes. Do not share it: your dispatch office will never ask for it.`,
      'If you did not ask for a code, you can ignore this message.',
    ],
  },
  es: {
    subject: 'Su código de acceso a Porchlight',
    paragraphs: code => [
      `Su código de acceso a Porchlight es ${code}`,
      `Sirve una sola vez y vence en ${MINUTES} minutos. No lo comparta: su oficina de despacho nunca se lo pedirá.`,
      'Si no pidió un código, puede ignorar este mensaje.',
    ],
  },
};

export function codeMail(to: string, locale: string, code: string): Mail {
  const {subject, paragraphs} =
    WORDING[language.catch('en').parse(locale.split('-')[0])];
  return {to, subject, text: paragraphs(code).join('\n\n')};
}

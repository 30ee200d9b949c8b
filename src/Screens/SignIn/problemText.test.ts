import {signInRefusalSchema} from '../../domain/signIn';
import {createI18n} from '../../i18n';
import {problemText} from './problemText';

test.each(['en', 'es'] as const)(
  'each refusal has its own sentence in %s',
  language => {
    const {t} = createI18n(language);
    const reasons = [
      ...signInRefusalSchema.shape.reason.options,
      'unreachable',
      'storage',
    ] as const;
    const texts = reasons.map(reason => problemText(t, {reason}));
    expect(new Set(texts).size).toBe(reasons.length);
    expect(texts.filter(text => /signIn\.|{{/.test(text))).toEqual([]);
  },
);

test('a wait is rounded up to whole minutes', () => {
  const {t} = createI18n('en');
  const waiting = (retryAfterSeconds: number) =>
    problemText(t, {reason: 'address_limit', retryAfterSeconds});
  expect(waiting(5)).toContain('in 1 minute.');
  expect(waiting(61)).toContain('in 2 minutes.');
});

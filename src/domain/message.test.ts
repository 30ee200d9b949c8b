import {contentOf} from './message';

test('plain text loses only the spaces around it', () => {
  expect(contentOf({text: ' Gate\n  locked \n', translation: null})).toEqual({
    text: 'Gate\n  locked',
    originalText: null,
    translatedTo: null,
    translationDisclosed: false,
  });
});

test('a translation is sent with its original, its language and the disclosure', () => {
  expect(
    contentOf({text: 'Hello ', translation: {text: 'Hola', language: 'es'}}),
  ).toEqual({
    text: 'Hola',
    originalText: 'Hello',
    translatedTo: 'es',
    translationDisclosed: true,
  });
});

test.each([
  ['blank', ' \n\t'],
  ['one character too long', 'a'.repeat(2001)],
  ['too long in emoji', '🚚'.repeat(1001)],
])('text that is %s is refused', (_, text) => {
  expect(() => contentOf({text, translation: null})).toThrow();
});

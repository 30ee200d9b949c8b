import {editOf, wordingOf} from './composition';

const translated = editOf({
  id: 'm1',
  text: 'Hola',
  originalText: 'Hello',
  translatedTo: 'es',
});

test('editing a translated message starts from the original, with its language chosen', () => {
  expect(translated).toMatchObject({messageId: 'm1', language: 'es'});
  expect(wordingOf(translated)).toEqual({
    text: 'Hello',
    translation: {text: 'Hola', language: 'es'},
  });
});

test('editing a plain message chooses no language', () => {
  expect(
    editOf({id: 'm1', text: 'Hello', originalText: null, translatedTo: null}),
  ).toEqual({
    messageId: 'm1',
    text: 'Hello',
    language: null,
    result: null,
  });
});

test.each([{text: 'Goodbye'}, {language: 'fr'}, {language: null}] as const)(
  'a translation lapses after the change %j',
  change => {
    expect(wordingOf({...translated, ...change}).translation).toBeNull();
  },
);

test('a trailing space does not cost the translation', () => {
  expect(wordingOf({...translated, text: 'Hello '}).translation?.text).toBe(
    'Hola',
  );
});

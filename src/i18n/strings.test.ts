import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {pickLanguage} from '.';
import {en} from './en';
import {es} from './es';

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );
}

const english = new Map(flatten(en));
const spanish = new Map(flatten(es));

/** Code names a string without its context and plural endings. */
const stem = (key: string) => key.replace(/(_pickup)?(_one|_other)?$/, '');
const stems = [...new Set([...english.keys()].map(stem))];

const placeholders = (text = '') => (text.match(/{{.*?}}/g) ?? []).sort();

/** Each quoted text in a file that could be a key. A computed part matches any one name. */
function mentionsIn(source: string) {
  const prefix = source.match(/keyPrefix: '(.+?)'/)?.[1];
  return [
    ...source.matchAll(
      /(\bt\(\s*)?['`](\w(?:[\w.]|\${[^}]*})*)['`](, {returnObjects)?/g,
    ),
  ].map(([, call, text, group]) => {
    const key = text.replace(/\${.*?}/g, '\\w+').replaceAll('.', '\\.');
    const start = prefix ? `(${prefix}\\.)?` : '';
    return {
      text,
      called: !!call,
      pattern: RegExp(`^${start}${key}${group ? '\\.' : '$'}`),
    };
  });
}

const root = join(__dirname, '..');
const mentions = readdirSync(root, {recursive: true, encoding: 'utf8'})
  .filter(file => /(?<!\.test)\.tsx?$/.test(file) && !file.startsWith('i18n'))
  .flatMap(file => mentionsIn(readFileSync(join(root, file), 'utf8')));

test('both languages have the same strings, and none is blank', () => {
  expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
  expect([...english, ...spanish].filter(([, text]) => !text.trim())).toEqual(
    [],
  );
});

test('a translation has the placeholders of its original', () => {
  const listed = (strings: Map<string, string>) =>
    [...english.keys()].map(key => [key, ...placeholders(strings.get(key))]);
  expect(listed(spanish)).toEqual(listed(english));
});

test('every singular has its plural, and every plural its singular', () => {
  const endingIn = (form: string) =>
    [...english.keys()].filter(key => key.endsWith(form)).map(stem);
  expect(endingIn('_one')).toEqual(endingIn('_other'));
});

test('every string that the code asks for exists', () => {
  const asked = mentions.filter(({called}) => called);
  const missing = asked.filter(
    ({pattern}) => !stems.some(key => pattern.test(key)),
  );
  expect(asked.length).toBeGreaterThan(0);
  expect(missing.map(({text}) => text)).toEqual([]);
});

test('the code asks for every string', () => {
  expect(
    stems.filter(key => !mentions.some(({pattern}) => pattern.test(key))),
  ).toEqual([]);
});

test.each([
  [['es-MX', 'en-US'], 'es'],
  [['ES_es'], 'es'],
  [['fr-FR', 'es'], 'es'],
  [['', 'vi'], 'en'],
  [['est'], 'en'],
])('a driver who prefers %j reads %s', (tags, language) => {
  expect(pickLanguage(tags)).toBe(language);
});

import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createNodeSqlDriver} from '../../../dev/standIns/node/sqlDriver';
import {MIGRATIONS, openDatabase} from './migrations';
import {loadSetting} from './setting';

const folder = mkdtempSync(path.join(tmpdir(), 'porchlight-database-'));
afterAll(() => rmSync(folder, {recursive: true}));

const open = (name, later = [], key = 'a') =>
  openDatabase(createNodeSqlDriver(folder), name, `x'${key.repeat(64)}'`, [
    ...MIGRATIONS,
    ...later,
  ]);

async function storeGreeting(name) {
  const database = await open(name);
  const greeting = await loadSetting(database, 'greeting', null);
  await database.transaction(tx => greeting.save(tx, 'hello'));
  await database.close();
}

async function greetingIn(opening) {
  const database = await opening;
  const greeting = await loadSetting(database, 'greeting', null);
  await database.close();
  return greeting.get();
}

test('a later format is applied once, and keeps the rows', async () => {
  await storeGreeting('upgraded');
  const later = [['ALTER TABLE settings ADD COLUMN extra TEXT']];

  expect(await greetingIn(open('upgraded', later))).toBe('hello');
  expect(await greetingIn(open('upgraded', later))).toBe('hello');
  await expect(open('upgraded')).rejects.toThrow('newer release');
});

test('a migration that fails halfway changes nothing', async () => {
  await storeGreeting('halfway');

  await expect(
    open('halfway', [['DELETE FROM settings', 'NOT SQL']]),
  ).rejects.toMatchObject({code: 'SQLITE_ERROR'});

  expect(await greetingIn(open('halfway'))).toBe('hello');
});

test('the wrong key opens nothing and harms nothing', async () => {
  await storeGreeting('locked');

  await expect(open('locked', [], 'b')).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });

  expect(await greetingIn(open('locked'))).toBe('hello');
});

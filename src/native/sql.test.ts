import {disk, folders} from '../../tests/native/system/disk';
import {engine} from '../../tests/native/system/sqlite';
import fs from 'node:fs';
import {sql} from './sql';

const KEY = `x'${'ab'.repeat(32)}'`;
const folder = `${folders.documents}/databases`;

async function save(name: string, value: string | Uint8Array) {
  const connection = await sql.open(name, KEY);
  await connection.execute('CREATE TABLE t (value)', []);
  await connection.execute('INSERT INTO t VALUES (?)', [value]);
  await connection.close();
}

test('bytes come back as they were stored, even a view of a larger buffer', async () => {
  await save('a', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  const connection = await sql.open('a', KEY);
  expect(await connection.execute('SELECT value FROM t', [])).toEqual([
    {value: Uint8Array.of(2, 3)},
  ]);
  await connection.close();
});

test('the file is encrypted, in a folder that is kept out of backups', async () => {
  await save('a', 'Margaret Olsen');
  expect(fs.readFileSync(`${folder}/a.db`, 'latin1')).not.toMatch(
    /Olsen|SQLite/,
  );
  expect(disk.mkdir).toHaveBeenCalledWith(folder, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('an empty key, or an engine without SQLCipher, is refused', async () => {
  await expect(sql.open('a', '')).rejects.toThrow('needs a key');
  engine.hasCipher = false;
  await expect(sql.open('a', KEY)).rejects.toThrow('no SQLCipher');
});

test('removing a database takes its journals and spares the others', async () => {
  expect(await sql.list()).toEqual([]);
  await save('a', 'one');
  await save('ab', 'two');
  fs.writeFileSync(`${folder}/a.db-wal`, '');
  expect(await sql.list()).toEqual(['a', 'ab']);

  await sql.remove('a');
  await sql.remove('a');
  expect(fs.readdirSync(folder)).toEqual(['ab.db']);
});

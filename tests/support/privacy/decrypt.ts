import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createNodeSqlDriver} from '../../../dev/standIns/node/sqlDriver';
import {databaseFiles} from '../../../dev/standIns/sqlCipher';
import type {Contents} from './findLeaks';

/** A phone's one database as it would lie on disk with no encryption. It works on a copy. */
export async function decrypt(files: Contents, keychain: Contents) {
  const [[, key]] = Object.entries(keychain).filter(([name]) =>
    name.includes('database-key'),
  );
  const folder = await mkdtemp(path.join(tmpdir(), 'porchlight-copy-'));
  try {
    for (const [file, bytes] of Object.entries(files)) {
      await writeFile(path.join(folder, path.basename(file)), bytes);
    }
    const sql = createNodeSqlDriver(folder);
    const [name] = await sql.list();
    const database = await sql.open(name, `x'${key}'`);
    await database.execute('PRAGMA journal_mode = DELETE', []);
    await database.execute("PRAGMA rekey = ''", []);
    await database.close();
    return await readFile(path.join(folder, databaseFiles(name)[0]));
  } finally {
    await rm(folder, {recursive: true});
  }
}

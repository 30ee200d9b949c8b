/** The statements that make SQLite3 Multiple Ciphers read and write SQLCipher 4 files, as the phone does. */
export function unlockStatements(key: string): string[] {
  if (key === '') {
    throw new Error('A database needs a key');
  }
  // A pragma takes no bound parameters.
  return [
    "PRAGMA cipher = 'sqlcipher'",
    'PRAGMA legacy = 4',
    `PRAGMA key = '${key.replaceAll("'", "''")}'`,
  ];
}

const DATABASE_EXTENSION = '.db';

/** A database's own file, then its journals. */
export function databaseFiles(name: string): [string, ...string[]] {
  const file = name + DATABASE_EXTENSION;
  return [file, `${file}-journal`, `${file}-wal`, `${file}-shm`];
}

export function databaseNames(files: string[]): string[] {
  return files
    .filter(file => file.endsWith(DATABASE_EXTENSION))
    .map(file => file.slice(0, -DATABASE_EXTENSION.length));
}

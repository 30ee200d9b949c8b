/** The statements that make SQLite3 Multiple Ciphers read and write SQLCipher 4 files, as the phone does. */
export function unlockStatements(key: string): string[] {
  const [, hex] = /^x'([0-9a-f]{64})'$/.exec(key) ?? [];
  if (!hex) {
    throw new Error('A database needs a key in SQLCipher’s raw form');
  }
  return [
    "PRAGMA cipher = 'sqlcipher'",
    'PRAGMA legacy = 4',
    // The WebAssembly build would take SQLCipher's own notation for a passphrase.
    `PRAGMA key = 'raw:${hex}'`,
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

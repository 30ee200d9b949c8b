export const PROOF_TABLES: string[] = [
  'CREATE TABLE drafts (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT',
  // Large columns come last, so that reading the others never decrypts them.
  `CREATE TABLE completions (
    id TEXT PRIMARY KEY,
    stopId TEXT NOT NULL,
    files INTEGER NOT NULL,
    body TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE media (
    id TEXT PRIMARY KEY,
    completionId TEXT NOT NULL,
    stopId TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    thumbnail BLOB,
    data BLOB NOT NULL
  ) STRICT`,
  'CREATE INDEX mediaByCompletion ON media (completionId, id)',
];

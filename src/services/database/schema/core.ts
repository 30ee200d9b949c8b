export const CORE_TABLES: string[] = [
  'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  'CREATE TABLE typedText (key TEXT PRIMARY KEY, text TEXT NOT NULL) STRICT',
  'CREATE TABLE routes (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT',
  'CREATE TABLE stops (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT',
  'CREATE TABLE notes (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT',
  `CREATE TABLE actions (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    payload TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    state TEXT NOT NULL DEFAULT 'pending'
  ) STRICT`,
];

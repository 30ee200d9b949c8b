export const MESSAGE_TABLES: string[] = [
  `CREATE TABLE threads (
    id TEXT PRIMARY KEY,
    title TEXT,
    date TEXT,
    updatedAt INTEGER NOT NULL DEFAULT 0,
    keptUntil INTEGER DEFAULT 0,
    dispatchReadAt INTEGER NOT NULL DEFAULT 0,
    readAt INTEGER NOT NULL DEFAULT 0,
    fetched INTEGER NOT NULL DEFAULT 0,
    edge TEXT,
    countedTo INTEGER NOT NULL DEFAULT 0,
    counted INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE TABLE messages (
    id TEXT PRIMARY KEY,
    threadId TEXT NOT NULL,
    senderRole TEXT NOT NULL,
    receivedAt INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    editedAt INTEGER NOT NULL,
    content TEXT NOT NULL,
    translation TEXT
  ) STRICT`,
  'CREATE INDEX messagesInOrder ON messages (threadId, receivedAt, createdAt, id)',
  'CREATE INDEX messagesBySender ON messages (threadId, senderRole, receivedAt)',
];

export const TRACKING_TABLES: string[] = [
  // Pings that are not in a batch yet. `position` keeps their order whatever the clock does.
  `CREATE TABLE pings (
    position INTEGER PRIMARY KEY,
    recordedAt INTEGER NOT NULL,
    body TEXT NOT NULL
  ) STRICT`,
];

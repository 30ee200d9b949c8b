export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

/** One open database. The caller sends one statement at a time, `BEGIN` and `COMMIT` included. */
export interface SqlConnection {
  execute(sql: string, params: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** SQLCipher files, kept out of backups. */
export interface SqlDriver {
  /** Opens or creates a file. Rejects rather than write plaintext. */
  open(name: string, key: string): Promise<SqlConnection>;
  /** Deletes a closed file and its journals. A missing file is not an error. */
  remove(name: string): Promise<void>;
  /** The names of the files on this phone, as given to `open`. */
  list(): Promise<string[]>;
}

/** The keychain or keystore. On iOS its items outlive an uninstall. */
export interface Secrets {
  /** Resolves `null` for a missing value, and rejects for an unreadable one. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** The unencrypted files that the camera, the gallery and the resizer leave behind. */
export interface TemporaryFiles {
  read(uri: string): Promise<Uint8Array>;
  /** A missing file is not an error. Never touches an original in the driver's gallery. */
  remove(uri: string): Promise<void>;
  /** Deletes them all. */
  sweep(): Promise<void>;
}

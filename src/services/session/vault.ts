import {customAlphabet} from 'nanoid';
import {z} from 'zod';
import {id} from '../../domain/fields';
import {CodedError} from '../../lib/codedError';
import type {Database} from '../database/database';
import {openDatabase} from '../database/migrations';
import type {Ports} from '../ports';
import {readSecret} from './readSecret';
import {keyName, RECORD} from './secretNames';

const recordSchema = z.object({
  driverId: id,
  /** `leaving` is a sign-out that has not finished wiping. */
  standing: z.enum(['active', 'expired', 'disabled', 'leaving']),
});
export type SessionRecord = z.infer<typeof recordSchema>;

/** The error code for a database whose key is missing or unreadable. */
export const KEY_LOST = 'key-lost';

const DATABASE_PREFIX = 'driver-';
const randomKey = customAlphabet('0123456789abcdef', 64);

/** What the phone keeps between launches: who was signed in, and each driver's database and key. */
export interface Vault {
  readRecord(): Promise<SessionRecord | null>;
  writeRecord(record: SessionRecord | null): Promise<void>;
  /** The drivers who have a database on this phone. */
  drivers(): Promise<string[]>;
  /** Makes a key only for a driver who has no database. */
  open(driverId: string): Promise<Database>;
  wipe(driverId: string): Promise<void>;
}

export function createVault({sql, secrets, clock}: Ports): Vault {
  const drivers = async (): Promise<string[]> =>
    (await sql.list())
      .filter(name => name.startsWith(DATABASE_PREFIX))
      .map(name => name.slice(DATABASE_PREFIX.length));

  async function keyFor(driverId: string): Promise<string> {
    const key = await readSecret(secrets, clock, keyName(driverId)).catch(
      () => undefined,
    );
    if (key) {
      return key;
    }
    if (key === undefined || (await drivers()).includes(driverId)) {
      throw new CodedError(KEY_LOST, 'The database’s key cannot be read');
    }
    const fresh = randomKey();
    await secrets.set(keyName(driverId), fresh);
    return fresh;
  }

  return {
    drivers,
    async readRecord() {
      const stored = await readSecret(secrets, clock, RECORD);
      return stored === null ? null : recordSchema.parse(JSON.parse(stored));
    },
    writeRecord: record =>
      record
        ? secrets.set(RECORD, JSON.stringify(record))
        : secrets.remove(RECORD),
    // SQLCipher's raw form. The key is random already, so stretching it would only slow the launch.
    open: async driverId =>
      openDatabase(
        sql,
        DATABASE_PREFIX + driverId,
        `x'${await keyFor(driverId)}'`,
      ),
    // The file goes first: one that had lost its key would block the driver's next sign-in.
    async wipe(driverId) {
      await sql.remove(DATABASE_PREFIX + driverId);
      await secrets.remove(keyName(driverId));
    },
  };
}

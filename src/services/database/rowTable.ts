import type {Reader, Transaction} from './database';

export type Rows<Row> = ReadonlyMap<string, Row>;

/** A table of JSON rows, held whole in memory. A row that did not change keeps its identity. */
export interface RowTable<Row> {
  /** As last committed. A change makes a new map. */
  get(): Rows<Row>;
  /** Writes the rows that differ, deletes `goneIds`, and resolves the ids that either touched. */
  save(tx: Transaction, rows: Row[], goneIds?: string[]): Promise<string[]>;
}

export async function loadRowTable<Row extends {id: string}>(
  reader: Reader,
  table: 'routes' | 'stops' | 'notes',
): Promise<RowTable<Row>> {
  const stored = await reader.all<{id: string; body: string}>(
    `SELECT id, body FROM ${table}`,
  );
  let current: Rows<Row> = new Map(
    stored.map(({id, body}) => [id, JSON.parse(body)]),
  );

  const differs = (row: Row): boolean =>
    row !== current.get(row.id) &&
    JSON.stringify(row) !== JSON.stringify(current.get(row.id));

  return {
    get: () => current,
    async save(tx, rows, goneIds = []) {
      const changed = rows.filter(differs);
      // One statement however many rows, since each crosses to the native side and back.
      if (changed.length > 0) {
        await tx.run(
          `REPLACE INTO ${table} (id, body) SELECT value ->> 'id', value FROM json_each(?)`,
          [JSON.stringify(changed)],
        );
      }
      if (goneIds.length > 0) {
        await tx.run(
          `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
          [JSON.stringify(goneIds)],
        );
      }
      tx.afterCommit(() => {
        const next = new Map(current);
        changed.forEach(row => next.set(row.id, row));
        goneIds.forEach(id => next.delete(id));
        current = next;
      });
      return [...changed.map(row => row.id), ...goneIds];
    },
  };
}

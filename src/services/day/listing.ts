import type {z} from 'zod';
import type {Rows} from '../database/rowTable';
import type {ServerDocument} from '../ports/backend';

/** Everything of one kind that the server had for this driver. */
export interface Listing<Row> {
  rows: Row[];
  /** In an answer from the server, the documents that lack a row's shape. The phone keeps the copies that it has. */
  malformedIds?: string[];
  /** What the phone held when it asked. Whatever has come or gone since is fresher than the answer. */
  heldBefore?: Rows<Row>;
}

export function listingParser<Row>(
  schema: z.ZodType<Row>,
): (documents: ServerDocument[]) => Listing<Row> {
  // Every snapshot lists every document, and those that did not change are the same objects.
  const parsed = new WeakMap<ServerDocument, Row>();
  return documents => {
    const rows: Row[] = [];
    const malformedIds: string[] = [];
    for (const document of documents) {
      const row = parsed.get(document) ?? schema.safeParse(document).data;
      if (row) {
        parsed.set(document, row);
        rows.push(row);
      } else {
        malformedIds.push(document.id);
      }
    }
    return {rows, malformedIds};
  };
}

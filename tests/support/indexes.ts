import deployed from '../../firestore.indexes.json';
import type {Query} from '../../src/services/ports/backend';

// The emulator answers any query. Hosted Firestore answers only those that an index serves.

export type Filter = [field: string, operator: string, value?: unknown];

/** A `Query`, widened to what the server and a console can ask. */
export interface QueryShape extends Pick<Query, 'collection' | 'orderBy'> {
  /** Across every collection of that name. */
  group?: boolean;
  where?: Filter[];
  anyOf?: Filter[];
}

interface Mode {
  order?: string;
  arrayConfig?: string;
}

export interface IndexFile {
  indexes: {
    collectionGroup: string;
    queryScope: string;
    fields: (Mode & {fieldPath: string})[];
  }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Mode & {queryScope: string})[];
  }[];
}

const NAME = '__name__';
const RANGES = ['<', '<=', '>', '>=', '!=', 'not-in'];
const ORDERS = {asc: 'ASCENDING', desc: 'DESCENDING'};
const AUTOMATIC = [
  {order: ORDERS.asc},
  {order: ORDERS.desc},
  {arrayConfig: 'CONTAINS'},
].map(mode => ({
  ...mode,
  queryScope: 'COLLECTION',
}));

type Column = [field: string, mode: string];

/** Every index and every sort ends with the document's name, in the direction of the last field. */
function endingIn(fields: string[], columns: Column[]): Column[] {
  const order = columns.at(-1)?.[1] === ORDERS.desc ? ORDERS.desc : ORDERS.asc;
  const implied = [...new Set([...fields, NAME])].filter(
    field => !columns.some(([name]) => name === field),
  );
  return [...columns, ...implied.map((field): Column => [field, order])];
}

/** The composite indexes of the query's collection, and the single-field ones for these fields. */
function indexesFor(
  query: QueryShape,
  fields: string[],
  file: IndexFile,
): Column[][] {
  const name = query.collection.split('/').at(-1);
  const scope = query.group ? 'COLLECTION_GROUP' : 'COLLECTION';
  const column = (field: string, {order}: Mode): Column => [
    field,
    order ?? 'CONTAINS',
  ];

  const composite = file.indexes
    .filter(
      index => index.collectionGroup === name && index.queryScope === scope,
    )
    .map(index => index.fields.map(field => column(field.fieldPath, field)));

  const single = fields.flatMap(field => {
    // A field inherits from the maps around it, and then from its collection.
    const ancestry = field
      .split('.')
      .map((_, depth, parts) => parts.slice(0, parts.length - depth).join('.'));
    const [override] = [...ancestry, '*'].flatMap(path =>
      file.fieldOverrides.filter(
        each => each.collectionGroup === name && each.fieldPath === path,
      ),
    );
    return (override?.indexes ?? AUTOMATIC)
      .filter(index => index.queryScope === scope)
      .map(index => [column(field, index)]);
  });

  return [[], ...composite, ...single].map(columns => endingIn([], columns));
}

/** Firestore merges indexes that end in the query's sort, if their other columns are just its equalities. */
function isServed(
  query: QueryShape,
  filters: Filter[],
  sort: Column[],
  file: IndexFile,
): boolean {
  const key = (field: string, inArray: boolean): string =>
    inArray ? `${field}[]` : field;
  const wanted = filters
    .filter(([field]) => !sort.some(([sorted]) => sorted === field))
    .map(([field, operator]) =>
      key(field, operator.startsWith('array-contains')),
    );
  const fields = [...filters, ...sort]
    .map(([field]) => field)
    .filter(field => field !== NAME);

  const prefixes = indexesFor(query, fields, file)
    .filter(index => String(index.slice(-sort.length)) === String(sort))
    .map(index =>
      index
        .slice(0, -sort.length)
        .map(([field, mode]) => key(field, mode === 'CONTAINS')),
    )
    .filter(prefix => prefix.every(each => wanted.includes(each)));
  return (
    prefixes.length > 0 && wanted.every(each => prefixes.flat().includes(each))
  );
}

/** Throws unless hosted Firestore could answer the query with the indexes in `firestore.indexes.json`. */
export function assertIndexed(
  query: QueryShape,
  file: IndexFile = deployed,
): void {
  const {where = [], anyOf = [], orderBy = []} = query;
  // A range sorts the whole result, so the other alternatives need its field in their index too.
  const ranged = [...where, ...anyOf]
    .filter(([, operator]) => RANGES.includes(operator))
    .map(([field]) => field);
  const sort = endingIn(
    ranged.filter(field => field !== NAME).sort(),
    orderBy.map(([field, direction]) => [field, ORDERS[direction]]),
  );

  for (const filters of anyOf.length > 0
    ? anyOf.map(each => [...where, each])
    : [where]) {
    if (!isServed(query, filters, sort, file)) {
      const conditions = filters
        .map(([field, operator]) => `${field} ${operator}`)
        .join(', ');
      const order = sort.map(each => each.join(' ')).join(', ');
      throw new Error(
        `firestore.indexes.json has no index for ${query.collection} where (${conditions}) by ${order}`,
      );
    }
  }
}

import type * as lite from 'firebase/firestore/lite';
import type {Condition, Query} from '../ports/backend';

/** What the full SDK and the lite one have in common. Neither accepts the other's objects. */
interface Sdk<Store, Built> extends Pick<
  typeof lite,
  'where' | 'and' | 'or' | 'orderBy' | 'limit'
> {
  collection(store: Store, path: string): Built;
  startAfter(...values: unknown[]): lite.QueryNonFilterConstraint;
  query(
    base: Built,
    filter: lite.QueryCompositeFilterConstraint,
    ...clauses: lite.QueryNonFilterConstraint[]
  ): Built;
}

export function buildQuery<Store, Built>(
  sdk: Sdk<Store, Built>,
  store: Store,
  query: Query,
): Built {
  const {
    collection,
    where = [],
    anyOf = [],
    orderBy = [],
    startAfter,
    limit,
  } = query;
  const filters = (conditions: Condition[]): lite.QueryFilterConstraint[] =>
    conditions.map(condition => sdk.where(...condition));
  return sdk.query(
    sdk.collection(store, collection),
    sdk.and(...filters(where), sdk.or(...filters(anyOf))),
    ...orderBy.map(order => sdk.orderBy(...order)),
    ...(startAfter ? [sdk.startAfter(...startAfter)] : []),
    ...(limit === undefined ? [] : [sdk.limit(limit)]),
  );
}

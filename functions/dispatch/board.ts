import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {paths} from '../../src/domain/paths';
import {
  deriveRouteStatus,
  isOpen,
  routeSchema,
  type Route,
} from '../../src/domain/route';
import {toStored} from '../../src/domain/time';
import type {Desk} from '../core/desk';
import {isSame} from '../core/digest';
import {parseDocument} from '../core/server';
import {serverStopSchema, type ServerStop} from './serverStop';

/**
 * A working copy of whole routes, within one transaction. An operation changes only what it means to.
 * The board works out every derived field, and writes just the documents that end up different.
 */
export class Board {
  readonly routes = new Map<string, Route>();
  readonly stops = new Map<string, ServerStop>();
  private readonly asLoaded = new Map<string, Route | ServerStop>();
  private readonly desk: Desk;
  private readonly transaction: Transaction;

  constructor(desk: Desk, transaction: Transaction) {
    this.desk = desk;
    this.transaction = transaction;
  }

  /** Skips a route that is missing, or is another organization's. */
  async load(routeIds: string[]): Promise<void> {
    await Promise.all(
      [...new Set(routeIds)]
        .filter(id => !this.routes.has(id))
        .map(id => this.loadRoute(id)),
    );
  }

  /** In driving order. */
  stopsOf(routeId: string): ServerStop[] {
    return [...this.stops.values()]
      .filter(stop => stop.routeId === routeId)
      .sort((a, b) => a.sequence - b.sequence);
  }

  changes(): [path: string, document: Route | ServerStop][] {
    return [...this.routes.values()]
      .flatMap(route => this.derive(route))
      .filter(([path, document]) => !isSame(this.asLoaded.get(path), document));
  }

  /** Returns whether there was anything to write. */
  write(): boolean {
    const changes = this.changes();
    changes.forEach(([path, {id: _id, ...fields}]) => {
      this.transaction.set(this.desk.db.doc(path), {
        ...toStored(fields),
        updatedAt: FieldValue.serverTimestamp(),
      });
    });
    return changes.length > 0;
  }

  private async loadRoute(routeId: string): Promise<void> {
    const {db, orgId} = this.desk;
    const snapshot = await this.transaction.get(db.doc(paths.route(routeId)));
    if (snapshot.get('orgId') !== orgId) {
      return;
    }
    const route = parseDocument(routeSchema, snapshot);
    this.routes.set(routeId, route);
    this.asLoaded.set(snapshot.ref.path, route);
    for (const stop of await readStops(
      this.desk,
      this.transaction,
      route.stopIds,
    )) {
      this.stops.set(stop.id, stop);
      this.asLoaded.set(paths.stop(stop.id), stop);
    }
  }

  private derive(route: Route): [string, Route | ServerStop][] {
    const {driverId, date} = route;
    const stops = this.stopsOf(route.id);
    const status = deriveRouteStatus(route, stops);
    const open = isOpen(status);
    return [
      [
        paths.route(route.id),
        {...route, status, open, stopIds: stops.map(stop => stop.id)},
      ],
      ...stops.map((stop): [string, ServerStop] => [
        paths.stop(stop.id),
        {
          ...stop,
          driverId,
          date,
          open,
          holders: [...new Set([...stop.holders, driverId])],
        },
      ]),
    ];
  }
}

/** Those of the stops that exist. */
export async function readStops(
  {db}: Desk,
  reader: Pick<Transaction, 'getAll'> | Firestore,
  stopIds: string[],
): Promise<ServerStop[]> {
  const snapshots =
    stopIds.length > 0
      ? await reader.getAll(...stopIds.map(id => db.doc(paths.stop(id))))
      : [];
  return snapshots
    .filter(snapshot => snapshot.exists)
    .map(snapshot => parseDocument(serverStopSchema, snapshot));
}

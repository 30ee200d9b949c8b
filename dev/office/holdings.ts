import type {Query} from 'firebase-admin/firestore';
import type {z} from 'zod';
import {parseDocument, type Desk} from '../../functions/operations';
import {
  receivedCompletionSchema,
  type ReceivedCompletion,
} from '../../src/domain/completion';
import {
  consentSchema,
  pingBatchSchema,
  positionSchema,
  type Consent,
  type Ping,
} from '../../src/domain/location';
import {mediaManifestSchema, type MediaManifest} from '../../src/domain/media';
import {
  messageSchema,
  threadSchema,
  type Message,
  type Thread,
} from '../../src/domain/message';
import {noteSchema, type Note} from '../../src/domain/note';
import {paths, type DriverCollection} from '../../src/domain/paths';
import {reviewSchema, type Review} from '../../src/domain/review';
import {routeSchema, type Route} from '../../src/domain/route';
import {stopSchema, type Stop} from '../../src/domain/stop';

/** Anything with an id: a driver, a route, a stop or a file. */
export interface Named {
  id: string;
}

/** What the server holds now for one organization, read past the rules. Lists are oldest first. */
interface Holdings {
  routes(): Promise<Route[]>;
  route(route: Named): Promise<Route>;
  stops(route: Named): Promise<Stop[]>;
  stop(stop: Named): Promise<Stop>;
  notes(driver: Named): Promise<Note[]>;
  threads(driver: Named): Promise<Thread[]>;
  messages(driver: Named): Promise<Message[]>;
  completions(driver: Named): Promise<ReceivedCompletion[]>;
  media(driver: Named): Promise<MediaManifest[]>;
  bytes(driver: Named, file: Named): Promise<Buffer>;
  reviews(): Promise<Review[]>;
  consent(driver: Named): Promise<Consent | null>;
  position(driver: Named): Promise<Ping | null>;
  pings(driver: Named): Promise<Ping[]>;
}

async function all<T>(schema: z.ZodType<T>, query: Query): Promise<T[]> {
  return (await query.get()).docs.map(found => parseDocument(schema, found));
}

export function holdingsOf({db, orgId}: Desk): Holdings {
  const ours = (collection: string): Query =>
    db.collection(collection).where('orgId', '==', orgId);
  const own = (driver: Named, collection: DriverCollection): Query =>
    db.collection(paths.allOwn(driver.id, collection));

  async function one<T>(schema: z.ZodType<T>, path: string): Promise<T> {
    return parseDocument(schema, await db.doc(path).get());
  }

  async function oneIfAny<T>(
    schema: z.ZodType<T>,
    path: string,
  ): Promise<T | null> {
    const found = await db.doc(path).get();
    return found.exists ? parseDocument(schema, found) : null;
  }

  return {
    routes: () =>
      all(routeSchema, ours(paths.routes).orderBy('date').orderBy('name')),
    route: ({id}) => one(routeSchema, paths.route(id)),
    stops: ({id}) =>
      all(
        stopSchema,
        ours(paths.stops).where('routeId', '==', id).orderBy('sequence'),
      ),
    stop: ({id}) => one(stopSchema, paths.stop(id)),
    notes: driver => all(noteSchema, own(driver, 'notes').orderBy('createdAt')),
    threads: driver =>
      all(threadSchema, own(driver, 'threads').orderBy('date')),
    messages: driver =>
      all(
        messageSchema,
        own(driver, 'messages').orderBy('receivedAt').orderBy('createdAt'),
      ),
    completions: driver =>
      all(
        receivedCompletionSchema,
        own(driver, 'completions').orderBy('receivedAt'),
      ),
    media: driver =>
      all(mediaManifestSchema, own(driver, 'media').orderBy('receivedAt')),
    async bytes(driver, file) {
      const {docs} = await db
        .collection(paths.chunks(driver.id, file.id))
        .get();
      const inOrder = docs.sort((a, b) => Number(a.id) - Number(b.id));
      return Buffer.concat(inOrder.map(chunk => chunk.get('data')));
    },
    reviews: () => all(reviewSchema, ours(paths.reviews)),
    consent: ({id}) => oneIfAny(consentSchema, paths.consent(id)),
    position: async ({id}) =>
      (await oneIfAny(positionSchema, paths.position(id)))?.ping ?? null,
    async pings(driver) {
      const batches = await all(pingBatchSchema, own(driver, 'pingBatches'));
      return batches
        .flatMap(batch => batch.pings)
        .sort((a, b) => a.recordedAt - b.recordedAt);
    },
  };
}

import {noteSchema, type Note} from '../../domain/note';
import {paths} from '../../domain/paths';
import {tidyText} from '../../domain/tidy';
import {groupBy} from '../../lib/groupBy';
import {createSignal} from '../../lib/signal';
import type {Transaction} from '../database/database';
import {loadRowTable} from '../database/rowTable';
import type {Core} from '../workspace/types';
import {feedNotes} from './noteFeed';
import type {ServerDay} from './serverDay';
import type {NoteService, NoteView} from './types';

export async function createNoteService(
  core: Core,
  server: ServerDay,
): Promise<NoteService> {
  const {identity, database, documents} = core;
  const {clock} = core.ports;
  const table = await loadRowTable<Note>(database, 'notes');
  const byStop = createSignal<Record<string, NoteView[]>>({});
  // A note can leave the phone with its stop while the driver is editing it.
  const lastSeen = new Map<string, Note>();
  const pathOf = (note: Note): string =>
    paths.own(identity.driverId, 'notes', note.id);
  const hasStop = (note: Note): boolean => server.stops().has(note.stopId);

  /** Keeps the later version of each, and lets notes leave the phone with their stops. */
  async function store(tx: Transaction, notes: Note[]): Promise<void> {
    const later = notes.filter(
      note =>
        hasStop(note) &&
        note.updatedAt >= (table.get().get(note.id)?.updatedAt ?? 0),
    );
    const gone = [...table.get().values()].filter(note => !hasStop(note));
    await table.save(
      tx,
      later,
      gone.map(note => note.id),
    );
    tx.afterCommit(publish);
  }

  const outbox = core.queue.define<Note>({
    type: 'note',
    lane: ({payload}) => pathOf(payload),
    stopId: ({payload}) => payload.stopId,
    lookups: ({payload}) => [paths.stop(payload.stopId)],
    writes: ({payload}) => {
      const {id: _id, ...fields} = payload;
      return [
        {
          path: pathOf(payload),
          mode: 'set',
          fields: {...identity, ...fields},
          stamp: ['receivedAt'],
        },
      ];
    },
    async diagnose({payload}) {
      const held = noteSchema
        .nullable()
        .parse(await documents.read(pathOf(payload)));
      if (!held || held.updatedAt <= payload.updatedAt) {
        return 'unexplained';
      }
      await database.transaction(tx => store(tx, [held]));
      return 'superseded';
    },
    confirm: (tx, actions) =>
      store(
        tx,
        actions.map(({payload}) => payload),
      ),
  });

  /** The server's notes with the unsent versions laid over them. */
  function latest(): Map<string, NoteView> {
    const views = [
      ...[...table.get().values()].map(note => ({...note, unsent: false})),
      ...outbox.waiting.get().map(({payload}) => ({...payload, unsent: true})),
    ];
    return new Map(views.map(view => [view.id, view]));
  }

  function publish(): void {
    const notes = [...latest().values()];
    notes.forEach(note => lastSeen.set(note.id, note));
    const shown = notes
      .filter(note => !note.deleted)
      .sort((a, b) => a.createdAt - b.createdAt);
    byStop.set(Object.fromEntries(groupBy(shown, note => note.stopId)));
  }

  function write(
    id: string,
    stopIdOfNew: string | null,
    text: string,
  ): Promise<void> {
    return database.transaction(async tx => {
      const known = lastSeen.get(id);
      if (text !== (known?.text ?? '')) {
        const now = clock.now();
        const note = noteSchema.parse({
          id,
          stopId: known?.stopId ?? stopIdOfNew,
          text,
          deleted: text === '',
          createdAt: known?.createdAt ?? now,
          // An edit must win over the version that it edits, even if the clock was set back.
          updatedAt: Math.max(now, (known?.updatedAt ?? 0) + 1),
        });
        await outbox.add(tx, note);
      }
    });
  }

  /** If the disk is full, the next change to the day, or the next launch, tries again. */
  function dropStopless(): void {
    if (![...table.get().values()].every(hasStop)) {
      database.transaction(tx => store(tx, [])).catch(() => undefined);
    }
  }

  publish();
  dropStopless();
  server.saved.subscribe(dropStopless);
  outbox.waiting.subscribe(publish);
  feedNotes(core, server, store);
  core.onPurge(async tx => {
    await table.save(tx, [], [...table.get().keys()]);
  });

  return {
    byStop,
    async save({id, stopId, text: typed}) {
      const text = tidyText(typed);
      if (text === '') {
        throw new Error('A note needs text');
      }
      await write(id, stopId, text);
    },
    remove: noteId => write(noteId, null, ''),
  };
}

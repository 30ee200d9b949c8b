import type {Note} from '../../domain/note';
import type {Route} from '../../domain/route';
import type {FailReason, Stop} from '../../domain/stop';
import type {Signal} from '../../lib/signal';
import type {Transaction} from '../database/database';

/** The server's rows with unsent actions laid over them. A row that did not change keeps its identity. */
export interface Day {
  /** False until the server has answered once for this database. */
  loaded: boolean;
  /** The server holds a route or stop that the app cannot read, so it is missing or out of date here. */
  incomplete: boolean;
  /** The date on the phone. */
  today: string;
  /** By date, then name. `stopIds` is in sequence order, and `status` follows the stops. */
  routes: Route[];
  stops: Record<string, Stop>;
  /** In sequence order. A route whose stops have not arrived has no entry. */
  stopsByRoute: Record<string, Stop[]>;
}

/** Something dispatch did to a route that was already on the phone. */
export interface StopChange {
  kind: 'added' | 'moved' | 'edited' | 'reopened' | 'cancelled' | 'removed';
  stopId: string;
  routeId: string;
  recipientName: string;
}

/**
 * Each change resolves once it is saved on the phone, and rejects if it could not be.
 * One that is already made, as by a double tap, does nothing.
 */
export interface DayService {
  state: Signal<Day>;
  /** The latest change to each stop, kept until dismissed. */
  changes: Signal<StopChange[]>;
  dismissChanges(): Promise<void>;
  /** Resolves whether the server answered. */
  refresh(): Promise<boolean>;
  startRoute(routeId: string): Promise<void>;
  /** Also starts the stop's route. */
  advance(stopId: string, status: 'en_route' | 'arrived'): Promise<void>;
  /** For an arrived stop. `other` needs a note. */
  fail(stopId: string, reason: FailReason, note: string): Promise<void>;
  /**
   * Queues the status change behind the action `completionId`. `stop` is the copy that was signed:
   * if dispatch has changed it since, the status change is dropped and the driver told.
   */
  complete(
    tx: Transaction,
    stop: Stop,
    completionId: string,
    at: number,
  ): Promise<void>;
}

export interface NoteView extends Note {
  unsent: boolean;
}

export interface NoteService {
  /** By stop id, oldest first, without deleted ones. */
  byStop: Signal<Record<string, NoteView[]>>;
  /** Adds or edits. The form makes a new note's id with `newId`, so a double tap adds one note. */
  save(note: Pick<Note, 'id' | 'stopId' | 'text'>): Promise<void>;
  remove(noteId: string): Promise<void>;
}

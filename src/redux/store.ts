import {
  configureStore,
  createAction,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Signal, Unsubscribe} from '../lib/signal';
import type {Day, NoteView, StopChange} from '../services/day/types';
import type {MessageState} from '../services/messages/types';
import type {ProofState} from '../services/proof/types';
import type {SyncStatus} from '../services/sync/syncService';
import type {TrackingState} from '../services/tracking/types';
import type {
  Preferences,
  Profile,
  Workspace,
} from '../services/workspace/types';

/** A view of one driver's services. The database is the truth. */
export interface AppState {
  profile: Profile;
  preferences: Preferences;
  sync: SyncStatus;
  day: Day;
  changes: StopChange[];
  notes: Record<string, NoteView[]>;
  proof: ProofState;
  messages: MessageState;
  tracking: TrackingState;
}

type Sources = {[Key in keyof AppState]: Signal<AppState[Key]>};

const mirrored = createAction<AppState>('workspace/mirrored');

function sourcesOf(workspace: Workspace): Sources {
  return {
    profile: workspace.profile,
    preferences: workspace.preferences,
    sync: workspace.sync.status,
    day: workspace.day.state,
    changes: workspace.day.changes,
    notes: workspace.notes.byStop,
    proof: workspace.proof.state,
    messages: workspace.messages.state,
    tracking: workspace.tracking.state,
  };
}

function read(sources: Sources): AppState {
  return Object.fromEntries(
    Object.entries(sources).map(([key, signal]) => [key, signal.get()]),
  ) as unknown as AppState;
}

/** Each workspace gets its own store, so a driver's state goes with their session. */
export function createStore(workspace: Workspace): Store<AppState> {
  const initial = read(sourcesOf(workspace));
  return configureStore({
    reducer: (state: AppState = initial, action: UnknownAction): AppState =>
      mirrored.match(action) ? action.payload : state,
    // The default checks and the developer tools both copy patient data out of the app.
    middleware: defaults =>
      defaults({immutableCheck: false, serializableCheck: false}),
    devTools: false,
  });
}

/** Keeps the store in step with the services. Parts that did not change keep their identity. */
export function mirror(
  workspace: Workspace,
  store: Store<AppState>,
): Unsubscribe {
  const sources = sourcesOf(workspace);
  const update = (): void => {
    store.dispatch(mirrored(read(sources)));
  };
  const subscriptions = Object.values(sources).map(signal =>
    signal.subscribe(update),
  );
  update();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

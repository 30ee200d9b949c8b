import {stopProgressSchema, type Stop} from '../../domain/stop';
import {tidyText} from '../../domain/tidy';
import type {Transaction} from '../database/database';
import type {Core} from '../workspace/types';
import {followToday} from './calendar';
import {feedDay} from './dayFeed';
import {createDayView} from './dayView';
import {createNoteService} from './noteService';
import {fitOfStep, type StopStep} from './progress';
import {defineProgressActions} from './progressActions';
import {loadServerDay} from './serverDay';
import type {DayService, NoteService} from './types';

export async function createDayServices(
  core: Core,
): Promise<{day: DayService; notes: NoteService}> {
  const {database} = core;
  const {clock} = core.ports;
  const today = followToday(core);
  const server = await loadServerDay(database, today);
  const actions = defineProgressActions(core, server);
  const state = createDayView(server, actions, today);
  const refresh = await feedDay(core, server, state, today);

  async function start(tx: Transaction, routeId: string): Promise<void> {
    const route = state.get().routes.find(({id}) => id === routeId);
    if (route?.status === 'assigned') {
      await actions.starts.add(tx, {
        routeId,
        epoch: route.epoch,
        startedAt: clock.now(),
      });
    }
  }

  const stepOf = (
    {id, epoch}: Stop,
    progress: StopStep['progress'],
  ): StopStep => ({stopId: id, epoch, progress});

  // Each change reads the state inside its transaction, so the second of two taps sees the first.
  const day: DayService = {
    state,
    refresh,
    changes: server.changes,
    dismissChanges: () =>
      database.transaction(tx => server.changes.save(tx, [])),
    startRoute: routeId => database.transaction(tx => start(tx, routeId)),
    advance: (stopId, status) =>
      database.transaction(async tx => {
        const stop = state.get().stops[stopId];
        const step =
          stop &&
          stepOf(
            stop,
            status === 'arrived' ? {status, arrivedAt: clock.now()} : {status},
          );
        if (step && fitOfStep(stop, step) === 'applies') {
          await start(tx, stop.routeId);
          await actions.steps.add(tx, step);
        }
      }),
    fail: (stopId, failReason, note) =>
      database.transaction(async tx => {
        const stop = state.get().stops[stopId];
        const failNote = stopProgressSchema.shape.failNote.parse(
          tidyText(note) || null,
        );
        if (failReason === 'other' && failNote === null) {
          throw new Error('The reason "other" needs a note');
        }
        if (stop?.status === 'arrived') {
          await actions.steps.add(
            tx,
            stepOf(stop, {
              status: 'failed',
              completedAt: clock.now(),
              failReason,
              failNote,
            }),
          );
        }
      }),
    complete: (tx, stop, completionId, completedAt) =>
      actions.steps.add(
        tx,
        stepOf(stop, {status: 'completed', completedAt, completionId}),
      ),
  };
  return {day, notes: await createNoteService(core, server)};
}

import {setImmediate as nextTurn} from 'node:timers/promises';
import fc from 'fast-check';
import {DISPATCH_THREAD} from '../../../src/domain/message';
import type {Workspace} from '../../../src/services/workspace/types';
import {nameIn} from '../model/texts';
import {choice, inApp, pick} from './command';

export const note = inApp(
  'note',
  {
    does: fc.constantFrom('add', 'edit', 'edit', 'edit', 'delete'),
    which: choice,
    /** The network goes on while the driver types, and may take the stop away. */
    slowly: fc.boolean(),
  },
  async ({does, which, slowly}, {day, notes}, {handset, model, world}) => {
    const shown = Object.values(notes.byStop.get())
      .flat()
      .sort((a, b) => a.id.localeCompare(b.id));
    const old = does === 'add' ? undefined : pick(shown, which);
    const stopIds = day.state.get().routes.flatMap(route => route.stopIds);
    const stopId = old?.stopId ?? pick(stopIds, which);
    if (slowly) {
      await world.flow();
    }
    if (stopId && handset.isOpen()) {
      const id = old?.id ?? model.notes.newName();
      const text = old && does === 'delete' ? '' : model.notes.nextText(id);
      const ending = await handset.attempt(() =>
        text ? notes.save({id, stopId, text}) : notes.remove(id),
      );
      model.notes.wrote(id, {
        seat: handset.seat(),
        text,
        over: old?.text,
        ending,
      });
    }
  },
);

/** Opens the thread, and resolves what it shows, newest first. */
export async function readThread({messages}: Workspace, threadId: string) {
  messages.open(threadId);
  await nextTurn();
  return messages.state.get().conversation?.messages ?? [];
}

export const message = inApp(
  'message',
  {
    edits: fc.boolean(),
    onRoute: fc.constantFrom(false, false, true),
    which: choice,
  },
  async ({edits, onRoute, which}, workspace, {handset, model}) => {
    const {day, messages} = workspace;
    const threadId =
      (onRoute && pick(day.state.get().routes, which)?.id) || DISPATCH_THREAD;
    const own = (await readThread(workspace, threadId)).filter(
      ({delivery}) => delivery !== null,
    );
    if (!handset.isOpen()) {
      return;
    }
    const old = edits ? pick(own, which) : undefined;
    const name = old ? nameIn(old.text) : model.messages.newName();
    const text = model.messages.nextText(name);
    const wording = {text, translation: null};
    const ending = await handset.attempt(async () => {
      await messages.markRead();
      await (old
        ? messages.edit(old.id, wording)
        : messages.send(threadId, wording));
    });
    model.messages.wrote(name, {
      seat: handset.seat(),
      text,
      over: old?.text,
      ending,
    });
  },
);

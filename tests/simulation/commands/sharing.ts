import {setImmediate as nextTurn} from 'node:timers/promises';
import fc from 'fast-check';
import {inApp, onPhone} from './command';

export const flipSharing = inApp(
  'flip sharing',
  {},
  async (_args, {tracking}, {handset, model: {sharing}}) => {
    const seat = handset.seat();
    if (tracking.state.get().status === 'on') {
      sharing.pause(seat);
      if ((await handset.attempt(() => tracking.turnOff())) === 'saved') {
        sharing.end(seat);
      }
    } else {
      await sharing.begin(seat, () => handset.attempt(tracking.agree));
    }
  },
);

/** Fixes reach the app whether or not it wants them, as late ones from the system do. */
export const drive = onPhone(
  'drive',
  {fixes: fc.constantFrom(1, 3, 22)},
  async ({fixes}, {handset, model}) => {
    for (let sent = 0; sent < fixes; sent++) {
      handset.phone.device.ports.location.sendFix(
        model.sharing.nextFix(handset.seat()),
      );
      await nextTurn();
    }
  },
);

import {hashBytes} from '../../../src/domain/media';
import {mediaBytes, signStop} from '../../support/completeStop';
import {eventually} from '../../support/phone';
import {startWorkday} from '../../support/workday';
import {proofState} from './support';

describe.each(['reassigns', 'cancels'])(
  'when dispatch %s a stop that was signed offline',
  change => {
    test.each(['before', 'after'])(
      'proof submitted %s the phone hears of it arrives, flagged for review',
      async order => {
        const {
          office,
          driver,
          stops: [stop],
          phone,
        } = await startWorkday({stops: 2});
        const {proof, day, conflicts} = phone.workspace;
        const told = jest.fn();
        conflicts.subscribe(told);
        phone.setNetwork('offline');
        const draft = await signStop(phone, stop, {photos: [mediaBytes()]});

        if (change === 'cancels') {
          await office.cancelStop(stop);
        } else {
          await office.reassignStop(
            stop,
            await office.addRoute(await office.addDriver(), {stops: 1}),
          );
        }
        if (order === 'after') {
          phone.setNetwork('online');
          await phone.drained();
          await day.refresh();
          expect(proofState(phone).signedDrafts).toHaveLength(1);
        }
        await proof.submit(stop.id);
        phone.setNetwork('online');
        await phone.drained();

        expect(await office.held.completions(driver)).toMatchObject([
          {id: draft.id, epoch: stop.epoch},
        ]);
        expect(
          hashBytes(await office.held.bytes(driver, draft.photos[0])),
        ).toBe(draft.photos[0].sha256);
        expect(await office.held.stop(stop)).toMatchObject({
          status: change === 'cancels' ? 'cancelled' : 'pending',
        });
        expect(told).toHaveBeenCalled();
        await eventually(async () =>
          expect(await office.held.reviews()).toMatchObject([
            {completionId: draft.id, flags: ['stop_changed']},
          ]),
        );
      },
    );
  },
);

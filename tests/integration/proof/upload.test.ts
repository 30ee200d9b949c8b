import {hashBytes} from '../../../src/domain/media';
import {SECOND} from '../../../src/domain/time';
import {CodedError} from '../../../src/lib/codedError';
import {completeStop, mediaBytes} from '../../support/completeStop';
import {eventually, type Phone} from '../../support/phone';
import {never} from '../../support/phone/link';
import {startWorkday} from '../../support/workday';
import {chunkIn, proofState} from './support';

/** Five chunks. */
const PHOTO_BYTES = 400_000;

const chunksSent = (phone: Phone, from = 0) =>
  phone.requests.slice(from).flatMap(request => chunkIn(request) ?? []);

test('a photo that was queued when the app was killed arrives byte for byte', async () => {
  const {
    office,
    driver,
    stops: [stop],
    phone,
  } = await startWorkday({stops: 1});
  const [photo, signature] = [mediaBytes(PHOTO_BYTES), mediaBytes()];
  phone.setNetwork('offline');
  await completeStop(phone, stop, {photos: [photo], signature});
  expect(phone.device.ports.files.list()).toEqual([]);

  await phone.restart();
  expect(proofState(phone).progress[stop.id]).toMatchObject({
    state: 'waiting',
    files: 2,
    filesSent: 0,
  });
  phone.setNetwork('online');
  await phone.drained();

  const [proof] = await office.held.completions(driver);
  expect(hashBytes(await office.held.bytes(driver, proof.photos[0]))).toBe(
    hashBytes(photo),
  );
  expect(hashBytes(await office.held.bytes(driver, proof.signature))).toBe(
    hashBytes(signature),
  );
  expect(await office.held.stop(stop)).toMatchObject({
    status: 'completed',
    completionId: proof.id,
  });
  expect(proofState(phone).progress[stop.id]).toMatchObject({
    state: 'received',
    filesSent: 2,
  });
});

test('an upload cut off by a kill resumes with only the chunk that is missing', async () => {
  const {
    office,
    driver,
    stops: [stop],
    phone,
  } = await startWorkday({stops: 1});
  const mend = phone.intercept((request, send) =>
    chunkIn(request)?.endsWith('/2') ? never() : send(),
  );
  const {
    photos: [photo],
  } = await completeStop(phone, stop, {photos: [mediaBytes(PHOTO_BYTES)]});
  await eventually(() => expect(chunksSent(phone)).toHaveLength(6));
  await phone.quiet();
  expect(await office.held.completions(driver)).toEqual([]);

  const before = phone.requests.length;
  mend();
  await phone.restart();
  await phone.drained();

  expect(chunksSent(phone, before)).toEqual([
    expect.stringContaining(`${photo.id}/chunks/2`),
  ]);
  expect(hashBytes(await office.held.bytes(driver, photo))).toBe(photo.sha256);
  expect(await office.held.completions(driver)).toHaveLength(1);
});

test('chunks whose replies were lost are not sent again', async () => {
  const {
    office,
    driver,
    stops: [stop],
    phone,
  } = await startWorkday({stops: 1});
  phone.intercept(async (request, send) => {
    const reply = await send();
    return chunkIn(request)
      ? Promise.reject(new CodedError('unknown', 'Reset'))
      : reply;
  });
  await completeStop(phone, stop, {photos: [mediaBytes(PHOTO_BYTES)]});

  await eventually(async () => {
    await phone.workspace.sync.syncNow();
    expect(await office.held.completions(driver)).toHaveLength(1);
  });
  expect(chunksSent(phone)).toHaveLength(6);
});

test('proof whose upload keeps failing is shown as not sent, is kept, and goes on Retry', async () => {
  const {
    office,
    driver,
    stops: [stop],
    phone,
  } = await startWorkday({stops: 1});
  const mend = phone.intercept((request, send) =>
    chunkIn(request)
      ? Promise.reject(new CodedError('internal', 'Broken'))
      : send(),
  );
  await completeStop(phone, stop);
  await eventually(async () => {
    await phone.workspace.sync.syncNow();
    expect(proofState(phone).progress[stop.id].state).toBe('failed');
  });
  expect(await office.held.stop(stop)).toMatchObject({status: 'arrived'});

  mend();
  await phone.workspace.sync.syncNow();
  expect(proofState(phone).progress[stop.id].state).toBe('received');
  expect(await office.held.completions(driver)).toHaveLength(1);
});

test.each([64, 24])(
  'proof gets through a %i kbit/s link unaided, with no chunk sent twice',
  async kilobits => {
    const {
      office,
      driver,
      stops: [stop],
      phone,
    } = await startWorkday({stops: 1});
    const {clock} = phone;
    // The worst case: one queue, in which even a small request waits for every upload before it.
    let freeAt = 0;
    phone.intercept(async (request, send) => {
      const data = request.op === 'commit' && request.writes[0].fields.data;
      const bytes =
        1500 + (data instanceof Uint8Array ? (data.length * 4) / 3 : 0);
      freeAt = Math.max(freeAt, clock.now()) + (bytes * 8) / kilobits;
      await new Promise<void>(resolve =>
        clock.after(freeAt - clock.now(), resolve),
      );
      return send();
    });
    await completeStop(phone, stop, {
      photos: [mediaBytes(PHOTO_BYTES), mediaBytes(PHOTO_BYTES)],
    });

    for (
      let seconds = 0;
      seconds < 1200 && phone.workspace.sync.status.get().pending > 0;
      seconds++
    ) {
      await phone.quiet();
      await clock.advance(SECOND);
    }
    expect(await office.held.completions(driver)).toHaveLength(1);
    expect(chunksSent(phone)).toHaveLength(11);
  },
);

test('with 300 photos queued, only the three being sent are read into memory', async () => {
  const {stops, phone} = await startWorkday({stops: 30});
  phone.setNetwork('offline');
  for (const stop of stops) {
    await completeStop(phone, stop, {
      photos: Array(10).fill(mediaBytes(20_000)),
    });
  }
  let reads = 0;
  phone.disk.onStatement = (sql, moment) => {
    reads += Number(moment === 'after' && /^SELECT .* FROM media/.test(sql));
  };

  await phone.restart();
  expect(phone.workspace.sync.status.get().pendingByType.media).toBe(330);
  expect(JSON.stringify(proofState(phone)).length).toBeLessThan(20_000);
  expect(reads).toBe(0);

  phone.intercept((request, send) => (chunkIn(request) ? never() : send()));
  phone.setNetwork('online');
  await eventually(() => expect(chunksSent(phone)).toHaveLength(3));
  await phone.quiet();
  expect(reads).toBe(3);
});

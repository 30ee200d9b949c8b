import {HOUR, MINUTE, SECOND} from '../../../src/domain/time';
import {CodedError} from '../../../src/lib/codedError';
import {eventually, type Phone} from '../../support/phone';
import {startWorkday} from '../../support/workday';

const commits = (phone: Phone) =>
  phone.requests.filter(request => request.op === 'commit');
const status = (phone: Phone) => phone.workspace.sync.status.get();
const idle = (phone: Phone) =>
  eventually(() => expect(status(phone).sending).toBe(false));

/** The next commit reaches the server, and its reply is lost with the network. */
function loseNextReply(phone: Phone) {
  const restore = phone.intercept(async (request, send) => {
    const answer = await send();
    if (request.op !== 'commit') {
      return answer;
    }
    restore();
    phone.setNetwork('offline');
    throw new CodedError('unknown', 'Connection reset');
  });
  return () =>
    eventually(() =>
      expect(status(phone)).toMatchObject({online: false, sending: false}),
    );
}

test('a backlog made offline survives a kill and leaves in batches', async () => {
  const {office, route, stops, phone} = await startWorkday({stops: 40});
  phone.setNetwork('offline');
  for (const {id} of stops) {
    await phone.workspace.day.advance(id, 'en_route');
    await phone.workspace.day.advance(id, 'arrived');
    await phone.workspace.notes.save({
      id: `note-${id}`,
      stopId: id,
      text: 'Gate code 4412',
    });
  }
  await phone.restart();
  expect(status(phone)).toMatchObject({online: false, pending: 121});

  phone.setNetwork('online');
  await phone.drained();

  expect(commits(phone).length).toBeLessThan(stops.length);
  expect((await office.held.stops(route)).map(stop => stop.status)).toEqual(
    Array(40).fill('arrived'),
  );
  expect(await office.held.route(route)).toMatchObject({status: 'in_progress'});
});

test('actions keep their order when the clock is set back between them', async () => {
  const {office, driver, stops, phone} = await startWorkday();
  const note = {id: 'note', stopId: stops[0].id};
  phone.setNetwork('offline');
  await phone.workspace.day.advance(stops[0].id, 'en_route');
  await phone.workspace.notes.save({...note, text: 'First'});
  phone.clock.jump(-HOUR);
  await phone.restart();
  await phone.workspace.day.advance(stops[0].id, 'arrived');
  await phone.workspace.notes.save({...note, text: 'Second'});
  await phone.restart();

  phone.setNetwork('online');
  await phone.drained();

  expect(await office.held.stop(stops[0])).toMatchObject({status: 'arrived'});
  expect(await office.held.notes(driver)).toMatchObject([{text: 'Second'}]);
});

test('a write whose reply was lost ends as one record, with no conflict', async () => {
  const {office, driver, stops, phone} = await startWorkday();
  const conflicts = jest.fn();
  phone.workspace.conflicts.subscribe(conflicts);
  phone.setNetwork('offline');
  await phone.workspace.day.advance(stops[0].id, 'arrived');
  await phone.workspace.notes.save({
    id: 'note',
    stopId: stops[0].id,
    text: 'Dog in yard',
  });
  const lost = loseNextReply(phone);
  phone.setNetwork('online');
  await lost();
  expect(status(phone).pending).toBe(3);

  phone.setNetwork('online');
  await phone.drained();

  expect(await office.held.notes(driver)).toHaveLength(1);
  expect(await office.held.stop(stops[0])).toMatchObject({status: 'arrived'});
  expect(conflicts).not.toHaveBeenCalled();
});

test('a replay does not close again a stop that dispatch has reopened', async () => {
  const {office, stops, phone} = await startWorkday();
  const conflicts = jest.fn();
  phone.workspace.conflicts.subscribe(conflicts);
  await phone.workspace.day.advance(stops[0].id, 'arrived');
  await phone.drained();
  const lost = loseNextReply(phone);
  await phone.workspace.day.fail(stops[0].id, 'not_home', '');
  await lost();
  await office.reopenStop(stops[0]);

  phone.setNetwork('online');
  await phone.workspace.sync.syncNow();

  expect(status(phone).pending).toBe(0);
  expect(await office.held.stop(stops[0])).toMatchObject({status: 'pending'});
  expect(phone.workspace.day.state.get().stops[stops[0].id].status).toBe(
    'pending',
  );
  expect(conflicts).not.toHaveBeenCalled();
});

test('an action that is always refused backs off, fails after ten tries, and holds back only its own stop', async () => {
  const {office, route, stops, phone} = await startWorkday({stops: 6});
  const spoiled = `stops/${stops[2].id}`;
  const tries = () =>
    commits(phone).filter(({writes}) =>
      writes.some(({path}) => path === spoiled),
    ).length;
  const restore = phone.intercept((request, send) => {
    if (request.op === 'commit') {
      request.writes
        .filter(({path}) => path === spoiled)
        .forEach(write => (write.fields.address = 'Elsewhere'));
    }
    return send();
  });
  phone.setNetwork('offline');
  for (const {id} of stops) {
    await phone.workspace.day.advance(id, 'en_route');
    await phone.workspace.day.advance(id, 'arrived');
  }

  phone.setNetwork('online');
  await idle(phone);
  expect(status(phone)).toMatchObject({pending: 2, failed: []});
  expect((await office.held.stops(route)).map(stop => stop.status)).toEqual([
    'arrived',
    'arrived',
    'pending',
    'arrived',
    'arrived',
    'arrived',
  ]);

  for (const wait of [
    5 * SECOND,
    30 * SECOND,
    2 * MINUTE,
    ...Array(6).fill(10 * MINUTE),
  ]) {
    const before = tries();
    await phone.quiet();
    await phone.clock.advance(wait - 1);
    expect(tries()).toBe(before);
    await phone.clock.advance(1);
    await idle(phone);
    expect(tries()).toBe(before + 1);
  }
  expect(status(phone).failed).toEqual([
    {id: expect.any(String), type: 'stop_status', stopId: stops[2].id},
  ]);

  restore();
  await phone.restart();
  expect(phone.workspace.day.state.get().stops[stops[2].id].status).toBe(
    'arrived',
  );
  await phone.workspace.sync.retry(status(phone).failed[0].id);
  await phone.drained();
  expect(await office.held.stop(stops[2])).toMatchObject({status: 'arrived'});
});

test('on Wi-Fi that never answers, the app says it is offline, spends no attempts, and recovers unaided', async () => {
  const {office, stops, phone} = await startWorkday();
  await phone.quiet();
  phone.setNetwork('silent');
  await phone.workspace.day.advance(stops[0].id, 'arrived');

  await phone.clock.advance(15 * SECOND);
  expect(status(phone).online).toBe(false);
  await phone.clock.advance(3 * HOUR);
  expect(status(phone)).toMatchObject({online: false, pending: 2, failed: []});

  phone.setNetwork('online');
  for (let second = 0; second < 40 && !status(phone).online; second++) {
    await phone.clock.advance(SECOND);
    await phone.quiet();
  }
  await phone.drained();
  expect(await office.held.stop(stops[0])).toMatchObject({status: 'arrived'});
});

test('on a full disk a change is refused whole, and one already sent is settled later', async () => {
  const {office, stops, phone} = await startWorkday();
  phone.setNetwork('offline');
  await phone.workspace.day.advance(stops[0].id, 'en_route');
  phone.disk.full = true;

  await expect(
    phone.workspace.day.advance(stops[0].id, 'arrived'),
  ).rejects.toThrow('disk is full');
  expect(phone.workspace.day.state.get().stops[stops[0].id].status).toBe(
    'en_route',
  );
  phone.setNetwork('online');
  await idle(phone);
  expect(status(phone).pending).toBe(2);
  expect(commits(phone)).toHaveLength(1);

  phone.disk.full = false;
  await phone.workspace.sync.syncNow();
  expect(status(phone).pending).toBe(0);
  expect(await office.held.stop(stops[0])).toMatchObject({status: 'en_route'});
});

test('the time of the last sync is kept across an offline launch', async () => {
  const {phone} = await startWorkday();
  const syncedAt = phone.clock.now();
  await phone.quiet();
  phone.setNetwork('offline');
  await phone.clock.advance(2 * HOUR);
  await phone.restart();

  expect(status(phone)).toMatchObject({online: false, lastSyncedAt: syncedAt});
});

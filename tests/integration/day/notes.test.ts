import {LIMITS} from '../../../src/domain/limits';
import {DAY, MINUTE} from '../../../src/domain/time';
import {createPhone, eventually, type Phone} from '../../support/phone';
import {startWorkday} from '../../support/workday';

const notesOn = (phone: Phone) =>
  Object.values(phone.workspace.notes.byStop.get()).flat();

test('a note is added, edited and deleted offline', async () => {
  const {office, driver, stops, phone} = await startWorkday();
  const {notes} = phone.workspace;
  phone.setNetwork('offline');
  await notes.save({id: 'kept', stopId: stops[0].id, text: 'Side door'});
  await notes.save({id: 'kept', stopId: stops[0].id, text: ' Back door\n'});
  await notes.save({id: 'removed', stopId: stops[0].id, text: 'Wrong stop'});
  await notes.remove('removed');
  expect(notesOn(phone)).toMatchObject([{text: 'Back door', unsent: true}]);

  phone.setNetwork('online');
  await phone.drained();

  expect(notesOn(phone)).toMatchObject([{text: 'Back door', unsent: false}]);
  expect(await office.held.notes(driver)).toMatchObject([
    {text: 'Back door'},
    {text: '', deleted: true},
  ]);
});

test.each([' \n', 'x'.repeat(LIMITS.note + 1)])(
  'a blank or over-long note is refused at once',
  async text => {
    const {stops, phone} = await startWorkday();

    await expect(
      phone.workspace.notes.save({id: 'note', stopId: stops[0].id, text}),
    ).rejects.toThrow();

    expect(phone.workspace.sync.status.get().pending).toBe(0);
  },
);

test('of two phones’ edits the later wins, though it arrived first', async () => {
  const {office, driver, stops, phone} = await startWorkday();
  const note = {id: 'note', stopId: stops[0].id};
  await phone.workspace.notes.save({...note, text: 'Original'});
  await phone.drained();
  const other = await createPhone();
  await other.signIn(driver);
  await eventually(() =>
    expect(notesOn(other)).toMatchObject([{text: 'Original'}]),
  );
  phone.setNetwork('offline');
  await phone.workspace.notes.save({...note, text: 'Earlier edit'});
  other.clock.jump(MINUTE);
  await other.workspace.notes.save({...note, text: 'Later edit'});
  await other.drained();

  phone.setNetwork('online');
  await phone.drained();

  expect(await office.held.notes(driver)).toMatchObject([{text: 'Later edit'}]);
  expect(notesOn(phone)).toMatchObject([{text: 'Later edit', unsent: false}]);
});

test('a queued note arrives after its stop has gone to another driver', async () => {
  const {office, driver, stops, phone} = await startWorkday();
  phone.setNetwork('offline');
  await phone.workspace.notes.save({
    id: 'note',
    stopId: stops[0].id,
    text: 'Ramp is icy',
  });
  await office.reassignStop(
    stops[0],
    await office.addRoute(await office.addDriver()),
  );

  phone.setNetwork('online');
  await phone.drained();

  expect(await office.held.notes(driver)).toMatchObject([
    {text: 'Ramp is icy'},
  ]);
  await eventually(() => expect(notesOn(phone)).toEqual([]));
});

test('a note can be edited or deleted just after its stop has left the phone', async () => {
  const {office, driver, stops, phone} = await startWorkday();
  const {notes, sync} = phone.workspace;
  const stopId = stops[0].id;
  await notes.save({id: 'edited', stopId, text: 'Ramp is icy'});
  await notes.save({id: 'removed', stopId, text: 'Wrong stop'});
  await phone.drained();
  await office.reassignStop(
    stops[0],
    await office.addRoute(await office.addDriver()),
  );
  await sync.syncNow();
  await eventually(() => expect(notesOn(phone)).toEqual([]));

  phone.clock.jump(MINUTE);
  await notes.save({id: 'edited', stopId, text: 'Ramp is salted'});
  await notes.remove('removed');
  await sync.syncNow();

  expect(await office.held.notes(driver)).toMatchObject([
    {text: 'Ramp is salted'},
    {deleted: true},
  ]);
});

test('notes leave the phone with its last stop, even one that goes at an offline launch', async () => {
  const {office, stops, phone} = await startWorkday({stops: 1});
  const {notes, sync} = phone.workspace;
  await notes.save({id: 'note', stopId: stops[0].id, text: 'Ramp is icy'});
  await office.cancelStop(stops[0]);
  await sync.syncNow();

  phone.kill();
  phone.setNetwork('offline');
  phone.clock.jump(DAY);
  await phone.restart();

  expect(phone.workspace.day.state.get().stops).toEqual({});
  await eventually(() => expect(notesOn(phone)).toEqual([]));
});

import {paths} from '../../../src/domain/paths';
import {createPhone, eventually} from '../../support/phone';
import {startWorkday} from '../../support/workday';

test('a malformed stop hides no other, and the day is known to be incomplete', async () => {
  const {office, driver, stops} = await startWorkday({stops: 2});
  await office.desk.db.doc(paths.stop(stops[0].id)).update({lat: 'north'});
  const phone = await createPhone();

  await phone.signIn(driver);
  phone.setNetwork('offline');
  await phone.restart();

  expect(phone.workspace.day.state.get()).toMatchObject({
    loaded: true,
    incomplete: true,
    routes: [{stopIds: [stops[1].id]}],
  });
});

test('a route or stop that turns malformed stays as it was, while the others follow dispatch', async () => {
  const {office, route, stops, phone} = await startWorkday({stops: 2});
  const {day} = phone.workspace;
  const rewrite = async (name: string) => {
    const {db} = office.desk;
    await db.doc(paths.route(route.id)).update({name});
    await db.doc(paths.stop(stops[0].id)).update({recipientName: name});
    phone.setNetwork('online');
    await day.refresh();
  };
  phone.setNetwork('offline');
  await office.cancelStop(stops[1]);

  await rewrite('');
  expect(day.state.get()).toMatchObject({
    incomplete: true,
    routes: [{name: route.name}],
    stopsByRoute: {[route.id]: [stops[0], {status: 'cancelled'}]},
  });

  await rewrite('Mended');
  await eventually(() => expect(day.state.get().incomplete).toBe(false));
});

test('a malformed note hides no other', async () => {
  const {office, driver, stops, phone} = await startWorkday();
  const stopId = stops[0].id;
  await phone.workspace.notes.save({id: 'sound', stopId, text: 'Side door'});
  await phone.drained();
  await office.desk.db.doc(paths.own(driver.id, 'notes', 'odd')).set({stopId});

  const {notes} = await (await createPhone()).signIn(driver);

  await eventually(() =>
    expect(notes.byStop.get()[stopId]).toMatchObject([{text: 'Side door'}]),
  );
});

test('a malformed driver document is not taken for a lost network', async () => {
  const {office, driver, phone} = await startWorkday();
  const {sync, profile} = phone.workspace;
  await office.desk.db.doc(paths.driver(driver.id)).update({displayName: ''});

  await sync.syncNow();

  expect(sync.status.get().online).toBe(true);
  expect(profile.get().driver.displayName).toBe(driver.displayName);
});

test('the listeners load the day when the first refresh fails', async () => {
  const {driver, route} = await startWorkday();
  const phone = await createPhone();
  phone.intercept((request, send) =>
    request.op === 'query' ? Promise.reject(new Error('Reset')) : send(),
  );

  const {day} = await phone.signIn(driver);

  await eventually(() =>
    expect(day.state.get()).toMatchObject({
      loaded: true,
      routes: [{stopIds: route.stopIds}],
    }),
  );
});

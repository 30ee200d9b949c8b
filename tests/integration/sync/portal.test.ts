import {emulatedServer} from '../../../dev/office/server';
import {createEmulatedBackend} from '../../../dev/standIns/backend';
import {createOffice} from '../../support/office';
import {eventually} from '../../support/phone';
import {overWire, PORTALS} from '../../support/phone/wire';
import {startWorkday} from '../../support/workday';

describe.each(Object.entries(PORTALS))('behind a %s portal', (_, portal) => {
  test('a saved step stays queued until the real server has it', async () => {
    const {office, stops, phone} = await startWorkday({stops: 1});
    const {day, sync} = phone.workspace;
    await phone.quiet();
    const leave = phone.intercept((_request, send) => overWire(portal, send));

    await day.advance(stops[0].id, 'arrived');
    await sync.syncNow();
    expect(sync.status.get()).toMatchObject({pending: 2, online: false});

    leave();
    await sync.syncNow();
    expect(await office.held.stop(stops[0])).toMatchObject({status: 'arrived'});
  });

  test('a launch keeps the driver signed in', async () => {
    const {phone} = await startWorkday({stops: 1});
    const wire = jest.fn(portal);
    phone.setNetwork('offline');

    await overWire(wire, phone.restart);
    await eventually(() => expect(wire).toHaveBeenCalled());
    wire.mockImplementation(forward => forward());
    phone.setNetwork('online');

    expect(await phone.workspace.day.refresh()).toBe(true);
  });

  test('renewing the token fails, and keeps the old one', async () => {
    const {id} = await (await createOffice()).addDriver();
    const {auth, close} = createEmulatedBackend();
    await auth.signIn(await emulatedServer().auth.createCustomToken(id));

    const behindPortal = await overWire(portal, () => auth.verify(id)).catch(
      error => error.code,
    );

    expect([behindPortal, await auth.verify(id)]).toEqual([
      'auth/network-request-failed',
      'valid',
    ]);
    await close();
  });
});

import {createEmulatedBackend} from '../../../dev/standIns/backend';
import {grantDispatch} from '../../../functions/operations';
import {paths} from '../../../src/domain/paths';
import {createOffice, unique, type Office} from '../../support/office';
import {createPhone} from '../../support/phone';
import {
  north,
  pass,
  sendPings,
  sharingOn,
  startSharing,
  storedPings,
} from './support';

const DENIED = {code: 'permission-denied'};

const addDispatcher = (office: Office) =>
  grantDispatch(office.desk, {email: `${unique('dispatch')}@example.com`});

/** One read of one document, through the client SDK and the rules. */
async function readPosition(
  office: Office,
  reader: {id: string},
  driver: {id: string},
) {
  const backend = createEmulatedBackend();
  await backend.auth.signIn(
    await office.desk.auth.createCustomToken(reader.id),
  );
  return backend
    .documentsFor(reader.id)
    .read(paths.position(driver.id))
    .finally(backend.close);
}

test("dispatch reads a driver's latest position with one read, until sharing ends", async () => {
  const {office, driver, phone} = await startSharing();
  const dispatcher = await addDispatcher(office);
  await sendPings(phone, 5);
  await pass(phone, 30);

  expect(await readPosition(office, dispatcher, driver)).toMatchObject({
    ping: north(400),
  });

  await phone.workspace.tracking.turnOff();
  await phone.drained();
  await expect(readPosition(office, dispatcher, driver)).rejects.toMatchObject(
    DENIED,
  );
});

test("neither a fellow driver nor another organization's dispatch can follow a driver", async () => {
  const {office, driver, phone} = await startSharing();
  await sendPings(phone, 1);

  for (const reader of [
    await office.addDriver(),
    await addDispatcher(await createOffice()),
  ]) {
    await expect(readPosition(office, reader, driver)).rejects.toMatchObject(
      DENIED,
    );
  }
});

describe('a driver with two phones', () => {
  async function shareOnSecondPhone(driver) {
    const second = await createPhone();
    await second.signIn(driver);
    expect(sharingOn(second)).toMatchObject({status: 'off', consented: false});
    await second.workspace.tracking.agree();
    await sendPings(second, 1, 50);
    return second;
  }

  test('is followed on the one that was turned on last, and the other says that it stopped', async () => {
    const {office, driver, phone: first, gps} = await startSharing();
    const second = await shareOnSecondPhone(driver);

    await sendPings(first, 2);
    await first.drained();
    await second.workspace.sync.syncNow();

    expect(sharingOn(first)).toMatchObject({
      status: 'off',
      interruption: 'other_phone',
    });
    expect(gps.mode.get()).toBeNull();
    expect(sharingOn(second).status).toBe('on');
    expect(await office.held.pings(driver)).toMatchObject([north(5000)]);
    expect(await office.held.position(driver)).toMatchObject(north(5000));
  });

  test('turns one off, and what the other took offline never arrives', async () => {
    const {office, driver, phone: first} = await startSharing();
    first.setNetwork('offline');
    const second = await shareOnSecondPhone(driver);
    await second.workspace.tracking.turnOff();
    await second.drained();
    await sendPings(first, 3);

    first.setNetwork('online');
    await pass(first, 30);

    expect(sharingOn(first)).toMatchObject({
      status: 'off',
      interruption: 'other_phone',
    });
    expect(await storedPings(first)).toEqual({pings: 0, batches: 0});
    expect(await office.held.pings(driver)).toMatchObject([north(5000)]);
    expect(await office.held.consent(driver)).toMatchObject({enabled: false});
  });
});

import {once} from 'node:events';
import {createServer} from 'node:net';
import {emulatorEnvironment, HOST} from '../../../dev/stack/addresses';
import {createScratchFolder, routeCsv, runAdmin} from '../../support/admin';
import {createOffice, unique} from '../../support/office';
import {createPhone} from '../../support/phone';

const scratch = createScratchFolder();
afterAll(scratch.remove);

test('an organization and its people are set up from the command line', async () => {
  const org = unique('org');
  const email = `${org}@example.com`;
  const admin = async (...args) => (await runAdmin(org, ...args)).stdout;

  await admin(
    'org',
    'create',
    '--name',
    'Hilltop Medical',
    '--time-zone',
    'America/Denver',
  );
  expect(
    JSON.parse(await admin('org', 'set', '--translation', 'on')),
  ).toMatchObject({name: 'Hilltop Medical', features: {translation: true}});
  await admin(
    'drivers',
    'add',
    email,
    '--name',
    'Inés Roca',
    '--locale',
    'es-MX',
  );
  await admin('drivers', 'disable', email);
  expect(await admin('drivers', 'list')).toBe(
    `disabled  es-MX  Inés Roca <${email}>\n1 driver\n`,
  );
  expect(await admin('drivers', 'enable', email)).toMatch(/^active/);
  expect(await admin('dispatch', 'grant', `desk-${email}`)).toContain(
    'has the dispatch role',
  );
});

test.each([
  ['Give a setting to change.', ['org', 'set']],
  ['It is not JSON in UTF-8.', ['org', 'set', '--checklist', 'README.md']],
  [
    'from: Use a date written as YYYY-MM-DD',
    ['proof', 'export', '--from', '3/1/27', '--out', scratch.newPath()],
  ],
])('a mistake is answered with "%s"', async (message, args) => {
  expect(await runAdmin('hilltop', ...args)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});

test('a server that does not answer is named', async () => {
  const hangsUp = createServer(socket => socket.end('\n')).listen(0, HOST);
  await once(hangsUp, 'listening');
  const address = jest.replaceProperty(
    emulatorEnvironment,
    'FIREBASE_AUTH_EMULATOR_HOST',
    `${HOST}:${hangsUp.address().port}`,
  );

  const result = await runAdmin('hilltop', 'drivers', 'list');
  address.restore();
  hangsUp.close();

  expect(result).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Could not reach the Firebase project'),
  });
});

test('a bad file saves nothing, a repeat changes nothing, and a changed file undoes no progress', async () => {
  const office = await createOffice();
  const driver = await office.addDriver();
  const importRows = (...rows) =>
    runAdmin(
      office.organization.id,
      'routes',
      'import',
      scratch.write(
        routeCsv(rows.map(row => ({driver_email: driver.email, ...row}))),
      ),
    );
  const second = {order_ref: '00418'};

  expect(
    await importRows(
      {},
      {...second, route: 'West side', driver_email: 'nobody@example.com'},
    ),
  ).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(
      'Row 3, column driver_email: This organization has no driver',
    ),
  });
  expect(await office.held.routes()).toEqual([]);

  expect((await importRows({}, second)).stdout).toContain('East side: 2 added');
  const [route] = await office.held.routes();
  const phone = await createPhone();
  await (await phone.signIn(driver)).day.advance(route.stopIds[1], 'arrived');
  await phone.drained();
  const before = await office.held.stops(route);
  expect((await importRows({}, second)).stdout).toContain('Nothing changed.');
  expect(await office.held.stops(route)).toEqual(before);

  expect(
    (await importRows({...second, instructions: 'Side door'})).stdout,
  ).toContain('00417 (delivery) is not in the file');
  expect(await office.held.stops(route)).toMatchObject([
    {orderRef: '00418', status: 'arrived', instructions: 'Side door'},
    {orderRef: '00417', status: 'pending'},
  ]);
});

test('checking a file prints its routes with times in UTC', async () => {
  const {stdout} = await runAdmin(
    'none',
    'routes',
    'check',
    scratch.write(routeCsv([{}])),
    '--time-zone',
    'America/Los_Angeles',
  );

  expect(JSON.parse(stdout)).toMatchObject([
    {stops: [{orderRef: '00417', windowStart: '2027-03-22T16:00:00.000Z'}]},
  ]);
});

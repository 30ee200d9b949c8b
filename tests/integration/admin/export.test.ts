import {hashBytes} from '../../../src/domain/media';
import {paths} from '../../../src/domain/paths';
import {createScratchFolder, readExport, runAdmin} from '../../support/admin';
import {completeStop} from '../../support/completeStop';
import {startWorkday} from '../../support/workday';
import {storeProof} from '../server/proofFixture';

const scratch = createScratchFolder();
afterAll(scratch.remove);

async function exportDay({office, phone}) {
  const out = scratch.newPath();
  const result = await runAdmin(
    office.organization.id,
    'proof',
    'export',
    '--from',
    phone.workspace.day.state.get().today,
    '--out',
    out,
  );
  return {
    ...result,
    proofs: readExport(out).sort((a, b) =>
      a.order_ref.localeCompare(b.order_ref),
    ),
  };
}

test('names in any script and long orders reach the PDF whole, and no cell of the index can run', async () => {
  const items = Array.from({length: 100}, (_, index) => ({
    name: `Part number ${index}`,
    quantity: 1,
  }));
  const workday = await startWorkday({
    stops: [
      {
        orderRef: '1',
        recipientName: 'Nguyễn Thị Hồng',
        address: '王小明 Court',
        taskType: 'pickup',
        items,
      },
      {
        orderRef: '2/../x',
        recipientName: '=HYPERLINK("x")',
        address: '+1 Elm St;=2+2',
      },
    ],
  });
  await completeStop(workday.phone, workday.stops[0], {
    form: {signer: {name: 'Łukasz Шевченко'}},
  });
  await completeStop(workday.phone, workday.stops[1], {
    form: {signer: {name: '@home'}},
  });
  await workday.phone.drained();

  const {code, proofs} = await exportDay(workday);

  expect(code).toBe(0);
  for (const fact of [
    'Pickup slip',
    'Nguyễn Thị Hồng',
    '王小明',
    'Łukasz Шевченко',
    'Condition: Good',
    ...items.map(({name}) => name),
  ]) {
    expect(proofs[0].text).toContain(fact);
  }
  expect(proofs[1]).toMatchObject({
    recipient: `'=HYPERLINK("x")`,
    address: "'+1 Elm St;'=2+2",
    signer: "'@home",
    text: expect.stringContaining('Patient =HYPERLINK("x")'),
  });
});

test('one changed byte of a stored photo is reported', async () => {
  const workday = await startWorkday({stops: [{photoRequired: true}]});
  const {office, driver, phone, stops} = workday;
  const {photos} = await completeStop(phone, stops[0]);
  await phone.drained();
  const chunk = office.desk.db.doc(
    `${paths.chunks(driver.id, photos[0].id)}/0`,
  );
  const data = (await chunk.get()).get('data');
  data[100] += 1;
  await chunk.update({data});

  const {code, stderr, proofs} = await exportDay(workday);

  expect(code).toBe(2);
  expect(stderr).toContain(`Damaged: ${proofs[0].file}`);
  expect(proofs).toMatchObject([
    {flags: 'media_damaged', text: expect.stringContaining('Media damaged')},
  ]);
});

test('a signature that matches its hash but cannot be drawn does not stop the export', async () => {
  const workday = await startWorkday({stops: 1});
  const {office, driver, stops} = workday;
  // A sound header for one pixel with transparency, then pixel data that does not inflate.
  const data = Buffer.from(
    '89504e470d0a1a0a' +
      '0000000d49484452000000010000000108060000001f15c489' +
      '0000000249444154ffff00000000' +
      '0000000049454e44ae426082',
    'hex',
  );
  await office.desk.db
    .doc(`${paths.chunks(driver.id, 'broken')}/0`)
    .set({data});
  const signature = {
    id: 'broken',
    bytes: data.length,
    sha256: hashBytes(Uint8Array.from(data)),
  };
  await storeProof(office, stops[0], {tamper: {signature}});

  expect((await exportDay(workday)).proofs).toMatchObject([
    {text: expect.stringContaining('Signature: not a readable picture')},
  ]);
});

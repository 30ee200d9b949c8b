import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {dateInZone} from '../../src/domain/time';
import {readExport, routeCsv, runAdmin} from '../support/admin';
import {expect, test} from '../support/browser';
import {
  choice,
  getSignature,
  openForm,
  receivedProof,
  submit,
} from '../support/browser/completeStop';
import {button} from '../support/browser/screens';
import {TIME_ZONE} from '../support/morning';

test('an imported route, delivered short and offline, comes out as a PDF with every fact', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const admin = (...args) => runAdmin(office.organization.id, ...args);
  const [file, out] = ['routes.csv', 'export'].map(name =>
    test.info().outputPath(name),
  );
  const stop = {
    date: dateInZone(Date.now(), TIME_ZONE),
    driver_email: driver.email,
  };
  writeFileSync(
    file,
    routeCsv([
      {
        ...stop,
        item: 'Oxygen concentrator',
        serial: 'OC5-20931',
        hcpcs: 'E1390',
      },
      {...stop, item: 'Nasal cannula', hcpcs: 'A4615', quantity: '4'},
    ]),
  );
  expect(await admin('routes', 'import', file)).toMatchObject({code: 0});

  await phone.signIn(driver);
  await expect(button(page, 'Open stop')).toBeVisible();
  await phone.change({network: 'offline'});
  await openForm(page);
  await button(page, 'Check all').click();
  await button(page, 'One fewer: Nasal cannula').click();
  await choice(page, 'Damaged').click();
  await button(page, 'Check serial: Oxygen concentrator').click();
  await phone.scan('OC5-77777');
  await button(page, 'Use this serial').click();
  await choice(page, 'Family').click();
  await page.getByLabel('Signer name').fill('José Muñoz');
  await page.getByLabel('Relationship').fill('son');
  await choice(page, 'Asleep').click();
  await getSignature(page);
  await phone.addPhotos(button(page, 'Camera'));
  await expect(button(page, 'Photo 1')).toBeVisible();
  await page.getByLabel('Note (optional)').fill('Left by the bed');
  await submit(page);
  await phone.change({network: 'online'});
  const {record, sha256, signature, photos} = await receivedProof(
    office,
    driver,
  );

  expect(
    await admin(
      'proof',
      'export',
      '--from',
      stop.date,
      '--to',
      record.localDate,
      '--out',
      out,
    ),
  ).toMatchObject({code: 0});

  const [proof] = readExport(out);
  for (const fact of [
    'Proof of delivery Lakeside Home Medical',
    'Patient Lucía Fernández',
    'Address 12 Elm St, Madison',
    `Date ${record.localDate}`,
    'Order 00417',
    'Driver Dana Reyes',
    'Oxygen concentrator E1390 OC5-77777 Mismatch. Ordered: OC5-20931 1 1',
    'Nasal cannula A4615 4 3 1 short: Damaged',
    record.statement,
    'Signed by José Muñoz',
    'Signed as Family (son)',
    'Why not the patient Asleep',
    TIME_ZONE,
    'Left by the bed',
    'Photo 1, from the camera',
    'Short:',
    'Serial mismatch:',
    sha256,
    signature.sha256,
    photos[0].sha256,
  ]) {
    expect(proof.text).toContain(fact);
  }
  expect(proof).toMatchObject({flags: 'short serial_mismatch', sha256});
  expect(
    execFileSync('pdfimages', ['-list', path.join(out, proof.file)])
      .toString()
      .match(/^ +\d+ +\d+ image /gm),
  ).toHaveLength(2);
});

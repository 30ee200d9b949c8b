import {hashCompletion} from '../../src/domain/completion';
import {dateInZone} from '../../src/domain/time';
import {expect, test} from '../support/browser';
import {
  choice,
  fillPlainly,
  getSignature,
  openForm,
  receivedProof,
  signaturePicture,
  submit,
} from '../support/browser/completeStop';
import {button} from '../support/browser/screens';
import {TIME_ZONE} from '../support/morning';

const OXYGEN = {
  name: 'Oxygen concentrator, 5 L',
  serial: 'OC5-20931',
  quantity: 1,
};
const OXIMETER = {name: 'Pulse oximeter', serial: 'PX-1104', quantity: 1};
const CANNULA = {name: 'Nasal cannula, 7 ft', quantity: 4};

test('a short fitting with a swapped serial, signed in Spanish by family, is recorded as the signer saw it', async ({
  page,
  phone,
  office,
  driver,
}) => {
  await office.addRoute(driver, {
    stops: [{taskType: 'fitting', items: [OXYGEN, OXIMETER, CANNULA]}, {}],
  });
  const checklist = office.organization.fittingChecklist;
  await phone.signIn(driver);
  await openForm(page);
  await phone.change({network: 'offline'});

  await button(page, 'Check all').click();
  await button(page, `One fewer: ${CANNULA.name}`).click();
  await choice(page, 'Damaged').click();

  await button(page, `Check serial: ${OXYGEN.name}`).click();
  await phone.checkScreen('serial-scan');
  await phone.scan('(01)00812345678901(21)OC5-77777');
  await expect(
    page.getByText('This serial is not the one on the order.'),
  ).toBeVisible();
  await phone.checkScreen('serial-mismatch');
  await button(page, 'Use this serial').click();
  await button(page, `Check serial: ${OXIMETER.name}`).click();
  await page.getByLabel('Serial number').fill(' px 1104');
  await button(page, 'Save serial').click();
  await expect(button(page, `Matched: ${OXIMETER.name}`)).toBeVisible();
  await phone.checkScreen('completion-items');

  await button(page, /^Instruct the patient/).click();
  await expect(
    page.getByRole('dialog').getByRole('checkbox', {checked: false}),
  ).toHaveCount(checklist.length);
  await page.getByRole('checkbox', {name: checklist[0].en}).click();
  await phone.checkScreen('instruction');
  await button(page, 'Done').click();

  await choice(page, 'Family').click();
  await page.getByLabel('Signer name').fill('Mara Ellison');
  await page.getByLabel('Relationship').fill('hija');
  await choice(page, 'Unable to write').click();
  await phone.checkScreen('completion-signer');
  await button(page, /^Get signature/).click();
  await choice(page, 'Español').click();
  await expect(
    page.getByRole('heading', {name: 'Firme, por favor'}),
  ).toBeVisible();
  await expect(page.getByText(checklist[0].es)).toBeVisible();
  await expect(page.getByText(checklist[1].es)).toBeHidden();
  const statement = await page.getByText(/^Recibí este equipo/).innerText();
  for (const part of [
    page.getByText(statement),
    page.getByTestId('signature-pad'),
  ]) {
    await expect(part).toBeInViewport({ratio: 0.99});
  }
  await phone.checkScreen('signing-spanish');
  await phone.sign();
  await button(page, 'Listo').click();

  await phone.addPhotos(button(page, 'Camera'));
  await expect(button(page, 'Photo 1')).toBeVisible();
  await phone.checkScreen('completion-signed');
  await submit(page);
  await phone.change({network: 'online'});

  const proof = await receivedProof(office, driver);
  expect(proof.sha256).toBe(hashCompletion(proof));
  expect(proof.record).toMatchObject({
    recipientName: 'Margaret Ellison',
    items: [
      {serial: 'OC5-20931', actualSerial: 'OC5-77777', serialCheck: 'mismatch'},
      {serial: 'PX-1104', serialCheck: 'matched'},
      {quantity: 4, actualQuantity: 3, shortReason: 'damaged'},
    ],
    instruction: checklist.map(({es}, index) => ({
      text: es,
      given: index === 0,
    })),
    signer: {
      name: 'Mara Ellison',
      role: 'family',
      relationship: 'hija',
      reason: 'Unable to write',
    },
    language: 'es',
    statement,
    timeZone: TIME_ZONE,
    localDate: dateInZone(proof.record.signedAt, TIME_ZONE),
  });
  await page
    .getByRole('button', {name: 'Margaret Ellison'})
    .filter({hasText: 'Completed'})
    .click();
  await button(page, 'View proof').click();
  await expect(page.getByText(statement)).toBeVisible();
  await phone.checkScreen('proof-received');
});

test('a pickup asks about unchecked items and their condition, and a later change clears the signature', async ({
  page,
  phone,
  office,
  driver,
}) => {
  await office.addRoute(driver, {
    stops: [
      {taskType: 'pickup', photoRequired: false, items: [OXYGEN, CANNULA]},
    ],
  });
  const oxygen = page.getByRole('group', {name: OXYGEN.name});
  const cannula = page.getByRole('group', {name: CANNULA.name});
  await phone.signIn(driver);
  await openForm(page);

  await button(page, /^Use /).click();
  await button(page, /^Get signature/).click();
  await expect(page.getByText('Was this collected?')).toHaveCount(2);
  await button(oxygen, 'Collected').click();
  await button(cannula, 'Not collected').click();
  await expect(oxygen.getByText('Choose the condition.')).toBeVisible();
  await choice(cannula, 'Other').click();
  await phone.checkScreen('completion-pickup');
  await page.getByLabel('What happened').fill('Thrown away');
  await choice(oxygen, 'Worn').click();
  await getSignature(page);

  await button(cannula, /^0\/4/).click();
  await page.getByRole('textbox', {name: 'Quantity'}).fill('9');
  await button(page, 'Save').click();
  await expect(
    page.getByText('Enter a whole number from 0 to 4.'),
  ).toBeVisible();
  await phone.checkScreen('quantity');
  await page.getByRole('textbox', {name: 'Quantity'}).fill('2');
  await button(page, 'Save').click();
  await expect(signaturePicture(page)).toBeHidden();
  await phone.checkScreen('completion-signature-cleared');
  await button(page, 'Undo').click();
  await submit(page);

  expect((await receivedProof(office, driver)).record.items).toMatchObject([
    {
      actualQuantity: 1,
      condition: 'worn',
      actualSerial: null,
      serialCheck: 'unchecked',
    },
    {
      actualQuantity: 0,
      condition: null,
      shortReason: 'other',
      shortNote: 'Thrown away',
    },
  ]);
});

test('delivering nothing leads to "Cannot complete"', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const {
    stops: [stop],
  } = await office.addRoute(driver, {stops: 1});
  await phone.signIn(driver);
  await openForm(page);

  await button(page, 'Submit').click();
  await button(page, 'Not delivered').click();
  await expect(button(page, 'Submit')).toBeHidden();
  await phone.checkScreen('completion-nothing');
  await button(page, 'Cannot complete').click();
  await choice(page.getByRole('dialog'), 'Refused').click();
  await page.getByRole('dialog').getByRole('button').last().click();

  await expect
    .poll(() => office.held.stop(stop))
    .toMatchObject({status: 'failed', failReason: 'refused'});
});

test('a signed form that was left unsubmitted is offered on Today, even after dispatch cancels its stop', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const {
    stops: [stop],
  } = await office.addRoute(driver, {stops: 2});
  await phone.signIn(driver);
  await openForm(page);
  await fillPlainly(page);
  await getSignature(page);
  await office.cancelStop(stop);

  await phone.restart();
  await expect(page.getByText('Signed, not submitted')).toBeVisible();
  await phone.checkScreen('today-unsubmitted');
  await button(page, 'Finish').click();
  await expect(
    page.getByText('This stop changed after it was signed.'),
  ).toBeVisible();
  await phone.checkScreen('completion-withdrawn');
  await button(page, 'Discard proof').click();
  await phone.checkScreen('discard-proof');
  await button(page, 'Keep it').click();
  await submit(page);

  expect(await receivedProof(office, driver)).toMatchObject({stopId: stop.id});
  expect(await office.held.stop(stop)).toMatchObject({status: 'cancelled'});
});

import {stackPorts} from '../../../dev/stack/addresses';
import {translateForDriver} from '../../../functions/translation/translate';
import {DAY, MINUTE} from '../../../src/domain/time';
import {createOffice, unique} from '../../support/office';
import {translationRequests} from '../../support/translation';
import {endpointAt} from './standInEndpoint';

const standIn = endpointAt(stackPorts.translation);
const MIDNIGHT = Date.UTC(2040, 0, 1);

async function setUp(translation = true) {
  const office = await createOffice({features: {translation}});
  const driver = await office.addDriver();
  const text = unique('gate');
  const token = {role: 'driver', orgId: driver.orgId};
  const call = (request = {}, {at = MIDNIGHT, endpoint = standIn} = {}) =>
    translateForDriver({...office.desk, now: () => at}, endpoint, {
      auth: {uid: driver.id, token},
      data: {text, targetLang: 'es'},
      ...request,
    });
  const burst = async (calls: number, at: number) => {
    const outcomes = await Promise.allSettled(
      Array.from({length: calls}, () => call({}, {at})),
    );
    return outcomes.filter(({status}) => status === 'fulfilled').length;
  };
  return {office, driver, text, token, call, burst};
}

test('only an active driver may translate', async () => {
  const {office, driver, text, token, call} = await setUp();
  const denied = {code: 'permission-denied'};

  await expect(call({auth: undefined})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  for (const claims of [
    {},
    {...token, role: 'dispatch'},
    {...token, orgId: 'another'},
  ]) {
    await expect(
      call({auth: {uid: driver.id, token: claims}}),
    ).rejects.toMatchObject(denied);
  }
  await office.disableDriver(driver);
  await expect(call()).rejects.toMatchObject(denied);

  expect(await translationRequests(text)).toEqual([]);
});

test('nothing is passed on for an organization without translation', async () => {
  const {text, call} = await setUp(false);

  await expect(call()).rejects.toMatchObject({
    details: {reason: 'switched_off'},
  });
  expect(await translationRequests(text)).toEqual([]);
});

test('there is no default endpoint', async () => {
  const {call} = await setUp();

  await expect(
    call({}, {endpoint: {...standIn, url: ''}}),
  ).rejects.toMatchObject({details: {reason: 'switched_off'}});
});

test('anything but a message and a listed language is refused', async () => {
  const {text, call} = await setUp();

  for (const data of [
    null,
    {text},
    {text: ' \n', targetLang: 'es'},
    {text: text.padEnd(2001, 'a'), targetLang: 'es'},
    {text, targetLang: 'Spanish, then French'},
    {text, targetLang: 'es', recipientName: 'Harold Okafor'},
  ]) {
    await expect(call({data})).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  }
  expect(await translationRequests(text)).toEqual([]);
});

test('a driver gets 20 translations a minute, even in parallel, and uses up nobody else’s', async () => {
  const {office, text, token, call, burst} = await setUp();
  const colleague = await office.addDriver();

  expect(await burst(24, MIDNIGHT)).toBe(20);
  await expect(call()).rejects.toMatchObject({details: {reason: 'busy'}});
  expect(await translationRequests(text)).toHaveLength(20);

  expect(await call({auth: {uid: colleague.id, token}})).toEqual({
    translatedText: `[es] ${text}`,
  });
  expect(await burst(1, MIDNIGHT + MINUTE)).toBe(1);
});

test('a driver gets 300 translations a day', async () => {
  const {burst} = await setUp();

  let allowed = 0;
  for (let minute = 0; minute < 16; minute++) {
    allowed += await burst(20, MIDNIGHT + minute * MINUTE);
  }

  expect(allowed).toBe(300);
  expect(await burst(1, MIDNIGHT + DAY)).toBe(1);
});

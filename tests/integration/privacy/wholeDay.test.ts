import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {inspect} from 'node:util';
import {DISPATCH_THREAD} from '../../../src/domain/message';
import {completeStop, mediaBytes, signStop} from '../../support/completeStop';
import {createOffice} from '../../support/office';
import {createPhone, eventually, type Phone} from '../../support/phone';
import {decrypt} from '../../support/privacy/decrypt';
import {findLeaks} from '../../support/privacy/findLeaks';
import {assignPrivateDay, PLACE, WORDS} from '../../support/privacy/privateDay';
import {mailedCode, serverLog} from '../../support/stack';
import {spoilTranslation} from '../../support/translation';

afterEach(() => jest.restoreAllMocks());

function recordLog() {
  const spies = [
    ...(['debug', 'log', 'info', 'warn', 'error'] as const).map(level =>
      jest.spyOn(console, level),
    ),
    ...[process.stdout, process.stderr].map(stream =>
      jest.spyOn(stream, 'write'),
    ),
  ];
  const whole = {depth: null, maxArrayLength: null, maxStringLength: null};
  return () =>
    inspect(
      spies.map(spy => spy.mock.calls),
      whole,
    );
}

/** Read in one step, so that a database and its journal agree. */
const filesOn = ({folder}: Phone) =>
  Object.fromEntries(
    readdirSync(folder).map(file => [
      file,
      readFileSync(path.join(folder, file)),
    ]),
  );

test('after a whole day, no stored file or log line holds a name, address, phone number, message, place or image in the clear', async () => {
  const appLog = recordLog();
  const office = await createOffice();
  const driver = await office.addDriver({
    displayName: 'Dana Featherstonehaugh',
  });
  const route = await assignPrivateDay(office, driver);
  const [first, second] = route.stops;
  const [signature, photo, draftSignature, draftPhoto] = [
    9000, 600_000, 9000, 40_000,
  ].map(mediaBytes);
  const secrets = {
    ...WORDS,
    place: String(PLACE.lat),
    signature,
    photo,
    draftSignature,
    draftPhoto,
  };
  // The sign-in tokens name the driver, so only the keychain may.
  const identity = {driver: driver.displayName, email: driver.email};
  const phone = await createPhone();

  async function expectNoLeak() {
    const places = {
      ...filesOn(phone),
      appLog: appLog(),
      serverLog: await serverLog(),
    };
    expect(findLeaks({...secrets, ...identity}, places)).toEqual({});
    expect(findLeaks(secrets, Object.fromEntries(phone.keychain))).toEqual({});
    expect(phone.device.ports.files.list()).toEqual([]);
  }

  await phone.session.requestCode(driver.email);
  const code = await mailedCode(driver.email);
  await phone.session.submitCode(driver.email, code);
  const {day, notes, messages, tracking, typedText, sync} = phone.workspace;
  await sync.syncNow();
  await tracking.agree();
  await day.startRoute(route.id);
  await spoilTranslation(WORDS.halfTyped, 'server_error');
  expect(await messages.translate(WORDS.halfTyped, 'es')).toHaveProperty(
    'problem',
  );
  const {translatedText} = await messages.translate(WORDS.toDispatch, 'es');
  await eventually(() => expect(messages.state.get().unread).toBe(1));

  phone.setNetwork('offline');
  phone.device.ports.location.sendFix(PLACE);
  await notes.save({id: 'note', stopId: first.id, text: WORDS.note});
  await messages.send(DISPATCH_THREAD, {
    text: WORDS.toDispatch,
    translation: {text: translatedText, language: 'es'},
  });
  await completeStop(phone, first, {signature, photos: [photo]});
  await signStop(phone, second, {
    signature: draftSignature,
    photos: [draftPhoto],
  });
  await typedText.save('message', WORDS.halfTyped);
  await expectNoLeak();

  // With the key, the same search of the same files finds every one.
  const decrypted = await decrypt(
    filesOn(phone),
    Object.fromEntries(phone.keychain),
  );
  expect(
    Object.keys(findLeaks({...secrets, ...identity}, {decrypted})),
  ).toEqual(Object.keys({...secrets, ...identity}));

  // Failures are the likeliest to be logged: a flagged proof, and a refused second copy of every write.
  phone.intercept((request, send) =>
    request.op === 'commit'
      ? send().finally(() => send().catch(() => {}))
      : send(),
  );
  await office.cancelStop(first);
  await phone.restart();
  phone.setNetwork('online');
  await phone.drained();
  await eventually(async () =>
    expect(await office.held.reviews()).toHaveLength(1),
  );
  expect(await office.held.pings(driver)).toMatchObject([PLACE]);
  await expectNoLeak();

  const logs = appLog() + (await serverLog());
  expect(logs).toMatch(/Finished "\S*translateMessage"/);
  expect(logs).not.toMatch(new RegExp(`(?<![\\w.])${code}(?!\\w)`));
});

test('the search sees through the ways that text and images are commonly written', () => {
  const photo = Buffer.from(mediaBytes());
  const line = JSON.stringify({to: WORDS.patient});
  const withName = {
    plain: line,
    escaped: line.replace('ñ', '\\u00f1'),
    address: `https://example.com/?${new URLSearchParams({line})}`,
    wide: Buffer.from(line, 'utf16le'),
    token: Buffer.from(line).toString('base64url'),
  };
  const withPhoto = {
    part: photo.subarray(900, 1200),
    dataUri: `data:image/jpeg;base64,${photo.toString('base64')}`,
    hex: photo.toString('hex'),
    json: JSON.stringify(photo),
  };

  expect(
    findLeaks(
      {name: WORDS.patient, photo},
      {...withName, ...withPhoto, noise: mediaBytes()},
    ),
  ).toEqual({
    name: Object.keys(withName),
    photo: Object.keys(withPhoto),
  });
});

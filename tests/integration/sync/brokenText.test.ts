import {hashCompletion} from '../../../src/domain/completion';
import {DISPATCH_THREAD} from '../../../src/domain/message';
import {completeStop} from '../../support/completeStop';
import {startWorkday} from '../../support/workday';

/** A paste that was cut through an emoji at each end. */
const TYPED = '\ude42 Ruth 🙂 \ud83d';
const TIDY = 'Ruth 🙂';

test('half an emoji in a signer’s name or a completion’s note leaves the hash true', async () => {
  const {office, driver, stops, phone} = await startWorkday({stops: 1});

  await completeStop(phone, stops[0], {
    form: {signer: {name: TYPED}, note: TYPED},
  });
  await phone.drained();

  const [held] = await office.held.completions(driver);
  expect(held).toMatchObject({
    note: TIDY,
    record: {signer: {name: TIDY}},
    sha256: hashCompletion(held),
  });
});

test('half an emoji is dropped from notes and messages, and a whole one kept', async () => {
  const {office, driver, stops, phone} = await startWorkday({stops: 1});
  const {day, notes, messages} = phone.workspace;
  const [stop] = stops;

  await notes.save({id: 'note', stopId: stop.id, text: TYPED});
  await day.advance(stop.id, 'arrived');
  await day.fail(stop.id, 'other', TYPED);
  await messages.send(DISPATCH_THREAD, {
    text: TYPED,
    translation: {text: TYPED, language: 'es'},
  });
  await phone.drained();

  expect([
    await office.held.notes(driver),
    await office.held.stop(stop),
    await office.held.messages(driver),
  ]).toMatchObject([
    [{text: TIDY}],
    {failNote: TIDY},
    [{text: TIDY, originalText: TIDY}],
  ]);
});

test('half an emoji alone counts as blank', async () => {
  const {stops, phone} = await startWorkday({stops: 1});
  const {notes, messages} = phone.workspace;
  const text = '\ud83d';

  await expect(
    notes.save({id: 'note', stopId: stops[0].id, text}),
  ).rejects.toThrow('needs text');
  await expect(
    messages.send(DISPATCH_THREAD, {text, translation: null}),
  ).rejects.toThrow('Must not be empty');
});

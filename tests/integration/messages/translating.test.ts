import {SECOND} from '../../../src/domain/time';
import {unique} from '../../support/office';
import {eventually} from '../../support/phone';
import {never} from '../../support/phone/link';
import {serverLog} from '../../support/stack';
import {spoilTranslation, translationRequests} from '../../support/translation';
import {plain, startMessaging} from './messaging';

test('the endpoint receives the text and the language, nothing else, and nothing until asked', async () => {
  const {office, driver, phone, service, send, shown} = await startMessaging();
  const text = unique('Gate');
  await office.sendMessage(driver, text);
  await send(text);
  await phone.workspace.sync.syncNow();
  await service().edit(shown()[1].id, plain(`${text}!`));
  await phone.drained();
  expect(await translationRequests(text)).toEqual([]);

  expect(await service().translate(text, 'es')).toEqual({
    translatedText: `[es] ${text}`,
  });

  expect(phone.requests).toContainEqual({
    op: 'call',
    name: 'translateMessage',
    data: {text, targetLang: 'es'},
  });
  const requests = await translationRequests(text);
  expect(requests.map(({body}) => body)).toEqual([
    {
      model: 'stand-in',
      messages: [
        {role: 'system', content: expect.not.stringContaining(text)},
        {role: 'user', content: JSON.stringify({text, targetLang: 'es'})},
      ],
    },
  ]);
  expect(requests[0].headers.authorization).toBe(
    'Bearer local-translation-key',
  );
  for (const detail of [
    driver.id,
    driver.orgId,
    driver.email,
    driver.displayName,
    office.organization.name,
  ]) {
    expect(JSON.stringify(requests)).not.toContain(detail);
  }
});

test('each failure of the endpoint reaches the phone as its cause, and no text or key reaches the log', async () => {
  const {service} = await startMessaging();
  const text = unique('Okafor');
  const logged = (await serverLog()).length;

  await service().translate(text, 'es');
  for (const [fault, problem] of [
    ['rate_limited', 'busy'],
    ['server_error', 'failed'],
    ['not_json', 'failed'],
    ['empty', 'failed'],
    ['refused', 'failed'],
    ['cut_off', 'failed'],
    ['over_long', 'too_long'],
  ] as const) {
    await spoilTranslation(text, fault);
    expect(await service().translate(text, 'es')).toEqual({problem});
  }

  await eventually(async () =>
    expect((await serverLog()).slice(logged)).toContain('over_long'),
  );
  expect(await serverLog()).not.toMatch(
    new RegExp(`${text}|Llego en|local-translation-key`),
  );
});

test('a translation asked for offline is not sent later', async () => {
  const {phone, service} = await startMessaging();
  phone.setNetwork('offline');

  expect(await service().translate('Hello', 'es')).toEqual({
    problem: 'offline',
  });
  phone.setNetwork('online');
  await phone.workspace.sync.syncNow();

  expect(phone.requests).not.toContainEqual(
    expect.objectContaining({name: 'translateMessage'}),
  );
});

test('the phone gives up on a translation after 10 seconds', async () => {
  const {phone, service} = await startMessaging();
  phone.intercept((request, send) =>
    request.op === 'call' ? never() : send(),
  );
  const settled = jest.fn();

  service().translate('Hello', 'es').then(settled);
  await phone.clock.advance(10 * SECOND - 1);
  expect(settled).not.toHaveBeenCalled();
  await phone.clock.advance(1);

  expect(settled).toHaveBeenCalledWith({problem: 'failed'});
});

import {HOUR} from '../../../src/domain/time';
import {createPhone, eventually} from '../../support/phone';
import {never} from '../../support/phone/link';
import {plain, startMessaging} from './messaging';

test('a message is queued offline, outlasts a restart, and is then sent and read', async () => {
  const {office, driver, phone, send, shown, held, restart, open} =
    await startMessaging();
  phone.setNetwork('offline');

  await send('The gate is locked');
  await restart();
  await open();
  expect(shown()).toMatchObject([
    {text: 'The gate is locked', delivery: 'queued'},
  ]);

  phone.setNetwork('online');
  await phone.drained();
  expect(shown()).toMatchObject([{delivery: 'sent'}]);
  expect(await held()).toMatchObject([
    {
      text: 'The gate is locked',
      senderId: driver.id,
      senderRole: 'driver',
      editedAt: null,
    },
  ]);

  await office.markThreadRead(driver);
  await send('Now it is open');
  await eventually(() =>
    expect(shown()).toMatchObject([{delivery: 'read'}, {delivery: 'sent'}]),
  );
});

test('a message never leaves the screen on its way from the queue to the server’s copy', async () => {
  const {phone, wire, service, send, texts} = await startMessaging();
  const seen = new Set<string>();
  wire.muted = true;

  await send('On my way');
  service().state.subscribe(() => seen.add(texts().join()));
  await phone.drained();
  await phone.workspace.sync.syncNow();

  expect([...seen]).toEqual(['On my way']);
});

test('a message edited twice while queued arrives once, in its last wording', async () => {
  const {phone, service, send, shown, held} = await startMessaging();
  phone.setNetwork('offline');

  await send('Ten minutes');
  await service().edit(shown()[0].id, plain('Twenty minutes'));
  await service().edit(shown()[0].id, {
    text: 'An hour',
    translation: {text: 'Una hora', language: 'es'},
  });
  expect(shown()).toMatchObject([
    {text: 'Una hora', edited: true, delivery: 'queued'},
  ]);
  phone.setNetwork('online');
  await phone.drained();

  expect(await held()).toMatchObject([
    {text: 'Una hora', originalText: 'An hour', translationDisclosed: true},
  ]);
});

test('a message whose reply was lost, and was then edited, arrives once with the edit', async () => {
  const {phone, service, send, shown, held, restart, open} =
    await startMessaging();
  const restore = phone.intercept((request, pass) =>
    request.op === 'commit' ? pass().then(never) : pass(),
  );

  await send('Ten minutes');
  await eventually(async () => expect(await held()).toHaveLength(1));
  const [{id, receivedAt}] = await held();
  await service().edit(id, plain('Twenty minutes'));
  restore();
  await restart();
  await phone.drained();
  await open();

  expect(await held()).toMatchObject([
    {id, receivedAt, text: 'Twenty minutes'},
  ]);
  expect(shown()).toMatchObject([{text: 'Twenty minutes', delivery: 'sent'}]);
});

test('a late copy of a message or of an edit cannot undo a later edit', async () => {
  const {phone, service, send, shown, held} = await startMessaging();
  const copies: (() => Promise<unknown>)[] = [];
  phone.intercept((request, pass) => {
    copies.push(...(request.op === 'commit' ? [pass] : []));
    return pass();
  });

  await send('First');
  for (const text of ['Second', 'Third']) {
    await phone.drained();
    await service().edit(shown()[0].id, plain(text));
  }
  await phone.drained();

  await expect(copies[0]()).rejects.toMatchObject({code: 'permission-denied'});
  await expect(copies[1]()).rejects.toMatchObject({code: 'permission-denied'});
  expect(await held()).toMatchObject([{text: 'Third'}]);
});

test('a slow answer from before an edit does not bring the old wording back', async () => {
  const {phone, wire, service, send, shown, texts} = await startMessaging();
  await send('Ten minutes');
  await phone.drained();
  wire.muted = true;
  const delayed: (() => void)[] = [];
  phone.intercept(async (request, pass) => {
    const answer = await pass();
    if (
      request.op === 'query' &&
      request.query.collection.endsWith('/messages')
    ) {
      await new Promise<void>(release => delayed.push(release));
    }
    return answer;
  });

  phone.device.ports.push.emit({topic: 'messages'});
  await eventually(() => expect(delayed).toHaveLength(1));
  await service().edit(shown()[0].id, plain('Twenty minutes'));
  await phone.drained();
  const before = service().state.get();
  delayed[0]();
  await eventually(() => expect(service().state.get()).not.toBe(before));

  expect(texts()).toEqual(['Twenty minutes']);
});

test('messages and edits keep their order when the clock is set back', async () => {
  const {phone, service, send, shown, texts, held} = await startMessaging();
  phone.setNetwork('offline');

  for (const text of ['One', 'Two', 'Three']) {
    await send(text);
    phone.clock.jump(-HOUR);
  }
  phone.setNetwork('online');
  for (const text of ['Uno', 'Eins']) {
    await service().edit(shown()[0].id, plain(text));
    await phone.workspace.sync.syncNow();
    phone.clock.jump(-HOUR);
  }

  expect(texts()).toEqual(['Eins', 'Two', 'Three']);
  expect((await held()).map(({text}) => text)).toEqual(texts());
});

test('2,000 characters of emoji, Arabic or markup arrive unchanged in both directions', async () => {
  const {office, driver, phone, send, texts, held, restart, open} =
    await startMessaging();
  const longest = [
    '🚚',
    'البوابة مغلقة.',
    '<b a="1">&amp;\\u0041\'\u0000{{x}}</b>',
    'e\u0301👩‍⚕️',
  ].map(part => part.repeat(Math.floor(2000 / part.length)).padEnd(2000, '.'));

  for (const text of longest) {
    await expect(send(`${text}.`)).rejects.toThrow('at most 2000');
    await send(text);
    await phone.drained();
    await office.sendMessage(driver, text);
  }
  await phone.workspace.sync.syncNow();
  phone.setNetwork('offline');
  await restart();
  await open();

  expect(texts()).toEqual(longest.flatMap(text => [text, text]));
  expect((await held()).map(({text}) => text)).toEqual(texts());
});

test('an edit of dispatch’s message, or one that changes nothing, queues nothing', async () => {
  const {office, driver, phone, service, send, shown} = await startMessaging();
  const {messageId} = await office.sendMessage(driver, 'Call me');
  await send('Calling');
  await phone.workspace.sync.syncNow();
  phone.setNetwork('offline');

  await expect(service().edit(messageId, plain('Do not call'))).rejects.toThrow(
    'only their own',
  );
  await service().edit(shown()[1].id, plain('Calling '));

  expect(phone.workspace.sync.status.get().pendingByType).toEqual({});
});

test('a message that cannot be saved is refused, and not shown as queued', async () => {
  const {phone, send, shown} = await startMessaging();
  phone.disk.full = true;

  await expect(send('The gate is locked')).rejects.toThrow('disk is full');
  expect(shown()).toEqual([]);
});

test('a message that the server keeps refusing shows as failed, and holds up no other thread', async () => {
  const {phone, send, shown, held, open} = await startMessaging();
  await open('no-such-thread');

  await send('Lost', 'no-such-thread');
  await send('Found');
  await eventually(async () => {
    await phone.workspace.sync.syncNow();
    expect(shown()).toMatchObject([{text: 'Lost', delivery: 'failed'}]);
  });

  expect(phone.workspace.sync.status.get().failed).toMatchObject([
    {id: shown()[0].failedActionId},
  ]);
  expect(await held()).toMatchObject([{text: 'Found'}]);
});

test('of two phones’ edits the later wins, though it arrived first', async () => {
  const {driver, phone, service, send, shown, texts, held} =
    await startMessaging();
  await send('Original');
  await phone.drained();
  const [{id}] = shown();
  const other = await createPhone();
  await (await other.signIn(driver)).sync.syncNow();
  phone.setNetwork('offline');
  await service().edit(id, plain('Earlier edit'));
  other.clock.jump(HOUR);
  await other.workspace.messages.edit(id, plain('Later edit'));
  await other.drained();

  phone.setNetwork('online');
  await phone.drained();

  expect(await held()).toMatchObject([{text: 'Later edit'}]);
  await eventually(() => expect(texts()).toEqual(['Later edit']));
});

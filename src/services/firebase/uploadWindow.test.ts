import {createUploadWindow} from './uploadWindow';

const turn = () => new Promise(setImmediate);

/** Requests that stay under way until the test answers them, oldest first. */
function setUp() {
  let now = 0;
  const window = createUploadWindow({now: () => now});
  const underWay: {resolve(): void; reject(error: Error): void}[] = [];
  const request = jest.fn(
    () =>
      new Promise<void>((resolve, reject) => underWay.push({resolve, reject})),
  );
  return {
    underWay,
    request,
    send: (count: number) => window.sendAll(Array(count).fill(request)),
    /** Resolves how many are under way afterwards. */
    async answerAfter(ms: number) {
      await turn();
      now += ms;
      underWay.shift()?.resolve();
      await turn();
      return underWay.length;
    },
  };
}

test('a fast link carries four requests at once across files, and no more', async () => {
  const {send, answerAfter} = setUp();
  send(2);
  send(20);
  expect([
    await answerAfter(100),
    await answerAfter(100),
    await answerAfter(100),
  ]).toEqual([4, 4, 4]);
});

test('a slow link carries one at a time until it is fast again', async () => {
  const {send, answerAfter} = setUp();
  send(20);
  const widths = [];
  for (const ms of [9000, 9000, 9000, 9000, 100, 100]) {
    widths.push(await answerAfter(ms));
  }
  expect(widths).toEqual([2, 1, 1, 1, 2, 3]);
});

test('a failure ends its own file, and the next file goes on', async () => {
  const {send, underWay, request, answerAfter} = setUp();
  const outcomes = Promise.allSettled([send(10), send(1)]);
  await turn();
  underWay.shift()?.reject(new Error('reset'));
  while ((await answerAfter(100)) > 0) {}
  expect(await outcomes).toMatchObject([
    {reason: {message: 'reset'}},
    {status: 'fulfilled'},
  ]);
  expect(request).toHaveBeenCalledTimes(4);
});

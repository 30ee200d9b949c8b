import {coalesce} from './coalesce';

test('calls during a run share one later run, even if the first fails', async () => {
  const task = jest
    .fn()
    .mockRejectedValueOnce(new Error('first'))
    .mockResolvedValue('later');
  const run = coalesce(task);

  const results = await Promise.allSettled([run(), run(), run()]);

  expect(results.map(result => result.value ?? result.reason.message)).toEqual([
    'first',
    'later',
    'later',
  ]);
  expect(task).toHaveBeenCalledTimes(2);
});

import {unsentWork} from './unsentWork';

test('signed deliveries are listed first', () => {
  expect(
    unsentWork(
      {
        message: 2,
        message_edit: 1,
        stop_status: 4,
        route_start: 1,
        media: 3,
        completion: 1,
      },
      2,
    ),
  ).toEqual([
    {group: 'proofs', count: 1},
    {group: 'drafts', count: 2},
    {group: 'media', count: 3},
    {group: 'progress', count: 5},
    {group: 'messages', count: 3},
  ]);
});

test('pings and read markers are not a driver’s work', () => {
  expect(unsentWork({ping_batch: 9, read_marker: 1}, 0)).toEqual([]);
});

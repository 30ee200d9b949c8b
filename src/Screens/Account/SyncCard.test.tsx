import {screen, userEvent} from '@testing-library/react-native';
import {renderSignedIn} from '../../../tests/support/renderSignedIn';
import {SyncCard} from './SyncCard';

function showFailures(failed: object[]) {
  const retry = jest.fn(async () => {});
  const state = {
    sync: {online: true, pending: failed.length, failed, lastSyncedAt: null},
    day: {stops: {held: {recipientName: 'Harold Okafor'}}},
  };
  renderSignedIn(<SyncCard />, state, {sync: {retry}});
  return retry;
}

test('each failed action is named, even once its stop is gone, and retries alone', async () => {
  const retry = showFailures([
    {id: 'first', type: 'completion', stopId: 'takenAway'},
    {id: 'second', type: 'note', stopId: 'held'},
  ]);
  expect(screen.getByText('2 waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Signed proof')).toBeOnTheScreen();
  await userEvent.press(
    screen.getByRole('button', {name: 'Retry: Note for Harold Okafor'}),
  );
  expect(retry.mock.calls).toEqual([['second']]);
});

test('a long list of failures is cut short with a count', () => {
  showFailures(
    Array.from({length: 300}, (_, id) => ({id, type: 'media', stopId: null})),
  );
  expect(screen.getAllByText('Retry')).toHaveLength(10);
  expect(screen.getByText('290 more not sent')).toBeOnTheScreen();
});

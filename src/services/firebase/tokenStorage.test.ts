import {createManualClock} from '../../../tests/support/manualClock';
import {MINUTE} from '../../domain/time';
import {RECORD, TOKENS} from '../session/secretNames';
import {createTokenStorage} from './tokenStorage';

function readWhileUnreadable(unreadable: string[]) {
  const clock = createManualClock();
  const get = async name =>
    unreadable.includes(name) ? Promise.reject(new Error('Locked')) : 'stored';
  const answered = jest.fn();
  createTokenStorage({get}, clock)
    .getItem('firebase:authUser:key')
    .then(answered);
  return {clock, answered};
}

test('a keychain that stays busy is outwaited, and signs nobody out', async () => {
  const unreadable = [RECORD, TOKENS];
  const {clock, answered} = readWhileUnreadable(unreadable);
  await clock.advance(10 * MINUTE);
  expect(answered).not.toHaveBeenCalled();

  unreadable.length = 0;
  await clock.advance(MINUTE);
  expect(answered).toHaveBeenCalledWith('stored');
});

test('tokens that alone are unreadable count as none, so the driver can sign in again', async () => {
  const {clock, answered} = readWhileUnreadable([TOKENS]);
  await clock.advance(MINUTE);
  expect(answered).toHaveBeenCalledWith(null);
});

import {vibrator} from '../../tests/native/system/device';
import {haptics} from './haptics';

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['selection', 'selection'],
] as const)('%s plays %s, unless the phone is set not to', (feel, effect) => {
  haptics.play(feel);
  expect(vibrator.trigger).toHaveBeenLastCalledWith(
    effect,
    expect.objectContaining({ignoreAndroidSystemSettings: false}),
  );
});

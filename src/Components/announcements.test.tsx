import {AccessibilityInfo} from 'react-native';
import {renderSignedIn} from '../../tests/support/renderSignedIn';
import {showToast} from '../hooks';
import {Banner, FieldError} from '.';

test('a screen reader speaks errors and toasts, and leaves a standing notice to be found', () => {
  const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  renderSignedIn(
    <>
      <Banner text="Use the side ramp." />
      <Banner tone="danger" text="Not sent." />
      <FieldError message="Choose a reason." />
    </>,
    {},
  );
  showToast('Proof saved');
  expect(speak.mock.calls.flat()).toEqual([
    'Not sent.',
    'Choose a reason.',
    'Proof saved',
  ]);
});

import {renderSignedIn} from '../../../tests/support/renderSignedIn';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {createManualClock} from '../../../tests/support/manualClock';
import {Sheet} from '../../Components';
import {MINUTE, SECOND} from '../../domain/time';
import {en} from '../../i18n/en';
import {SharingHost} from './SharingHost';

function OpenSheet() {
  const [open, setOpen] = useState(true);
  return (
    <Sheet visible={open} title="Add note" onClose={() => setOpen(false)}>
      {null}
    </Sheet>
  );
}

test('the offer to turn sharing off waits until an open sheet has gone', async () => {
  const clock = createManualClock();
  const offer = () => screen.queryByText(en.sharing.dayDone.title);
  const tracking = {offerOff: true, warnings: []};
  const change = renderSignedIn(
    <>
      <OpenSheet />
      <SharingHost />
    </>,
    {tracking},
    {tracking: {setNotification() {}}},
    clock,
  );

  await act(() => clock.advance(MINUTE));
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  expect(offer()).toBeNull();

  await act(() => clock.advance(SECOND));
  expect(offer()).toBeVisible();

  act(() => change({tracking: {...tracking, offerOff: false}}));
  expect(offer()).toBeNull();
});

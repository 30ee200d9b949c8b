import {renderSignedIn} from '../support/renderSignedIn';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  DeviceEventEmitter,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import {KeyboardRoom, ScrollArea} from '../../src/Components';

const WINDOW = {x: 0, y: 0, width: 390, height: 800};

function announce(events: string[], height: number) {
  const endCoordinates = {height, screenY: WINDOW.height - height};
  return act(async () =>
    events.forEach(event => DeviceEventEmitter.emit(event, {endCoordinates})),
  );
}
const showKeyboard = (height: number) =>
  announce(['keyboardWillShow', 'keyboardDidShow'], height);
const hideKeyboard = () => announce(['keyboardWillHide', 'keyboardDidHide'], 0);

function layOut(id: string) {
  return act(async () =>
    fireEvent(screen.getByTestId(id), 'layout', {
      persist() {},
      nativeEvent: {layout: WINDOW},
    }),
  );
}

function roomLeftForKeyboard() {
  const {props, children} = screen.toJSON();
  return (
    StyleSheet.flatten(props.style).paddingBottom +
    (children?.[0].props.style.height ?? 0)
  );
}

beforeEach(async () => {
  if (Keyboard.isVisible()) {
    await hideKeyboard();
  }
});

test('room is made for a keyboard that was up already, and only once', async () => {
  await showKeyboard(300);
  renderSignedIn(<KeyboardRoom testID="room" />, {});
  await layOut('room');
  if (Platform.OS === 'ios') {
    // iOS announces it again for each field.
    await showKeyboard(300);
  }
  expect(roomLeftForKeyboard()).toBe(300);

  await showKeyboard(340);
  expect(roomLeftForKeyboard()).toBe(340);
  await hideKeyboard();
  expect(roomLeftForKeyboard()).toBe(0);
});

test('only the area that holds the field scrolls to it', async () => {
  const sheet = createRef<ScrollView>();
  const at = (top: number) => ({
    measureInWindow: report => report(0, top, 390, 50),
  });
  const field = at(850);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue(at(0));
  renderSignedIn(
    <ScrollArea>
      <ScrollArea ref={sheet} testID="sheet" clearance={0}>
        <TextInput aria-label="Note" />
      </ScrollArea>
    </ScrollArea>,
    {},
  );
  await layOut('sheet');

  fireEvent(screen.getByLabelText('Note'), 'focus', {
    target: field,
    stopPropagation() {},
  });
  await showKeyboard(300);

  const {calls, contexts} = jest.mocked(ScrollView.prototype.scrollTo).mock;
  expect(calls).toEqual([[{y: 100, animated: false}]]);
  expect(contexts[0]).toBe(sheet.current);
});

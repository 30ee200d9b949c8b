import {useLayoutEffect, useState, type ReactElement} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  View,
  type ViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Android does not announce a keyboard again when it stays up from one screen or sheet to the next. */
function useUnannouncedHeight(): number | undefined {
  const [height, setHeight] = useState(() =>
    Platform.OS === 'android' ? Keyboard.metrics()?.height : undefined,
  );
  useLayoutEffect(() => {
    const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map(
      event => Keyboard.addListener(event, () => setHeight(undefined)),
    );
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return height;
}

/** Fills the window above the keyboard, which covers the room that its content leaves for the home bar. */
export function KeyboardRoom({children, ...rest}: ViewProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const height = useUnannouncedHeight();
  return (
    // Android needs padding too: an edge-to-edge window is not resized.
    <KeyboardAvoidingView
      {...rest}
      behavior="padding"
      keyboardVerticalOffset={-bottom}>
      {children}
      {height ? <View style={{height}} /> : null}
    </KeyboardAvoidingView>
  );
}

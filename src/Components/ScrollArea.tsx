import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';
import {SPACE} from '../constant/tokens';

interface Props extends Omit<
  ScrollViewProps,
  'onFocus' | 'onLayout' | 'onScroll'
> {
  ref?: RefObject<ScrollView | null>;
  /** How much of what follows the field being typed in stays in view. */
  clearance?: number;
}

/** A scroll view for fields and buttons. When the keyboard shortens it, the field being typed in stays in view. */
export function ScrollArea({
  ref,
  clearance = SPACE.xxl,
  ...rest
}: Props): ReactElement {
  const own = useRef<ScrollView>(null);
  const scroll = ref ?? own;
  const offset = useRef(0);
  const lastFocused = useRef<HostInstance>(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    function reveal(): void {
      const field = TextInput.State.currentlyFocusedInput();
      if (field !== lastFocused.current) {
        return;
      }
      const view = scroll.current;
      view?.getNativeScrollRef()?.measureInWindow((_left, top) =>
        field?.measureInWindow((_x, y, _width, fieldHeight) => {
          const hidden = y + fieldHeight + clearance - (top + height);
          if (hidden > 0) {
            view.scrollTo({y: offset.current + hidden, animated: false});
          }
        }),
      );
    }
    // iOS makes room before the keyboard has shown, and Android after.
    if (Keyboard.isVisible()) {
      reveal();
    }
    const shown = Keyboard.addListener('keyboardDidShow', reveal);
    return () => shown.remove();
  }, [scroll, height, clearance]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      ref={scroll}
      onFocus={event => {
        // A field in a sheet is not the business of the screen beneath it.
        event.stopPropagation();
        lastFocused.current = event.target;
      }}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
    />
  );
}

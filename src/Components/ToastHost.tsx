import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastProps,
} from 'react-native-toast-message';
import {THEMES, TONES} from '../constant/palette';
import {RADIUS, SPACE} from '../constant/tokens';
import {PaletteContext} from '../context/contexts';
import {SECOND} from '../domain/time';
import {usePalette, useSignal} from '../hooks';
import {repeatToast, type ToastTone} from '../hooks/toast';
import {TONE_ICONS} from './Banner';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {toastFloor} from './toastFloor';

/** In the opposite theme's colours, so that it stands out from whatever is beneath it. */
function Pill({tone, text}: {tone: ToastTone; text?: string}): ReactElement {
  const opposite = usePalette().dark ? THEMES.light : THEMES.dark;
  return (
    <PaletteContext value={opposite}>
      <Row style={[styles.pill, {backgroundColor: opposite.colors.card}]}>
        <Icon name={TONE_ICONS[tone]} color={TONES[tone].ink} />
        <Text role="alert" variant="strong" style={styles.text}>
          {text}
        </Text>
      </Row>
    </PaletteContext>
  );
}

function pill(tone: ToastTone): ToastConfig[string] {
  // The library only moves a dismissed toast off screen, where a screen reader would still find it.
  return ({isVisible, text1}) => isVisible && <Pill tone={tone} text={text1} />;
}

const PILLS: Record<ToastTone, ToastConfig[string]> = {
  info: pill('info'),
  success: pill('success'),
  warning: pill('warning'),
  danger: pill('danger'),
};

/** At the top unless told otherwise, where a dimmed screen has nothing to read. */
function Toasts(props: ToastProps): ReactElement {
  const {top} = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Toast
      {...props}
      config={PILLS}
      topOffset={top + SPACE.sm}
      visibilityTime={5 * SECOND}
      animationConfig={still ? {type: 'timing', duration: 0} : undefined}
    />
  );
}

/** Draws what `showToast` shows, clear of a screen's banners above and of its main action below. */
export function ToastHost(): ReactElement {
  const floor = useSignal(toastFloor);
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.room, {bottom, maxHeight: floor}]}>
      <Toasts position="bottom" bottomOffset={SPACE.md} avoidKeyboard={false} />
    </View>
  );
}

/** For a modal. A toast that is still up when the modal closes moves to the screen beneath. */
export function ModalToastHost(): ReactElement {
  const [toast] = useState({up: false});
  useEffect(
    () => () => {
      if (toast.up) {
        repeatToast();
      }
    },
    [toast],
  );
  return (
    <Toasts
      onShow={() => (toast.up = true)}
      onHide={() => (toast.up = false)}
    />
  );
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    top: 0,
    width: '100%',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '92%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.sheet,
  },
  text: {flexShrink: 1},
});

import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastProps,
} from 'react-native-toast-message';
import {THEMES, TONES} from '../constant/palette';
import {RADIUS, SIZE, SPACE} from '../constant/tokens';
import {PaletteContext} from '../context/contexts';
import {SECOND} from '../domain/time';
import {usePalette} from '../hooks';
import {repeatToast, type ToastTone} from '../hooks/toast';
import {TONE_ICONS} from './Banner';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

/** In the opposite theme's colours, so that it stands out from any banner beneath it. */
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

/** Draws what `showToast` shows, just under the header. */
export function ToastHost(
  events: Pick<ToastProps, 'onShow' | 'onHide'>,
): ReactElement {
  const {top} = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Toast
      {...events}
      config={PILLS}
      topOffset={top + SIZE.target + SPACE.lg}
      visibilityTime={5 * SECOND}
      animationConfig={still ? {type: 'timing', duration: 0} : undefined}
    />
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
    <ToastHost
      onShow={() => (toast.up = true)}
      onHide={() => (toast.up = false)}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '92%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.sheet,
  },
  text: {flexShrink: 1},
});

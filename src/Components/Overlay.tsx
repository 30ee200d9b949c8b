import type {ReactElement, ReactNode} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {themedStyles} from '../hooks';
import {PrivacyCover} from './Cover';
import {KeyboardRoom} from './KeyboardRoom';
import {useCountedOverlay} from './overlayTurns';
import {TapGuard} from './TapGuard';
import {ModalToastHost} from './ToastHost';

interface Props {
  visible: boolean;
  label: string;
  /** Asked for by a tap outside, or by the system's back. */
  onClose(): void;
  children: ReactNode;
}

/** The base of every modal. A modal has its own window, so it needs its own toasts and privacy cover. */
export function Overlay({
  visible,
  label,
  onClose,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  const still = useReducedMotion();
  useCountedOverlay(visible);
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardRoom style={styles.content} onAccessibilityEscape={onClose}>
        {children}
      </KeyboardRoom>
      <TapGuard key={label} />
      <ModalToastHost />
      <PrivacyCover />
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  content: {flex: 1, pointerEvents: 'box-none'},
}));

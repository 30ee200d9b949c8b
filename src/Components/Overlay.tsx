import {useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {themedStyles} from '../hooks';
import {createSignal} from '../lib/signal';
import {PrivacyCover} from './Cover';
import {TapGuard} from './TapGuard';
import {ModalToastHost} from './ToastHost';

interface Props {
  visible: boolean;
  label: string;
  /** Asked for by a tap outside, or by the system's back. */
  onClose(): void;
  children: ReactNode;
}

export const overlaysClosed = createSignal(0);

function countClosing(): void {
  overlaysClosed.set(overlaysClosed.get() + 1);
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
  useLayoutEffect(() => (visible ? countClosing : undefined), [visible]);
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
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.content}
        onAccessibilityEscape={onClose}>
        {children}
      </KeyboardAvoidingView>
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

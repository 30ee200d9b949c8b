import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import type {Tone} from '../constant/palette';

export type ToastTone = Exclude<Tone, 'neutral'>;

export function showToast(text: string, tone: ToastTone = 'info'): void {
  Toast.show({type: tone, text1: text});
  AccessibilityInfo.announceForAccessibility(text);
}

import {AccessibilityInfo} from 'react-native';
import Toast, {type ToastShowParams} from 'react-native-toast-message';
import type {Tone} from '../constant/palette';

export type ToastTone = Exclude<Tone, 'neutral'>;

let latest: ToastShowParams = {};

export function repeatToast(): void {
  Toast.show(latest);
}

export function showToast(text: string, tone: ToastTone = 'info'): void {
  latest = {type: tone, text1: text};
  repeatToast();
  AccessibilityInfo.announceForAccessibility(text);
}

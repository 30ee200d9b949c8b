import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../services/ports/device';

const EFFECTS = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  selection: 'selection',
} as const;

export const haptics: Haptics = {play: feel => trigger(EFFECTS[feel])};

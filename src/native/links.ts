import {Linking, Platform} from 'react-native';
import type {Links} from '../services/ports/device';

const EXTENSION_MARK = /(?:ext[a-zó]*\.?|x|#)[\s:=]*(?=\d)/i;

/** Digits alone, so that stored text can never become a carrier code. A comma pauses before the extension. */
function dialString(phone: string): string {
  const [number = '', extension] = phone.split(EXTENSION_MARK);
  const digits = number.replace(/[^\d+]/g, '');
  return extension ? `${digits},${extension.replace(/\D/g, '')}` : digits;
}

export const links: Links = {
  async navigateTo({address, lat, lng}) {
    const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    // Parentheses delimit the label.
    const label = encodeURIComponent(address.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'android'
        ? `geo:${point}?q=${point}(${label})`
        : `https://maps.apple.com/?daddr=${point}&dirflg=d`,
    );
  },
  async call(phone) {
    await Linking.openURL(`tel:${dialString(phone)}`);
  },
};

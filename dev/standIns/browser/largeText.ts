import {Dimensions} from 'react-native';
import {LARGEST_SCALE} from '../../../src/constant/tokens';

/** Sets the system's text size, which react-native-web always reports as 1. `standIns.css` enlarges the text. */
export function scaleText(fontScale: number): void {
  const report = (): object =>
    Object.assign(Dimensions.get('window'), {fontScale});
  report();
  Dimensions.addEventListener('change', report);
  document.body.style.setProperty('--text-scale', String(fontScale));
  document.body.style.setProperty('--largest-scale', String(LARGEST_SCALE));
}

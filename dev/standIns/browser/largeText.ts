import {Dimensions} from 'react-native';

/** Sets the system's text size, which react-native-web always reports as 1. `standIns.css` enlarges the text. */
export function scaleText(fontScale: number): void {
  const report = (): object =>
    Object.assign(Dimensions.get('window'), {fontScale});
  report();
  Dimensions.addEventListener('change', report);
  document.body.style.setProperty('--text-scale', String(fontScale));
}

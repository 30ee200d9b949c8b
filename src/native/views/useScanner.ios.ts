import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {BarcodeCameraProps} from '../../context/dependencies';

/** A constant, because a new array would rebuild the output. */
const TYPES: ScannedObjectType[] = [
  'aztec',
  'codabar',
  'code-39',
  'code-93',
  'code-128',
  'data-matrix',
  'ean-8',
  'ean-13',
  'interleaved-2-of-5',
  'itf-14',
  'pdf-417',
  'qr',
  'upc-e',
];

/** The system's own reader: linking ML Kit would rule out the simulator on Apple silicon. */
export function useScanner({onScan}: BarcodeCameraProps): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      objects
        .filter(isScannedCode)
        .forEach(({value}) => value && onScan(value)),
  });
}

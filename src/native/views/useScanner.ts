import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {BarcodeCameraProps} from '../../context/dependencies';

/** A constant, because a new array would rebuild the output. */
const FORMATS: TargetBarcodeFormat[] = ['all-formats'];

/** Android's reader, ML Kit. */
export function useScanner({
  onScan,
  onError,
}: BarcodeCameraProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes.forEach(({rawValue}) => rawValue && onScan(rawValue)),
    onError,
  });
}

import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import {BarcodeCamera} from './BarcodeCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useObjectOutput: options => options,
  isScannedCode: object => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

test('reports each code that was read, and a camera that fails', () => {
  const [onScan, onError] = [jest.fn(), jest.fn()];
  render(<BarcodeCamera accessibilityLabel="Camera" {...{onScan, onError}} />);
  const [camera] = jest.mocked(Camera).mock.lastCall;
  const [scanner] = camera.outputs;

  if (Platform.OS === 'ios') {
    scanner.onObjectsScanned([
      {faceID: 1},
      {value: undefined},
      {value: 'SN-1'},
    ]);
  } else {
    scanner.onBarcodeScanned([{rawValue: undefined}, {rawValue: 'SN-1'}]);
  }
  camera.onError(new Error('in use'));

  expect(camera).toMatchObject({device: 'back', isActive: true});
  expect(onScan.mock.calls).toEqual([['SN-1']]);
  expect(onError).toHaveBeenCalledTimes(1);
});

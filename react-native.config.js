module.exports = {
  dependencies: {
    // iOS reads barcodes itself: see src/native/views/useScanner.ios.ts.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};

import 'react-native-gesture-handler/jestSetup';
import {version} from 'react-native-nitro-modules/package.json';
import {provide} from './modules';

provide('RNCWebViewModule', {});
provide('RNMapsAirModule', {});
provide('RNCSafeAreaContext', {
  getConstants: () => ({
    initialWindowMetrics: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 47, right: 0, bottom: 34, left: 0},
    },
  }),
});

const noCameras = {cameraDevices: [], addOnCameraDevicesChangedListener() {}};

Object.assign(globalThis, {
  NitroModulesProxy: {
    version,
    box: (object: object) => ({unbox: () => object}),
    createHybridObject: () => ({createDeviceFactory: async () => noCameras}),
  },
});

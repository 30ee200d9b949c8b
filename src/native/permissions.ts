import {Platform} from 'react-native';
import {
  PERMISSIONS,
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
  type Permission as SystemPermission,
} from 'react-native-permissions';
import type {Permission, Permissions} from '../services/ports/device';

const ANDROID_10 = 29;

/** Any one of those returned is enough. */
function systemPermissions(permission: Permission): SystemPermission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      camera: [IOS.CAMERA],
      location: [IOS.LOCATION_WHEN_IN_USE],
      backgroundLocation: [IOS.LOCATION_ALWAYS],
    }[permission];
  }
  // Android ignores a request for fine location that comes without coarse.
  const location = [
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ];
  return {
    camera: [ANDROID.CAMERA],
    location,
    backgroundLocation:
      Platform.Version >= ANDROID_10
        ? [ANDROID.ACCESS_BACKGROUND_LOCATION]
        : location,
  }[permission];
}

function anyGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).includes('granted');
}

export const permissions: Permissions = {
  isGranted: async permission =>
    anyGranted(await checkMultiple(systemPermissions(permission))),
  async request(permission) {
    const granted = anyGranted(
      await requestMultiple(systemPermissions(permission)),
    );
    if (
      granted &&
      permission === 'backgroundLocation' &&
      Platform.OS === 'android'
    ) {
      // Lets the driver see that sharing is on. It works whatever they answer.
      await requestNotifications();
    }
    return granted;
  },
  openSettings: () => openSettings('application'),
};

/** iOS rejects the question unless location is granted. */
export async function isLocationPrecise(): Promise<boolean> {
  return Platform.OS === 'android'
    ? (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted'
    : (await checkLocationAccuracy()) === 'full';
}

import type {Permissions} from '../../src/services/ports/device';
import type {DeviceState} from './deviceSettings';

export function createPermissions(state: DeviceState): Permissions {
  const isGranted: Permissions['isGranted'] = async permission => {
    const {granted} = state.get();
    // Neither system grants background location without foreground location.
    return (
      granted[permission] &&
      (permission !== 'backgroundLocation' || granted.location)
    );
  };
  return {
    isGranted,
    async request(permission) {
      if (!(await isGranted(permission))) {
        state.record({type: 'prompt', detail: permission});
        state.change({
          granted: {[permission]: state.get().answers[permission]},
        });
      }
      return isGranted(permission);
    },
    openSettings: async () =>
      state.record({type: 'settings', detail: 'Porchlight'}),
  };
}

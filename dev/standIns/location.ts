import {SECOND} from '../../src/domain/time';
import {
  createSignal,
  type Signal,
  type Unsubscribe,
} from '../../src/lib/signal';
import type {Clock} from '../../src/services/ports/device';
import type {
  Fix,
  LocationRequest,
  LocationSource,
} from '../../src/services/ports/location';
import type {DeviceState} from './deviceSettings';
import {pointAlong, type Path, type Point} from './path';

const TOWN_SPEED_MPS = 13;
const ACCURACY_M = {precise: 8, approximate: 2000};

export interface LocationStandIn extends LocationSource {
  /** How the app is asking for fixes, or `null` when it is not. */
  mode: Signal<LocationRequest['mode'] | null>;
  /** Takes a fix each second while following the path, then while parked at its end. */
  drive(path: Path, speedMps?: number): void;
  /** Ends the drive: no more fixes. */
  loseSignal(): void;
  /** Ends the drive and hands the app one fix, even after `stop`, as a late one from the system would be. */
  sendFix(fix: Point & Partial<Fix>): void;
}

export function createLocation(
  state: DeviceState,
  clock: Clock,
): LocationStandIn {
  const mode = createSignal<LocationRequest['mode'] | null>(null);
  let latest: LocationRequest | undefined;
  let endDrive: Unsubscribe | undefined;

  function deliver(fix: Point & Partial<Fix>): void {
    const accuracyM =
      ACCURACY_M[state.get().preciseLocation ? 'precise' : 'approximate'];
    latest?.onFix({accuracyM, speedMps: null, recordedAt: clock.now(), ...fix});
  }

  function systemAllowsFix(): boolean {
    const {granted, locationServices, visibility} = state.get();
    const offScreenToo =
      mode.get() === 'background' && granted.backgroundLocation;
    return (
      mode.get() !== null &&
      locationServices &&
      granted.location &&
      (visibility !== 'background' || offScreenToo)
    );
  }

  return {
    mode,
    async start(request) {
      latest = request;
      mode.set(request.mode);
    },
    stop: async () => mode.set(null),
    servicesEnabled: async () => state.get().locationServices,
    isPrecise: async () => state.get().preciseLocation,
    drive(path, speedMps = TOWN_SPEED_MPS) {
      endDrive?.();
      const step = (metres: number): void => {
        endDrive = clock.after(SECOND, () => step(metres + speedMps));
        if (systemAllowsFix()) {
          const {point, arrived} = pointAlong(path, metres);
          deliver({...point, speedMps: arrived ? 0 : speedMps});
        }
      };
      step(0);
    },
    loseSignal: () => endDrive?.(),
    sendFix(fix) {
      endDrive?.();
      deliver(fix);
    },
  };
}

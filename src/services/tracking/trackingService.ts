import {SECOND} from '../../domain/time';
import {sharing as english} from '../../i18n/en/sharing';
import {createSignal, type Unsubscribe} from '../../lib/signal';
import type {DayService} from '../day/types';
import type {LocationRequest} from '../ports/location';
import type {Core} from '../workspace/types';
import {modeFor, requestAccess} from './access';
import {watchAccess} from './accessWatch';
import {createBatcher} from './batcher';
import {loadConsent, type ConsentKeeper} from './consent';
import {createDayEndOffer} from './dayEndOffer';
import {createFixFeed} from './fixFeed';
import {loadPingLog} from './pingLog';
import {describeTracking} from './trackingState';
import type {TrackingService} from './types';
import {routeInHand} from './workday';

/** Location can be switched off from the notification shade, which never takes the app off screen. */
const CHECK_INTERVAL = 30 * SECOND;

export async function createTrackingService(
  core: Core,
  day: DayService,
): Promise<TrackingService> {
  const {ports} = core;
  const consent: ConsentKeeper = await loadConsent(core, tx => pings.erase(tx));
  const pings = await loadPingLog(core, consent);
  const access = watchAccess(ports, consent);
  const feed = createFixFeed(ports);
  const batcher = createBatcher(core, pings);
  const notification = createSignal<LocationRequest['notification']>(
    english.notification,
  );
  const asking = createSignal(false);
  let cancelCheck: Unsubscribe | undefined;
  let wanted = false;
  let closed = false;

  const isOn = (): boolean => !closed && consent.choice.get().period !== null;
  const offerOff = createDayEndOffer(day.state, isOn);

  /** Brings the location source and the timer in line with the consent, the permissions and the screen. */
  function steer(): Promise<void> {
    const allowed = isOn() ? access.get() : null;
    const mode = allowed && modeFor(allowed, ports.visibility.get());
    cancelCheck?.();
    if (isOn() || (!closed && consent.hasUnsavedEnd())) {
      cancelCheck = ports.clock.after(CHECK_INTERVAL, check);
    }
    if (!isOn()) {
      batcher.reset();
      offerOff.withdraw();
    }
    return feed.run(mode && {mode, notification: notification.get()});
  }

  /** A step that fails is tried again by the next check. */
  async function check(): Promise<void> {
    if (consent.choice.get().consentedAt !== null) {
      await Promise.allSettled([
        consent.saveEnd(),
        access.check(),
        pings.dropExpired(),
      ]);
    }
    await steer();
  }

  async function turnOn(): Promise<void> {
    const {consentedAt} = consent.choice.get();
    if (consentedAt === null) {
      throw new Error('Location sharing needs the driver’s consent');
    }
    wanted = true;
    if (asking.get() || isOn()) {
      return;
    }
    asking.set(true);
    try {
      const granted = await requestAccess(ports);
      await access.check();
      await (granted
        ? consent.begin(consentedAt, () => wanted && !closed)
        : consent.note({blocked: true}));
    } finally {
      asking.set(false);
    }
  }

  const subscriptions = [
    ...[consent.choice, access, notification].map(signal =>
      signal.subscribe(steer),
    ),
    feed.fixes.subscribe(fix =>
      batcher.take(fix, routeInHand(day.state.get())),
    ),
    ports.visibility.subscribe(visibility => {
      if (visibility === 'active') {
        feed.revive();
        check();
      } else {
        steer();
      }
    }),
    offerOff.close,
  ];
  core.onCatchUp(async () => {
    await consent.checkServer();
    await batcher.hurry();
  });
  core.onClose(() => {
    closed = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    batcher.close();
    return steer();
  });
  check();

  return {
    state: describeTracking({
      choice: consent.choice,
      access,
      feed: feed.state,
      activity: pings.activity,
      asking,
      offerOff,
    }),
    turnOn,
    async agree() {
      await consent.note({
        consentedAt: consent.choice.get().consentedAt ?? ports.clock.now(),
      });
      await turnOn();
    },
    turnOff(why) {
      wanted = false;
      return consent.end(why && isOn() ? why : null);
    },
    declineOffer: offerOff.withdraw,
    dismissInterruption: () => consent.note({interruption: null}),
    setNotification: notification.set,
  };
}

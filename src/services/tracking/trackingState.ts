import {createSignal, type Signal} from '../../lib/signal';
import type {Access} from './access';
import type {Choice} from './consent';
import type {FeedState} from './fixFeed';
import type {PingLog} from './pingLog';
import type {SharingStatus, SharingWarning, TrackingState} from './types';

type Sources = {
  choice: Signal<Choice>;
  access: Signal<Access | null>;
  feed: Signal<FeedState>;
  activity: PingLog['activity'];
  asking: Signal<boolean>;
  offerOff: Signal<boolean>;
};

function statusOf({period, blocked}: Choice): SharingStatus {
  if (period) {
    return 'on';
  }
  return blocked ? 'permission_missing' : 'off';
}

function warningsFor(
  status: SharingStatus,
  access: Access,
  stalled: boolean,
): SharingWarning[] {
  // It explains every other problem: without location services, iOS refuses all permissions.
  if (!access.services) {
    return ['services_off'];
  }
  if (status === 'permission_missing') {
    return [status];
  }
  const checks: [SharingWarning, boolean][] = [
    ['stalled', stalled],
    ['foreground_only', !access.background],
    ['approximate', !access.precise],
  ];
  return checks.filter(([, applies]) => applies).map(([warning]) => warning);
}

function read(sources: Sources): TrackingState {
  const choice = sources.choice.get();
  const access = sources.access.get();
  const {position, stalled, lastFixAt} = sources.feed.get();
  const {lastPingAt, lastSentAt} = sources.activity.get();
  const status = statusOf(choice);
  return {
    status,
    consented: choice.consentedAt !== null,
    asking: sources.asking.get(),
    warnings:
      access && status !== 'off' ? warningsFor(status, access, stalled) : [],
    interruption: choice.interruption,
    offerOff: sources.offerOff.get(),
    position,
    // Only a ping's time outlasts a restart.
    lastFixAt: lastFixAt ?? lastPingAt,
    lastSentAt,
  };
}

/** One signal for the screens, which changes only when what they show does. */
export function describeTracking(sources: Sources): Signal<TrackingState> {
  const state = createSignal(read(sources));
  for (const source of Object.values(sources)) {
    source.subscribe(() => {
      const next = read(sources);
      if (JSON.stringify(next) !== JSON.stringify(state.get())) {
        state.set(next);
      }
    });
  }
  return state;
}

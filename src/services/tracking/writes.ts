import {
  PING_RETENTION,
  type Consent,
  type Ping,
  type PingBatch,
  type SharingPeriod,
} from '../../domain/location';
import {paths} from '../../domain/paths';
import type {Identity} from '../../domain/people';
import type {Write} from '../ports/backend';

export interface ConsentChange {
  periodId: string;
  period: SharingPeriod;
  /** `null` when another phone ended the period: the consent on the server is that phone's now. */
  consent: Consent | null;
}

function owned(identity: Identity, path: string, fields: object): Write {
  return {
    path,
    mode: 'set',
    fields: {...identity, ...fields},
    stamp: ['receivedAt'],
  };
}

/** It expires, since a phone that signs out offline never gets to clear it. */
function position(identity: Identity, ping: Ping | null, at: number): Write {
  return owned(identity, paths.position(identity.driverId), {
    ping,
    expiresAt: at + PING_RETENTION,
  });
}

export function consentWrites(
  identity: Identity,
  {periodId, period, consent}: ConsentChange,
): Write[] {
  const history = owned(
    identity,
    paths.own(identity.driverId, 'sharingPeriods', periodId),
    period,
  );
  return consent
    ? [
        history,
        owned(identity, paths.consent(identity.driverId), consent),
        position(identity, null, consent.lastChangedAt),
      ]
    : [history];
}

export function pingWrites(
  identity: Identity,
  path: string,
  periodId: string,
  pings: Ping[],
): Write[] {
  const latest = pings.at(-1);
  if (!latest) {
    return [];
  }
  const batch: PingBatch = {
    periodId,
    pings,
    expiresAt: latest.recordedAt + PING_RETENTION,
  };
  return [
    owned(identity, path, batch),
    position(identity, latest, latest.recordedAt),
  ];
}

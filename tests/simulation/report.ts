import {inspect, isDeepStrictEqual} from 'node:util';

export const FAULTS = [
  'kill at a commit',
  'kill at a send',
  'lost request',
  'lost reply',
  'late request',
  'late reply',
  'late duplicate',
  'silent connection',
  'captive portal',
  'full disk',
  'clock jump',
  'session expiry',
  'second driver',
  'second phone',
  'cancel',
  'reassign',
  'reorder',
  'reopen',
] as const;
export type Fault = (typeof FAULTS)[number];

export type Check =
  | 'lost'
  | 'doubled'
  | 'altered'
  | 'never saved'
  | 'stuck'
  | 'signed out without cause'
  | 'completion before media'
  | 'moved backwards'
  | 'false conflict'
  | 'silent conflict'
  | 'disagreement'
  | 'another driver’s data'
  | 'ping without consent';

type Work = 'proof' | 'stop step' | 'note' | 'message' | 'ping';

/** Under Jest, equal values may come from different realms. */
const plain = (value: unknown) => JSON.parse(JSON.stringify(value ?? null));

/** What happened in one day. */
export function createReport() {
  const violations: {check: Check; detail: string}[] = [];
  const violate = (check: Check, detail: unknown) => {
    violations.push({check, detail: inspect(detail, {depth: 5})});
  };
  return {
    /** Each entered at the moment that it took effect. One that was only armed is not here. */
    faults: [] as Fault[],
    /** The drivers' work that the checks followed. */
    work: [] as Work[],
    violations,
    violate,
    compare(check: Check, what: string, found: unknown, expected: unknown) {
      if (!isDeepStrictEqual(plain(found), plain(expected))) {
        violate(check, {what, found, expected});
      }
    },
  };
}

export type Report = ReturnType<typeof createReport>;

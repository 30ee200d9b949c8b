import {Timestamp} from 'firebase/firestore/lite';
import {serverPaths} from '../../../functions/core/serverPaths';
import {DISPATCH_THREAD} from '../../../src/domain/message';
import {paths} from '../../../src/domain/paths';
import {NO_PROGRESS} from '../../../src/domain/stop';
import {but, named} from './case';
import {
  COLLEAGUE,
  DISPATCHER,
  DRIVER,
  ORG,
  OTHER_DISPATCHER,
  OTHER_ORG,
  OUTSIDER,
} from './cast';

// One of each document that the server writes.

export const [EARLIER, NOON, LATER] = ['11', '12', '13'].map(hour =>
  Timestamp.fromDate(new Date(`2026-03-02T${hour}:00:00Z`)),
);
export const TODAY = '2026-03-02';
export const OWNED = {orgId: ORG, driverId: DRIVER};
export const ITEM = {
  id: 'item-1',
  name: 'Walker',
  serial: null,
  hcpcs: 'E0143',
  quantity: 1,
};
export const ORDER = {
  orderRef: 'A-1001',
  recipientName: 'Rosa Núñez',
  address: '12 Alder Lane',
  taskType: 'delivery',
};

export const organization = {
  path: paths.organization(ORG),
  fields: {
    name: 'Harbor Medical',
    timeZone: 'America/Chicago',
    dispatchPhone: null,
    features: {translation: false},
    fittingChecklist: [],
  },
};

export const driver = {
  path: paths.driver(DRIVER),
  fields: {
    orgId: ORG,
    displayName: 'Dana',
    email: 'dana@example.com',
    locale: 'en',
    active: true,
  },
};

export const dispatcher = {
  path: `${serverPaths.dispatchers}/${DISPATCHER}`,
  fields: {orgId: ORG, email: 'dee@example.com', active: true},
};

export const staff = [
  driver,
  dispatcher,
  named(driver, COLLEAGUE),
  but(named(driver, OUTSIDER), {orgId: OTHER_ORG}),
  but(named(dispatcher, OTHER_DISPATCHER), {orgId: OTHER_ORG}),
];

const scheduled = {
  ...OWNED,
  date: TODAY,
  open: true,
  epoch: 1,
  updatedAt: EARLIER,
};

export const route = {
  path: paths.route('route-1'),
  fields: {
    ...scheduled,
    name: 'North',
    status: 'assigned',
    stopIds: ['stop-1'],
    startedAt: null,
  },
};

export const stop = {
  path: paths.stop('stop-1'),
  fields: {
    ...scheduled,
    ...ORDER,
    ...NO_PROGRESS,
    routeId: 'route-1',
    holders: [DRIVER],
    sequence: 1,
    contactPhone: null,
    lat: 41.88,
    lng: -87.63,
    windowStart: EARLIER,
    windowEnd: LATER,
    photoRequired: true,
    instructions: '',
    items: [ITEM],
  },
};

export const reassignedStop = but(stop, {
  driverId: COLLEAGUE,
  holders: [DRIVER, COLLEAGUE],
  epoch: 2,
});

export const thread = {
  path: paths.own(DRIVER, 'threads', DISPATCH_THREAD),
  fields: {
    ...OWNED,
    routeId: null,
    title: null,
    date: null,
    dispatchReadAt: null,
    updatedAt: EARLIER,
  },
};

export const review = {
  path: paths.review(DRIVER, 'proof-1'),
  fields: {...OWNED, flags: ['short'], reviewedAt: NOON},
};

export const auditEntry = {
  path: `${paths.auditLog(ORG)}/entry-1`,
  fields: {orgId: ORG, actor: DISPATCHER, operation: 'cancelStop'},
};

/** Each names an owner here, so that no rule could let it out by ownership unnoticed. */
export const secrets = [
  serverPaths.signInCode(DRIVER),
  serverPaths.counter(DRIVER),
  serverPaths.accessSync,
].map(path => ({path, fields: OWNED}));

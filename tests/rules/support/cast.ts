import type {Condition} from '../../../src/services/ports/backend';

export const ORG = 'harbor';
export const OTHER_ORG = 'summit';
export const DRIVER = 'dana';
export const COLLEAGUE = 'cole';
export const OUTSIDER = 'otto';
export const DISPATCHER = 'dee';
export const OTHER_DISPATCHER = 'dex';

export const IN_ORG: Condition = ['orgId', '==', ORG];
export const OF_DRIVER: Condition = ['driverId', '==', DRIVER];

export interface Person {
  /** The ID token's claims, or `null` when signed out. */
  token: {sub: string; role?: string; orgId?: string} | null;
  /** How their driver or dispatcher document has changed since the token was issued. */
  account?: object;
}

const ownerToken = {sub: DRIVER, role: 'driver', orgId: ORG};
const dispatchToken = {sub: DISPATCHER, role: 'dispatch', orgId: ORG};

/** Everyone who asks for the documents of `DRIVER` and `ORG`. */
export const CAST = {
  owner: {token: ownerToken},
  anotherDriver: {token: {sub: COLLEAGUE, role: 'driver', orgId: ORG}},
  driverElsewhere: {token: {sub: OUTSIDER, role: 'driver', orgId: OTHER_ORG}},
  dispatch: {token: dispatchToken},
  dispatchElsewhere: {
    token: {sub: OTHER_DISPATCHER, role: 'dispatch', orgId: OTHER_ORG},
  },
  selfRegistered: {token: {sub: 'sam'}},
  nobody: {token: null},
  ownerWithoutRole: {token: {sub: DRIVER, orgId: ORG}},
  dispatchWithoutRole: {token: {sub: DISPATCHER, orgId: ORG}},
  disabledDispatch: {token: dispatchToken, account: {active: false}},
  disabledOwner: {token: ownerToken, account: {active: false}},
  movedOwner: {token: ownerToken, account: {orgId: OTHER_ORG}},
} satisfies Record<string, Person>;

export type Who = keyof typeof CAST;

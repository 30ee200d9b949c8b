/** The server's operations as plain functions, for the operator's command, the dev tools and tests. */
export {syncAccess} from './accounts/access';
export {grantDispatch} from './accounts/dispatchers';
export {
  addDriver,
  disableDriver,
  enableDriver,
  listDrivers,
  type NewDriver,
} from './accounts/drivers';
export {
  createOrganization,
  getOrganization,
  timeZoneInput,
  updateOrganization,
  type NewOrganization,
} from './accounts/organizations';
export {operatorDesk, type Desk} from './core/desk';
export {InvalidInput, type Fault} from './core/refusal';
export {createServer, parseDocument, type Server} from './core/server';
export type {StopOutcome} from './dispatch/applyPlan';
export type {RouteReport} from './dispatch/draftRoute';
export {markThreadRead, sendMessage} from './dispatch/messages';
export {
  routeIdOf,
  stopIdOf,
  type RouteInput,
  type StopInput,
} from './dispatch/routePlan';
export {importRoutes, parseRoutes, saveRoute} from './dispatch/saveRoutes';
export {cancelStop, reassignStop, reopenStop} from './dispatch/stops';
export type {ProofFile} from './proof/evidence';
export {fetchProof, type Proof, type ProofKey} from './proof/fetchProof';
export {listProofs} from './proof/listProofs';

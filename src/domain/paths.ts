export type DriverCollection =
  | 'completions'
  | 'media'
  | 'messages'
  | 'notes'
  | 'pingBatches'
  | 'readMarkers'
  | 'receipts'
  | 'sharingPeriods'
  | 'threads';

/** Where each document lives in Firestore. A document's id is its name, and is not a field. */
export const paths = {
  organization: (orgId: string): string => `organizations/${orgId}`,
  auditLog: (orgId: string): string => `organizations/${orgId}/audit`,
  drivers: 'drivers',
  driver: (driverId: string): string => `drivers/${driverId}`,
  routes: 'routes',
  route: (routeId: string): string => `routes/${routeId}`,
  stops: 'stops',
  stop: (stopId: string): string => `stops/${stopId}`,
  reviews: 'reviews',
  review: (driverId: string, completionId: string): string =>
    `reviews/${driverId}.${completionId}`,
  consent: (driverId: string): string => `consents/${driverId}`,
  position: (driverId: string): string => `positions/${driverId}`,
  /** One of a driver's own collections. */
  allOwn: (driverId: string, collection: DriverCollection): string =>
    `drivers/${driverId}/${collection}`,
  /** A document in one of a driver's own collections. */
  own: (driverId: string, collection: DriverCollection, id: string): string =>
    `drivers/${driverId}/${collection}/${id}`,
  chunks: (driverId: string, mediaId: string): string =>
    `drivers/${driverId}/media/${mediaId}/chunks`,
} as const;

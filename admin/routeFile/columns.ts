/** Each column, and the field of a route, a stop or an item that it fills. */
export const COLUMNS = {
  route: {level: 'route', field: 'name'},
  date: {level: 'route', field: 'date'},
  driver_email: {level: 'route', field: 'driverEmail'},
  sequence: {level: 'stop', field: 'sequence', optional: true},
  recipient: {level: 'stop', field: 'recipientName'},
  phone: {level: 'stop', field: 'contactPhone', optional: true},
  address: {level: 'stop', field: 'address'},
  lat: {level: 'stop', field: 'lat'},
  lng: {level: 'stop', field: 'lng'},
  window_start: {level: 'stop', field: 'windowStart'},
  window_end: {level: 'stop', field: 'windowEnd'},
  task: {level: 'stop', field: 'taskType'},
  photo_required: {level: 'stop', field: 'photoRequired', optional: true},
  instructions: {level: 'stop', field: 'instructions', optional: true},
  order_ref: {level: 'stop', field: 'orderRef'},
  item: {level: 'item', field: 'name'},
  serial: {level: 'item', field: 'serial', optional: true},
  hcpcs: {level: 'item', field: 'hcpcs', optional: true},
  quantity: {level: 'item', field: 'quantity'},
} as const;

export type Column = keyof typeof COLUMNS;
export type Level = (typeof COLUMNS)[Column]['level'];

export const ALL_COLUMNS = Object.keys(COLUMNS) as Column[];

export function isOptional(column: Column): boolean {
  return 'optional' in COLUMNS[column];
}

export function columnsOf(level: Level): Column[] {
  return ALL_COLUMNS.filter(column => COLUMNS[column].level === level);
}

/** Only the letters and digits, in lower case. */
export function bare(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

const BY_HEADING = new Map(ALL_COLUMNS.map(column => [bare(column), column]));

export function columnHeaded(heading: string): Column | undefined {
  return BY_HEADING.get(bare(heading));
}

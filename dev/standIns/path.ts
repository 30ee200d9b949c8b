export interface Point {
  lat: number;
  lng: number;
}

export type Path = [Point, ...Point[]];

const METRES_PER_DEGREE = 111_195;

/** Metres east and north of `origin`. Across a town the ground is flat enough. */
export function offsetFrom(
  origin: Point,
  point: Point,
): {east: number; north: number} {
  const narrowing = Math.cos((origin.lat * Math.PI) / 180);
  return {
    east: (point.lng - origin.lng) * METRES_PER_DEGREE * narrowing,
    north: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** Where a traveller is after `metres` of straight legs. */
export function pointAlong(
  [from, ...rest]: Path,
  metres: number,
): {point: Point; arrived: boolean} {
  const [to, ...later] = rest;
  if (!to) {
    return {point: {lat: from.lat, lng: from.lng}, arrived: true};
  }
  const {east, north} = offsetFrom(from, to);
  const leg = Math.hypot(east, north);
  if (metres >= leg) {
    return pointAlong([to, ...later], metres - leg);
  }
  const between = (start: number, end: number): number =>
    start + ((end - start) * metres) / leg;
  return {
    point: {lat: between(from.lat, to.lat), lng: between(from.lng, to.lng)},
    arrived: false,
  };
}

import {offsetFrom, type Point} from '../path';

/** Keeps a pin at the edge wholly in view. */
const MARGIN = 36;
/** So that one pin, or two next door, show a neighbourhood. */
const LEAST_SPAN_M = 600;

function middle(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** Projects coordinates, north up and at one scale, so that all of `points` fit the area. */
export function frame(
  points: Point[],
  width: number,
  height: number,
): (point: Point) => {left: number; top: number} {
  const centre = {
    lat: middle(points.map(({lat}) => lat)),
    lng: middle(points.map(({lng}) => lng)),
  };
  const offsets = points.map(point => offsetFrom(centre, point));
  const fit = (room: number, axis: 'east' | 'north'): number =>
    Math.max(1, room - 2 * MARGIN) /
    Math.max(LEAST_SPAN_M, ...offsets.map(offset => 2 * offset[axis]));
  const scale = Math.min(fit(width, 'east'), fit(height, 'north'));

  return point => {
    const {east, north} = offsetFrom(centre, point);
    return {left: width / 2 + east * scale, top: height / 2 - north * scale};
  };
}

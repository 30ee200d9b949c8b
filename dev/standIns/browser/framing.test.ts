import {frame} from './framing';

test('pins keep north up and east right, and all stay in view', () => {
  const southWest = {lat: 43.0, lng: -89.5};
  const northEast = {lat: 43.1, lng: -89.3};
  const [a, b] = [southWest, northEast].map(
    frame([southWest, northEast], 390, 300),
  );

  expect(a.left).toBeCloseTo(36);
  expect(b.left).toBeCloseTo(354);
  // 11.1 km north for 16.3 km east.
  expect(a.top - b.top).toBeCloseTo(217.6, 0);
  expect(a.top + b.top).toBeCloseTo(300);
});

test('a lone pin sits in the middle', () => {
  const home = {lat: 43, lng: -89};
  expect(frame([home], 390, 300)(home)).toEqual({left: 195, top: 150});
});

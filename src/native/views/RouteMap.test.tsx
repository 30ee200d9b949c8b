import '../../../tests/native/system/views';
import {fireEvent, render, screen} from '@testing-library/react-native';
import MapView from 'react-native-maps';
import type {RouteMapProps} from '../../context/dependencies';
import {RouteMap} from './RouteMap';

const fit = jest
  .spyOn(MapView.prototype, 'fitToCoordinates')
  .mockImplementation();
const onPinPress = jest.fn();
const pin = {
  id: 'a',
  lat: 45,
  lng: -93,
  label: '1',
  accessibilityLabel: 'Stop 1',
  color: 'blue',
};
const driver = {lat: 44, lng: -92, accessibilityLabel: 'You'};

const map = (props: Partial<RouteMapProps>) => (
  <RouteMap
    pins={[pin]}
    driver={null}
    bottomInset={300}
    dark={false}
    onPinPress={onPinPress}
    {...props}
  />
);

function show(props: Partial<RouteMapProps> = {}) {
  render(map(props));
  const view = screen.UNSAFE_getByType(MapView);
  fireEvent(view, 'layout', {nativeEvent: {layout: {height: 700}}});
  expect(fit).not.toHaveBeenCalled();
  fireEvent(screen.root, 'mapReady', {});
  return view;
}

afterEach(() => fit.mockClear());

test('frames a lone pin with room around it, above the sheet, once the map is ready', () => {
  const view = show();
  const [[southWest, northEast]] = fit.mock.lastCall;
  expect(southWest.latitude).toBeLessThan(pin.lat);
  expect(northEast.longitude).toBeGreaterThan(pin.lng);
  expect(view.props.mapPadding.bottom).toBe(300);
});

test('a new status or a moving driver leaves the view where it is', () => {
  const view = show();
  screen.rerender(map({pins: [{...pin, color: 'green'}], driver}));
  expect(screen.getByLabelText('You')).toBeOnTheScreen();
  expect(view.props.showsUserLocation).toBeUndefined();
  expect(fit).toHaveBeenCalledTimes(1);
});

test.each([{pins: []}, {bottomInset: 650}])(
  'frames nothing given %j',
  props => {
    show(props);
    expect(fit).not.toHaveBeenCalled();
  },
);

test('a pin opens its stop', () => {
  show();
  fireEvent.press(screen.getByLabelText('Stop 1'), {stopPropagation() {}});
  expect(onPinPress).toHaveBeenCalledWith('a');
});

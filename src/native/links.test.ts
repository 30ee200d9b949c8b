import {Linking, Platform} from 'react-native';
import {links} from './links';

test.each([
  ['(612) 555-0142', 'tel:6125550142'],
  [' +1 612.555.0142 ', 'tel:+16125550142'],
  ['612-555-0142 ext. 31', 'tel:6125550142,31'],
  ['612-555-0142x31', 'tel:6125550142,31'],
  ['612 555 0142, extensión 31', 'tel:6125550142,31'],
  ['*21*6125550142#', 'tel:216125550142'],
])('“%s” dials %s', async (phone, url) => {
  await links.call(phone);
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('navigation goes to the coordinates, and the address stays text', async () => {
  await links.navigateTo({
    address: '4 Elm & Oak #2 (rear)',
    lat: 44.98,
    lng: -93.27,
  });
  const point = '44.980000,-93.270000';
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      android: `geo:${point}?q=${point}(4%20Elm%20%26%20Oak%20%232%20rear)`,
      ios: `https://maps.apple.com/?daddr=${point}&dirflg=d`,
    }),
  );
});

test('rejects when the phone has no app for the job', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no app'));
  await expect(links.call('6125550142')).rejects.toThrow('no app');
});

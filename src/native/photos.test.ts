import {picker, resizer} from '../../tests/native/system/camera';
import type {ImagePickerResponse} from 'react-native-image-picker';
import {photos} from './photos';

function answer(response: ImagePickerResponse) {
  for (const launch of [picker.launchCamera, picker.launchImageLibrary]) {
    launch.mockImplementation((_options, reply) => reply(response));
  }
}

test('the gallery offers no more than the room left', async () => {
  answer({assets: [{uri: 'file:///a.jpg'}, {uri: 'file:///b.jpg'}]});
  expect(await photos.pick('gallery', 3)).toEqual([
    'file:///a.jpg',
    'file:///b.jpg',
  ]);
  expect(picker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 3,
  });
});

test('the camera keeps its photo out of the gallery', async () => {
  answer({assets: [{uri: 'file:///a.jpg'}]});
  expect(await photos.pick('camera', 3)).toEqual(['file:///a.jpg']);
  expect(picker.launchCamera.mock.lastCall[0].saveToPhotos).toBe(false);
});

test('backing out, a refusal and a failure each read differently', async () => {
  answer({didCancel: true});
  expect(await photos.pick('camera', 1)).toEqual([]);
  answer({errorCode: 'permission'});
  expect(await photos.pick('gallery', 1)).toBe('denied');
  answer({errorCode: 'camera_unavailable'});
  await expect(photos.pick('camera', 1)).rejects.toThrow('camera_unavailable');
});

test('resizing only shrinks, writes to the cache and drops the metadata', async () => {
  const file = {uri: 'file:///small.jpg', width: 1600, height: 1200};
  resizer.createResizedImage.mockResolvedValue(file);
  expect(await photos.resize('file:///a.heic', 1600, 80)).toEqual(file);

  const [
    ,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    rotation,
    folder,
    keepMeta,
  ] = resizer.createResizedImage.mock.lastCall;
  expect([width, height, format, quality, mode]).toEqual([
    1600,
    1600,
    'JPEG',
    80,
    'contain',
  ]);
  expect({onlyScaleDown, rotation, folder, keepMeta}).toEqual({
    onlyScaleDown: true,
    rotation: 0,
    folder: null,
    keepMeta: false,
  });
});

import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {PhotoSource} from '../services/ports/media';

const EXTRA_ROTATION = 0;
const CACHE_FOLDER = null;
const KEEP_METADATA = false;

export const photos: PhotoSource = {
  async pick(origin, limit) {
    const {errorCode, assets = []} = await (origin === 'camera'
      ? launchCamera({mediaType: 'photo', saveToPhotos: false})
      : launchImageLibrary({mediaType: 'photo', selectionLimit: limit}));
    if (errorCode === 'permission') {
      return 'denied';
    }
    if (errorCode) {
      throw new Error(`The photo picker failed: ${errorCode}`);
    }
    return assets.flatMap(asset => asset.uri ?? []);
  },
  resize: (uri, longEdge, quality) =>
    ImageResizer.createResizedImage(
      uri,
      longEdge,
      longEdge,
      'JPEG',
      quality,
      EXTRA_ROTATION,
      CACHE_FOLDER,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    ),
};

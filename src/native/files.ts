import {toByteArray} from 'base64-js';
import RNFS, {type ReadDirItem} from 'react-native-fs';
import type {TemporaryFiles} from '../services/ports/storage';

/** The picker and the resizer both name a file by a UUID. */
const IMAGE_NAME =
  /^(rn_image_picker_lib_temp_)?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\./i;

async function listImages(): Promise<ReadDirItem[]> {
  // On Android these are the same folder.
  const folders = new Set([
    RNFS.TemporaryDirectoryPath,
    RNFS.CachesDirectoryPath,
  ]);
  const listings = await Promise.all(
    [...folders].map(folder => RNFS.readDir(folder)),
  );
  return listings.flat().filter(item => IMAGE_NAME.test(item.name));
}

async function removeAll(images: ReadDirItem[]): Promise<void> {
  await Promise.all(images.map(image => RNFS.unlink(image.path)));
}

export const files: TemporaryFiles = {
  async read(uri) {
    const path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
    return toByteArray(await RNFS.readFile(path, 'base64'));
  },
  async remove(uri) {
    // By name, since iOS spells one folder both `/var/…` and `/private/var/…`.
    const images = await listImages();
    await removeAll(images.filter(image => uri.endsWith(`/${image.name}`)));
  },
  sweep: async () => removeAll(await listImages()),
};

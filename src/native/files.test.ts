import {folders} from '../../tests/native/system/disk';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {files} from './files';

const UUID = '0f8fad5b-d9cb-469f-a165-70867728950e';

function write(folder: string, name: string) {
  const file = path.join(folder, name);
  fs.writeFileSync(file, Uint8Array.of(0, 255, 7));
  return pathToFileURL(file).href;
}
const surviving = (uris: string[]) =>
  uris.filter(uri => fs.existsSync(fileURLToPath(uri)));

test('reads the bytes behind an escaped URI', async () => {
  expect(await files.read(write(folders.caches, 'a b.jpg'))).toEqual(
    Uint8Array.of(0, 255, 7),
  );
});

test('removes one temporary file, any number of times, and never an original', async () => {
  const copy = write(folders.temporary, `${UUID}.jpg`);
  const other = write(folders.caches, `${UUID}.png`);
  const original = write(folders.gallery, `${UUID}.heic`);
  for (const uri of [copy, copy, original]) {
    await files.remove(uri);
  }
  expect(surviving([copy, other, original])).toEqual([other, original]);
});

test('a sweep takes what the picker and the resizer left, and nothing else', async () => {
  const left = [
    write(folders.temporary, `rn_image_picker_lib_temp_${UUID}.jpg`),
    write(folders.temporary, `${UUID.toUpperCase()}.heic`),
    write(folders.caches, `${UUID}.JPEG`),
  ];
  const unrelated = write(folders.caches, 'map-tiles.db');
  await files.sweep();
  expect(surviving([...left, unrelated])).toEqual([unrelated]);
});

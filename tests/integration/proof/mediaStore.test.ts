import {mkdir, readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {createFolderMediaStore} from '../../../dev/standIns/node/folderMediaStore';
import {LIMITS} from '../../../src/domain/limits';
import {hashBytes} from '../../../src/domain/media';
import {newId} from '../../../src/lib/newId';
import {createFirestoreMediaStore} from '../../../src/services/firebase/mediaStore';
import type {
  LocalMedia,
  MediaStore,
  MediaStoreContext,
} from '../../../src/services/ports/media';
import {mediaBytes} from '../../support/completeStop';
import {startWorkday} from '../../support/workday';

interface Subject {
  store: MediaStore;
  read(uploaded: {id: string; remoteUrl: string}): Promise<Uint8Array>;
  names(): Promise<string[]>;
}

const files = new Map<string, LocalMedia>();
let day: Awaited<ReturnType<typeof startWorkday>>;
let context: MediaStoreContext;

function localFile(size: number) {
  const data = mediaBytes(size);
  const file = {
    id: newId(),
    stopId: day.stops[0].id,
    sha256: hashBytes(data),
    data,
    begun: false,
  };
  files.set(`local:${file.id}`, file);
  return {...file, uri: `local:${file.id}`};
}

async function open(uri: string) {
  const file = files.get(uri);
  if (!file) {
    throw new Error('No such file');
  }
  files.set(uri, {...file, begun: true});
  return file;
}

beforeAll(async () => {
  const createMediaStore = (given: MediaStoreContext) => {
    context = {...given, open};
    return createFirestoreMediaStore(given);
  };
  day = await startWorkday({stops: 1}, {customize: () => ({createMediaStore})});
});

const SUBJECTS: Record<string, () => Promise<Subject>> = {
  Firestore: async () => ({
    store: createFirestoreMediaStore(context),
    read: uploaded => day.office.held.bytes(day.driver, uploaded),
    names: async () =>
      (await day.office.held.media(day.driver)).map(({id}) => id),
  }),
  async folder() {
    const folder = path.join(day.phone.folder, 'uploads');
    await mkdir(folder);
    return {
      store: createFolderMediaStore(context, folder),
      read: ({remoteUrl}) => readFile(fileURLToPath(remoteUrl)),
      names: () => readdir(folder),
    };
  },
};

describe.each(Object.keys(SUBJECTS))('the %s media store', name => {
  let subject: Subject;
  beforeAll(async () => {
    subject = await SUBJECTS[name]();
  });
  const copiesOf = async (id: string) =>
    (await subject.names()).filter(each => each.startsWith(id));

  test.each([1, 96 * 1024, 96 * 1024 + 1, LIMITS.mediaBytes - 1])(
    'keeps a file of %i bytes unchanged, under its client id',
    async size => {
      const file = localFile(size);
      const uploaded = await subject.store.upload(file.uri, 'photo');
      expect(uploaded).toEqual({
        id: file.id,
        remoteUrl: expect.stringContaining(file.id),
      });
      expect(hashBytes(await subject.read(uploaded))).toBe(file.sha256);
    },
  );

  test('ends with one file when an upload is repeated, at once or later', async () => {
    const file = localFile(200_000);
    const upload = () => subject.store.upload(file.uri, 'signature');
    const [first, second] = await Promise.all([upload(), upload()]);
    expect([second, await upload()]).toEqual([first, first]);
    expect(await copiesOf(file.id)).toHaveLength(1);
    expect(hashBytes(await subject.read(first))).toBe(file.sha256);
  });

  test('rejects when the local file is missing', async () => {
    await expect(subject.store.upload('local:gone', 'photo')).rejects.toThrow(
      'No such file',
    );
    expect(await copiesOf('gone')).toEqual([]);
  });
});

import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {Platform} from 'react-native';
import {provide} from './modules';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'porchlight-phone-'));

export const folders = {
  documents: `${root}/documents`,
  caches: `${root}/caches`,
  temporary: Platform.OS === 'ios' ? `${root}/tmp/` : `${root}/caches`,
  gallery: `${root}/gallery`,
};

beforeEach(() => {
  fs.rmSync(root, {recursive: true});
  Object.values(folders).forEach(folder =>
    fs.mkdirSync(folder, {recursive: true}),
  );
});
afterAll(() => fs.rmSync(root, {recursive: true}));

export const disk = provide('RNFSManager', {
  RNFSDocumentDirectoryPath: folders.documents,
  RNFSCachesDirectoryPath: folders.caches,
  RNFSTemporaryDirectoryPath: folders.temporary,
  mkdir: jest.fn(async folder => fs.mkdirSync(folder, {recursive: true})),
  readDir: async (folder: string) =>
    fs.readdirSync(folder).map(name => ({name, path: path.join(folder, name)})),
  readFile: async (file: string) => fs.readFileSync(file, 'base64'),
  unlink: async (file: string) => fs.unlinkSync(file),
});

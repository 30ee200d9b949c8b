import {readdirSync, statSync, utimesSync} from 'node:fs';
import path from 'node:path';
import {HOST, webPorts} from '../../../dev/stack/addresses';

const port = webPorts.acceptance;
const outDir = path.resolve(`node_modules/.cache/porchlight/app-${port}`);
const page = path.join(outDir, 'app/index.html');

const changedAt = (file: string) =>
  statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0;

function isStale() {
  const sources = ['src', 'dev', 'assets'].flatMap(folder =>
    readdirSync(folder, {recursive: true, encoding: 'utf8'}).map(file =>
      path.join(folder, file),
    ),
  );
  return (
    Math.max(...[...sources, 'package-lock.json'].map(changedAt)) >
    changedAt(page)
  );
}

async function serve() {
  const {build, preview} = await import('vite');
  const config = {
    configFile: 'dev/browser/vite.config.mts',
    build: {outDir, emptyOutDir: true},
    preview: {host: HOST, port, strictPort: true},
  };
  if (isStale()) {
    const began = new Date();
    await build(config);
    // A file saved during the build may not be in it.
    utimesSync(page, began, began);
  }
  await preview(config);
}

export const served = serve();

import {createServer} from 'node:http';
import path from 'node:path';
import {newId} from '../src/lib/newId';
import {webPorts} from './stack/addresses';
import {listen, serve, type Endpoints} from './stack/http';
import {ROOT, type Defer} from './stack/lifetime';

/** Vite runs as middleware, since on a server of its own it would exit on a signal before the emulators stop. */
export async function serveWeb(
  defer: Defer,
  endpoints: Endpoints,
): Promise<void> {
  console.error('Preparing the app…');
  const server = createServer();
  const run = newId();
  const vite = await (
    await import('vite')
  ).createServer({
    configFile: path.join(ROOT, 'dev/browser/vite.config.mts'),
    server: {middlewareMode: true, hmr: {server}},
    plugins: [
      {
        name: 'porchlight-dev',
        configureServer({middlewares}) {
          middlewares.use('/dev', serve(endpoints));
          middlewares.use(({url = ''}, response, next) =>
            /^\/app($|\?)/.test(url)
              ? response
                  .writeHead(307, {Location: url.replace('/app', '/app/')})
                  .end()
              : next(),
          );
        },
        transformIndexHtml: () => [
          {tag: 'meta', attrs: {name: 'run', content: run}, injectTo: 'head'},
        ],
      },
    ],
  });
  const stopping = new AbortController();
  defer(() => vite.close());
  defer(() => stopping.abort());

  // A page that opened before the libraries are bundled would stay blank until then.
  const {client} = vite.environments;
  await client.warmupRequest('/app/main.tsx');
  await client.waitForRequestsIdle();
  await client.depsOptimizer?.scanProcessing;
  const libraries = client.depsOptimizer?.metadata.depInfoList ?? [];
  await Promise.all(libraries.map(({processing}) => processing));
  // Ctrl-C ends those waits too.
  stopping.signal.throwIfAborted();

  defer(await listen(server.on('request', vite.middlewares), webPorts.dev));
}

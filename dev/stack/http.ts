import {once} from 'node:events';
import type {IncomingMessage, RequestListener} from 'node:http';
import type {Server, Socket} from 'node:net';
import {json} from 'node:stream/consumers';
import {z} from 'zod';
import {HOST} from './addresses';

/** Listens on loopback only. Resolves to a function that closes the server and its connections. */
export async function listen(
  server: Server,
  port: number,
): Promise<() => Promise<void>> {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  await once(server.listen(port, HOST), 'listening');
  return async () => {
    const closed = once(server.close(), 'close');
    sockets.forEach(socket => socket.destroy());
    await closed;
  };
}

/**
 * By method and path, such as `GET /mail`. Each takes a POST's JSON body or a GET's query,
 * and answers with a `Blob` or anything that JSON can carry.
 */
export type Endpoints = Record<string, (input: unknown) => unknown>;

/** Any web page can aim a request at loopback, or point a name of its own at it. */
function isOwnRequest({headers}: IncomingMessage): boolean {
  return (
    /^(127\.0\.0\.1|localhost):\d+$/.test(headers.host ?? '') &&
    [undefined, `http://${headers.host}`].includes(headers.origin) &&
    ['none', 'same-origin'].includes(
      String(headers['sec-fetch-site'] ?? 'none'),
    )
  );
}

async function answer(
  endpoints: Endpoints,
  request: IncomingMessage,
): Promise<[status: number, body: unknown]> {
  if (!isOwnRequest(request)) {
    return [403, {error: 'Requests from other sites are refused.'}];
  }
  try {
    const url = new URL(request.url ?? '/', `http://${HOST}`);
    const endpoint = endpoints[`${request.method} ${url.pathname}`];
    if (!endpoint) {
      return [404, {error: 'There is no such endpoint.'}];
    }
    const input =
      request.method === 'POST'
        ? await json(request)
        : Object.fromEntries(url.searchParams);
    return [200, (await endpoint(input)) ?? null];
  } catch (error) {
    return [
      400,
      {
        error:
          error instanceof z.ZodError
            ? z.prettifyError(error)
            : (error as Error).message,
      },
    ];
  }
}

export function serve(endpoints: Endpoints): RequestListener {
  return async (request, response) => {
    const [status, body] = await answer(endpoints, request);
    const blob =
      body instanceof Blob
        ? body
        : new Blob([JSON.stringify(body)], {type: 'application/json'});
    response
      .writeHead(status, {
        'Content-Type': blob.type,
        'Cache-Control': 'no-store',
        'X-Content-Type-Options': 'nosniff',
      })
      .end(Buffer.from(await blob.arrayBuffer()));
  };
}

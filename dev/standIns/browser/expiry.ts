import {localStore} from './localStore';
import type {Send} from './network';

const USES_TOKEN = /\/v1\/(token|accounts:lookup)$/;

function refusal(code: number, status: string, message: string): Response {
  return Response.json({error: {code, status, message}}, {status: code});
}

/** The emulators accept expired and revoked tokens, so this refuses them as the hosted services do, until the next sign-in. */
export function withExpiry(send: Send): {fetch: typeof fetch; expire(): void} {
  const session = localStore('session');
  return {
    expire: () => session.set('expired', 'yes'),
    async fetch(input, init) {
      const request = new Request(input, init);
      const {pathname} = new URL(request.url);
      if (pathname.endsWith(':signInWithCustomToken')) {
        session.delete('expired');
      }
      const toAuth = USES_TOKEN.test(pathname);
      const hasToken = toAuth || request.headers.has('Authorization');
      if (!hasToken || !session.get('expired')) {
        return send(request);
      }
      // Only a server that can be reached can refuse.
      await send(new Request(new URL('/', request.url), {mode: 'no-cors'}));
      return toAuth
        ? refusal(400, 'INVALID_ARGUMENT', 'TOKEN_EXPIRED')
        : refusal(401, 'UNAUTHENTICATED', 'Unauthenticated');
    },
  };
}

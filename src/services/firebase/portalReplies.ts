import {z} from 'zod';

/** The requests whose replies the SDKs take on trust, each with what a real one holds. */
const GENUINE: [address: RegExp, reply: z.ZodType][] = [
  [/\/documents:commit(\?|$)/, z.object({commitTime: z.string()})],
  [/\/v1\/accounts:lookup\?/, z.object({users: z.array(z.unknown())})],
  [
    /securetoken\.googleapis\.com\/v1\/token\?/,
    z.object({access_token: z.string()}),
  ],
];

let checking = false;

/**
 * Makes those requests fail unless Firebase itself answered. The SDKs take any 200 with a JSON body
 * for success, so a portal or a web filter could empty the queue, or sign the driver out where there
 * is no way to sign in. They hide the reply and take no `fetch` of ours.
 */
export function refusePortalReplies(): void {
  if (checking) {
    return;
  }
  checking = true;
  const send = globalThis.fetch;
  globalThis.fetch = async (address: RequestInfo | URL, init?: RequestInit) => {
    const reply = await send(address, init);
    const [, schema] =
      GENUINE.find(([known]) => known.test(String(address))) ?? [];
    if (reply.ok && schema) {
      schema.parse(await reply.clone().json());
    }
    return reply;
  };
}

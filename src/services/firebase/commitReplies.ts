import {z} from 'zod';

const COMMIT_ADDRESS = /\/documents:commit(\?|$)/;
const commitReply = z.object({commitTime: z.string()});

let checking = false;

/**
 * Makes a commit fail unless Firestore itself answered it. The lite SDK takes any 200 with a JSON
 * body for success, so a portal or a web filter could empty the queue. The SDK hides the reply and
 * takes no `fetch` of ours, and reading each write back would cost a second round trip.
 */
export function checkCommitReplies(): void {
  if (checking) {
    return;
  }
  checking = true;
  const send = globalThis.fetch;
  globalThis.fetch = async (address: RequestInfo | URL, init?: RequestInit) => {
    const reply = await send(address, init);
    if (reply.ok && COMMIT_ADDRESS.test(String(address))) {
      commitReply.parse(await reply.clone().json());
    }
    return reply;
  };
}

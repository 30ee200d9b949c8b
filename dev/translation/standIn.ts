import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {z} from 'zod';
import {HOST} from '../stack/addresses';
import {listen} from '../stack/http';
import {
  failure,
  FAULTS,
  translation,
  type Reply,
  type TranslationFault,
} from './replies';

const KEY = 'local-translation-key';

const chatSchema = z.object({
  model: z.string(),
  messages: z.array(z.object({role: z.string(), content: z.string()})),
});
const dataSchema = z.object({text: z.string(), targetLang: z.string()});
const faultSchema = z.object({
  text: z.string(),
  fault: z.enum(Object.keys(FAULTS) as TranslationFault[]),
});

interface TranslationStandIn {
  port: number;
  close(): Promise<void>;
}

/** What points the functions at a stand-in on `port`. `TRANSLATION_API_KEY` is a secret. */
export function translationSettings(
  port: number,
): Record<
  'TRANSLATION_URL' | 'TRANSLATION_MODEL' | 'TRANSLATION_API_KEY',
  string
> {
  return {
    TRANSLATION_URL: `http://${HOST}:${port}/v1/chat/completions`,
    TRANSLATION_MODEL: 'stand-in',
    TRANSLATION_API_KEY: KEY,
  };
}

/**
 * A chat-completions endpoint that returns the text prefixed with its language code.
 * `GET /received` lists every request to it as `{headers, body}`, oldest first.
 * `POST /faults` with `{text, fault}` spoils the next request for that text alone, so tests can share it.
 */
export async function startTranslationStandIn(
  port: number,
): Promise<TranslationStandIn> {
  const received: {headers: IncomingMessage['headers']; body: unknown}[] = [];
  const faults = new Map<string, TranslationFault>();

  async function complete(request: IncomingMessage): Promise<Reply | null> {
    const body = await json(request);
    received.push({headers: request.headers, body});
    if (request.headers.authorization !== `Bearer ${KEY}`) {
      return failure(401, 'Incorrect API key');
    }
    const data = chatSchema
      .parse(body)
      .messages.find(message => message.role === 'user');
    const {text, targetLang} = dataSchema.parse(
      JSON.parse(data?.content ?? ''),
    );
    const fault = faults.get(text);
    faults.delete(text);
    return fault ? FAULTS[fault] : translation(text, targetLang);
  }

  async function answer(request: IncomingMessage): Promise<Reply | null> {
    switch (`${request.method} ${request.url}`) {
      case 'POST /v1/chat/completions':
        return complete(request);
      case 'GET /received':
        return {status: 200, body: JSON.stringify(received)};
      case 'POST /faults': {
        const {text, fault} = faultSchema.parse(await json(request));
        faults.set(text, fault);
        return {status: 200, body: '{}'};
      }
      default:
        return failure(404, 'No such path');
    }
  }

  const server = createServer(async (request, response) => {
    const reply = await answer(request).catch(() =>
      failure(400, 'Malformed request'),
    );
    if (reply) {
      response
        .writeHead(reply.status, {
          'content-type': 'application/json',
          ...reply.headers,
        })
        .end(reply.body);
    }
  });
  const close = await listen(server, port);
  return {port: (server.address() as AddressInfo).port, close};
}

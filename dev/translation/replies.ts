import {LIMITS} from '../../src/domain/limits';

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body: string;
}

function completion(
  content: string | null,
  finishReason: string = 'stop',
  refusal: string | null = null,
): Reply {
  return {
    status: 200,
    body: JSON.stringify({
      object: 'chat.completion',
      choices: [
        {
          index: 0,
          message: {role: 'assistant', content, refusal},
          finish_reason: finishReason,
        },
      ],
    }),
  };
}

export function failure(status: number, message: string): Reply {
  return {status, body: JSON.stringify({error: {message}})};
}

export function translation(text: string, targetLang: string): Reply {
  return completion(`[${targetLang}] ${text}`);
}

/** The ways in which a chat-completions endpoint goes wrong. `null` never answers. */
export const FAULTS = {
  rate_limited: failure(429, 'Rate limit reached'),
  server_error: failure(503, 'The model is overloaded'),
  not_json: {status: 200, body: '<html>Gateway</html>'},
  no_choices: {status: 200, body: JSON.stringify({choices: []})},
  redirect: {
    status: 307,
    headers: {location: '/v1/chat/completions'},
    body: '',
  },
  empty: completion(' \n'),
  refused: completion(null, 'stop', 'I cannot help with that.'),
  filtered: completion('Llego en', 'content_filter'),
  cut_off: completion('Llego en', 'length'),
  over_long: completion('a'.repeat(LIMITS.message + 1)),
  endless: completion('a'.repeat(2_000_000)),
  silent: null,
} satisfies Record<string, Reply | null>;

export type TranslationFault = keyof typeof FAULTS;

import {HOST, stackPorts} from '../../dev/stack/addresses';
import {request} from '../../dev/stack/request';
import type {TranslationFault} from '../../dev/translation/replies';

interface ReceivedRequest {
  headers: Record<string, string>;
  body: {model: string; messages: {role: string; content: string}[]};
}

/** The requests to the translation stand-in that hold `word` anywhere. */
export async function translationRequests(
  word: string,
  port = stackPorts.translation,
) {
  const received = await request<ReceivedRequest[]>(
    `http://${HOST}:${port}/received`,
  );
  return received.filter(one => JSON.stringify(one).includes(word));
}

/** Makes the stand-in misbehave the next time that it is asked for `text`. */
export function spoilTranslation(
  text: string,
  fault: TranslationFault,
  port = stackPorts.translation,
) {
  return request(`http://${HOST}:${port}/faults`, {text, fault});
}

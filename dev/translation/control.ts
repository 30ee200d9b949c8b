import type {TranslationFault} from './replies';

interface ReceivedRequest {
  headers: Record<string, string>;
  body: {model: string; messages: {role: string; content: string}[]};
}

/** The requests to the stand-in on `port` that hold `word` anywhere. */
export async function requestsMentioning(
  port: number,
  word: string,
): Promise<ReceivedRequest[]> {
  const response = await fetch(`http://127.0.0.1:${port}/received`);
  const received: ReceivedRequest[] = await response.json();
  return received.filter(request => JSON.stringify(request).includes(word));
}

/** Makes the stand-in on `port` misbehave the next time that it is asked for `text`. */
export async function spoilTranslation(
  port: number,
  text: string,
  fault: TranslationFault,
): Promise<void> {
  const response = await fetch(`http://127.0.0.1:${port}/faults`, {
    method: 'POST',
    body: JSON.stringify({text, fault}),
  });
  if (!response.ok) {
    throw new Error(`The translation stand-in has no fault "${fault}"`);
  }
}

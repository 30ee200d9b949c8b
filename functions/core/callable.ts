import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import {Refusal} from './refusal';
import {createServer, type Server} from './server';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** A callable function whose refusals reach the caller. Any other error reads `internal`. */
export function callable(
  options: CallableOptions,
  handle: (
    server: Server,
    request: CallableRequest<unknown>,
  ) => Promise<unknown>,
): Callable {
  return onCall(options, async request => {
    try {
      return await handle(createServer(), request);
    } catch (error) {
      throw error instanceof Refusal
        ? new HttpsError(error.code, error.message, error.details)
        : error;
    }
  });
}

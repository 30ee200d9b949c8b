import type {Clock} from '../ports/device';
import type {Secrets} from '../ports/storage';

/** After an immediate second try. */
const PAUSES = [200, 1000, 3000];

/** The keychain can reject a read for a moment, as just after a restart. That never means "missing". */
export function readSecret(
  secrets: Secrets,
  clock: Pick<Clock, 'after'>,
  name: string,
): Promise<string | null> {
  const read = (): Promise<string | null> => secrets.get(name);
  return PAUSES.reduce(
    (attempt, pause) =>
      attempt.catch(() =>
        new Promise<void>(resolve => clock.after(pause, resolve)).then(read),
      ),
    read().catch(read),
  );
}

/** Who was signed in. */
export const RECORD = 'session';

/** One fixed name, so that a changed API key cannot strand an older token. */
export const TOKENS = 'auth-tokens';

export const keyName = (driverId: string): string => `database-key.${driverId}`;

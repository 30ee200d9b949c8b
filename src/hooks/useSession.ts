import {SessionContext, useProvided} from '../context/contexts';
import type {Session} from '../services/session/types';

export function useSession(): Session {
  return useProvided(SessionContext, 'Session');
}

import {WorkspaceContext, useProvided} from '../context/contexts';
import type {Workspace} from '../services/workspace/types';

/** The signed-in driver's services. Call them to change things; read with `useAppSelector`. */
export function useWorkspace(): Workspace {
  return useProvided(WorkspaceContext, 'Workspace');
}

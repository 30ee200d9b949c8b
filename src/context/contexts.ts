import {createContext, useContext, type Context} from 'react';
import {THEMES, type Theme} from '../constant/palette';
import type {Session} from '../services/session/types';
import type {Workspace} from '../services/workspace/types';
import type {Dependencies} from './dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);
export const PaletteContext = createContext<Theme>(THEMES.light);

export function useProvided<T>(context: Context<T | null>, name: string): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} is not provided here`);
  }
  return value;
}

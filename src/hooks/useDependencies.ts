import {DependenciesContext, useProvided} from '../context/contexts';
import type {Dependencies} from '../context/dependencies';

export function useDependencies(): Dependencies {
  return useProvided(DependenciesContext, 'Dependencies');
}

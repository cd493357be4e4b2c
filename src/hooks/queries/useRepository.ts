import { createContext, useContext } from 'react';
import type { Repository } from '../../database/Repository';

export const RepositoryContext = createContext<Repository | null>(null);

export function useRepository(): Repository {
  const repository = useContext(RepositoryContext);
  if (!repository) {
    throw new Error('useRepository requires a RepositoryContext provider');
  }
  return repository;
}

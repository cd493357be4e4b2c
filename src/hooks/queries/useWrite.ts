import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Repository } from '../../database/Repository';
import {
  useExclusiveAction,
  type ExclusiveAction,
} from '../useExclusiveAction';
import { useRepository } from './useRepository';

/** A repository write that refreshes the reads, or shows a toast if it fails. */
export function useWrite<Input = void, Output = void>(
  write: (repository: Repository, input: Input) => Promise<Output>,
): ExclusiveAction<Input, Output> {
  const { t } = useTranslation();
  const repository = useRepository();
  const queryClient = useQueryClient();

  async function writeToRepository(input: Input): Promise<Output> {
    const output = await write(repository, input);
    queryClient.invalidateQueries();
    return output;
  }

  return useExclusiveAction(writeToRepository, t('errors.write'));
}

import { useNavigation } from '@react-navigation/native';
import type { AttemptRepository } from '../database/Repository';
import type { RootNavigation } from '../navigation/routes';
import { useWrite } from './queries/useWrite';

type AttemptRequest = Parameters<AttemptRepository['startAttempt']>[0];

/** Starts an attempt and opens Quiz Runner above or in place of this screen. */
export function useStartAttempt(transition: 'push' | 'replace'): {
  startAttempt(request: AttemptRequest): Promise<void>;
  isStarting: boolean;
} {
  const navigation = useNavigation<RootNavigation>();
  const start = useWrite(async (repository, request: AttemptRequest) => {
    const attempt = await repository.startAttempt(request);
    if (navigation.isFocused()) {
      navigation[transition]('QuizRunner', { quizId: request.quizId, attempt });
    } else {
      await repository.abandonAttempt(attempt.attemptId);
    }
  });

  async function startAttempt(request: AttemptRequest): Promise<void> {
    // The second tap of a double tap can land while this screen slides away.
    if (navigation.isFocused()) {
      await start.run(request);
    }
  }

  return { startAttempt, isStarting: start.isPending };
}

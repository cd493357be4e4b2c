import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  QuizSummary,
  Repository,
  ReviewStatus,
  StudyHistory,
} from '../../database/Repository';
import type { Progress, QuizWithQuestions } from '../../domain/entities';
import { useRepository } from './useRepository';

/**
 * Every write invalidates every read. Only the focused screen subscribes, so a
 * covered screen reads again once, when the learner returns to it.
 */
function useScreenQuery<Data>(
  queryKey: string[],
  read: (repository: Repository) => Promise<Data>,
): UseQueryResult<Data> {
  const repository = useRepository();
  return useQuery({
    queryKey,
    queryFn: () => read(repository),
    subscribed: useIsFocused(),
  });
}

export function useQuizzes(): UseQueryResult<QuizSummary[]> {
  return useScreenQuery(['quizzes'], repository => repository.listQuizzes());
}

export function useQuiz(
  quizId: string,
): UseQueryResult<QuizWithQuestions | null> {
  return useScreenQuery(['quiz', quizId], repository =>
    repository.getQuiz(quizId),
  );
}

export function useProgress(): UseQueryResult<Progress> {
  return useScreenQuery(['progress'], repository => repository.getProgress());
}

export function useStudyHistory(): UseQueryResult<StudyHistory> {
  return useScreenQuery(['studyHistory'], repository =>
    repository.getStudyHistory(),
  );
}

export function useReviewStatus(): UseQueryResult<ReviewStatus> {
  return useScreenQuery(['reviewStatus'], repository =>
    repository.getReviewStatus(),
  );
}

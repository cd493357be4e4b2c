import type { ReactElement } from 'react';
import { QuizLoader } from '../../components/QuizLoader';
import type { RootScreenProps } from '../../navigation/routes';
import { QuestionForm } from './QuestionForm';

export function QuestionEditorScreen({
  route,
}: RootScreenProps<'QuestionEditor'>): ReactElement {
  const { quizId, questionId, isAttemptRunning } = route.params;
  return (
    <QuizLoader quizId={quizId}>
      {quiz => (
        <QuestionForm
          quiz={quiz}
          questionId={questionId}
          canDelete={!isAttemptRunning}
        />
      )}
    </QuizLoader>
  );
}

import type { ReactElement } from 'react';
import { QuizLoader } from '../../components/QuizLoader';
import type { RootScreenProps } from '../../navigation/routes';
import { QuestionList } from './QuestionList';
import { QuizOverview } from './QuizOverview';
import { QuizTopBar } from './QuizTopBar';

export function QuizDetailScreen({
  route,
}: RootScreenProps<'QuizDetail'>): ReactElement {
  const { quizId, shortfallCount } = route.params;
  return (
    <QuizLoader quizId={quizId}>
      {quiz => (
        <>
          <QuizTopBar quiz={quiz} />
          <QuestionList
            quiz={quiz}
            header={
              <QuizOverview quiz={quiz} shortfallCount={shortfallCount} />
            }
          />
        </>
      )}
    </QuizLoader>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TabTitleBar';
import { useProgress, useQuizzes } from '../../hooks/queries/useReads';
import { EmptyLibrary } from './EmptyLibrary';
import { ProgressChips } from './ProgressChips';
import { QuizList } from './QuizList';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const quizzesQuery = useQuizzes();
  const progress = useProgress().data;
  const quizzes = quizzesQuery.data;
  const hasStarted = Boolean(quizzes?.length || progress?.totalXp);
  return (
    <Screen>
      <TabTitleBar title={t('library.title')}>
        {progress && hasStarted && <ProgressChips progress={progress} />}
      </TabTitleBar>
      {!quizzes && (
        <QueryFallback
          queries={[quizzesQuery]}
          skeletonHeights={[52, 78, 78, 78, 78]}
        />
      )}
      {quizzes &&
        (quizzes.length === 0 ? (
          <EmptyLibrary />
        ) : (
          <QuizList quizzes={quizzes} />
        ))}
    </Screen>
  );
}

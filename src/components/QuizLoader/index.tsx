import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizWithQuestions } from '../../domain/entities';
import { useQuiz } from '../../hooks/queries/useReads';
import { Button } from '../Button';
import { FileXIcon } from '../icons';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { StatusMessage } from '../StatusMessage';
import { TopBar } from '../TopBar';

interface Props {
  quizId: string;
  children(quiz: QuizWithQuestions): ReactElement;
}

/** A screen about one quiz, with its loading, failed and deleted states. */
export function QuizLoader({ quizId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuiz(quizId);
  if (query.data) {
    return <Screen>{children(query.data)}</Screen>;
  }
  return (
    <Screen>
      <TopBar />
      {query.data === null ? (
        <StatusMessage
          icon={FileXIcon}
          title={t('quiz.missingTitle')}
          message={t('quiz.missingMessage')}
        >
          <Button label={t('common.back')} onPress={navigation.goBack} />
        </StatusMessage>
      ) : (
        <QueryFallback
          queries={[query]}
          skeletonHeights={[72, 52, 96, 96, 96]}
        />
      )}
    </Screen>
  );
}

import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/dialogs';
import { XIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { StudyTopBar } from '../../components/StudyTopBar';
import { useWrite } from '../../hooks/queries/useWrite';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import type { RootParams, RootScreenProps } from '../../navigation/routes';
import { FeedbackPanel } from './FeedbackPanel';
import { QuestionView } from './QuestionView';
import { useAttempt } from './useAttempt';

export function QuizRunnerScreen({
  navigation,
  route,
}: RootScreenProps<'QuizRunner'>): ReactElement {
  const { t } = useTranslation();
  const { quizId, attempt } = route.params;
  const runningAttempt = useAttempt(quizId, attempt);
  const { question, questionIndex, pickedChoice } = runningAttempt;
  const isLastQuestion = questionIndex === attempt.questions.length - 1;
  const completion = useWrite(repository =>
    repository.completeAttempt(attempt.attemptId),
  );
  const abandonment = useWrite(repository =>
    repository.abandonAttempt(attempt.attemptId),
  );

  const allowLeaving = useLeaveConfirmation(true, async () => {
    if (completion.isPending) {
      return false;
    }
    const isConfirmed = await confirmAction({
      icon: XIcon,
      title: t('runner.quitTitle'),
      message: t('runner.quitMessage'),
      confirmLabel: t('runner.quit'),
      cancelLabel: t('runner.keepGoing'),
      isDestructive: true,
    });
    // If this write fails, the sweep at the next launch abandons the attempt.
    if (isConfirmed) {
      await abandonment.run();
    }
    return isConfirmed;
  });

  async function advanceAttempt(): Promise<void> {
    if (
      !(await runningAttempt.waitUntilAnswerSaved()) ||
      !navigation.isFocused()
    ) {
      return;
    }
    if (!isLastQuestion) {
      runningAttempt.showNextQuestion();
      return;
    }
    const result = await completion.run();
    if (result.isDone) {
      allowLeaving();
      // `target` replaces this screen even if "Open with" has covered it.
      navigation.dispatch({
        ...StackActions.replace('Result', {
          outcome: result.value,
          missedQuestionIds: runningAttempt.missedQuestionIds,
        } satisfies RootParams['Result']),
        target: navigation.getState().key,
      });
    }
  }

  return (
    <Screen>
      <StudyTopBar
        position={questionIndex + 1}
        total={attempt.questions.length}
      />
      <QuestionView
        key={question.id}
        question={question}
        pickedChoiceId={pickedChoice?.id}
        onPick={runningAttempt.answerQuestion}
      />
      {pickedChoice && (
        <FeedbackPanel
          question={question}
          isCorrect={pickedChoice.isCorrect}
          isQuestionEdited={runningAttempt.isQuestionEdited}
          nextLabel={isLastQuestion ? t('runner.finish') : t('runner.next')}
          isBusy={completion.isPending}
          onNext={advanceAttempt}
          onEdit={() =>
            navigation.navigate('QuestionEditor', {
              quizId,
              questionId: question.id,
              isAttemptRunning: true,
            })
          }
        />
      )}
    </Screen>
  );
}

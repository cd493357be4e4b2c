import { useTranslation } from 'react-i18next';
import { confirmAction, showAlert } from '../components/dialogs';
import { InfoIcon, Trash2Icon } from '../components/icons';
import type { Quiz, QuizWithQuestions } from '../domain/entities';
import { useWrite } from './queries/useWrite';

/** Each asks first, and resolves with whether the item was deleted. */
interface DeleteActions {
  deleteQuiz(quiz: Quiz): Promise<boolean>;
  deleteQuestion(quiz: QuizWithQuestions, questionId: string): Promise<boolean>;
}

export function useDeleteActions(): DeleteActions {
  const { t } = useTranslation();
  const quizDeletion = useWrite((repository, quizId: string) =>
    repository.deleteQuiz(quizId),
  );
  const questionDeletion = useWrite((repository, questionId: string) =>
    repository.deleteQuestion(questionId),
  );

  async function confirmDeletion(
    title: string,
    message: string,
  ): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title,
      message,
      icon: Trash2Icon,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed === true;
  }

  return {
    async deleteQuiz({ id, title }) {
      const isConfirmed = await confirmDeletion(
        t('quiz.deleteTitle'),
        t('quiz.deleteMessage', { title }),
      );
      return isConfirmed && (await quizDeletion.run(id)).isDone;
    },

    async deleteQuestion(quiz, questionId) {
      if (quiz.questions.length === 1) {
        await showAlert({
          title: t('question.lastTitle'),
          message: t('question.lastMessage'),
          icon: InfoIcon,
          closeLabel: t('common.ok'),
        });
        return false;
      }
      const isConfirmed = await confirmDeletion(
        t('question.deleteTitle'),
        t('question.deleteMessage'),
      );
      return isConfirmed && (await questionDeletion.run(questionId)).isDone;
    },
  };
}

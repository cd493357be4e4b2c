import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PlusIcon } from '../../components/icons';
import { KeyboardForm } from '../../components/KeyboardForm';
import { QuestionCard } from '../../components/QuestionCard';
import { Section } from '../../components/Section';
import { TitleField } from '../../components/TitleField';
import type { NewQuiz } from '../../database/Repository';
import { validateTitle } from '../../domain/title';
import { useWrite } from '../../hooks/queries/useWrite';
import type { RootNavigation } from '../../navigation/routes';
import {
  updateImportDraft,
  useImportDraftStore,
} from '../../store/importDraftStore';

const PREVIEW_QUESTION_COUNT = 3;

interface Props {
  fileCard: ReactElement;
  quiz: NewQuiz;
}

export function SharedQuizForm({ fileCard, quiz }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const title = useImportDraftStore(draft => draft.title);
  const creation = useWrite(repository =>
    repository.createQuiz({ ...quiz, title }),
  );

  async function addQuiz(): Promise<void> {
    if (!navigation.isFocused()) {
      return;
    }
    const result = await creation.run();
    if (result.isDone && navigation.isFocused()) {
      navigation.replace('QuizDetail', { quizId: result.value });
    }
  }

  return (
    <KeyboardForm
      footer={
        <Button
          icon={PlusIcon}
          label={t('import.addToLibrary')}
          isBusy={creation.isPending}
          isDisabled={validateTitle(title) !== null}
          onPress={addQuiz}
        />
      }
    >
      {fileCard}
      <TitleField
        title={title}
        onChange={text => updateImportDraft({ title: text })}
      />
      <Section label={t('import.sharedQuiz', { count: quiz.questions.length })}>
        {quiz.questions
          .slice(0, PREVIEW_QUESTION_COUNT)
          .map((question, index) => (
            <QuestionCard
              key={index}
              question={question}
              number={index + 1}
              isAnswerHidden
            />
          ))}
      </Section>
    </KeyboardForm>
  );
}

import { useNavigation } from '@react-navigation/native';
import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/dialogs';
import { IconButton } from '../../components/IconButton';
import { PencilIcon, Trash2Icon } from '../../components/icons';
import { KeyboardForm } from '../../components/KeyboardForm';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import type { QuizWithQuestions } from '../../domain/entities';
import { MAX_EXPLANATION_LENGTH, MAX_STEM_LENGTH } from '../../domain/limits';
import { suggestChoices } from '../../domain/question';
import {
  validateQuestionDraft,
  type QuestionErrors,
} from '../../domain/questionValidation';
import { useWrite } from '../../hooks/queries/useWrite';
import { useDeleteActions } from '../../hooks/useDeleteActions';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { SIZE } from '../../theme/tokens';
import { ChoiceFields } from './ChoiceFields';
import { createEditorDraft } from './editorDraft';

const EXPLANATION_MIN_HEIGHT = 84;

interface Props {
  quiz: QuizWithQuestions;
  questionId: string | null;
  canDelete: boolean;
}

export function QuestionForm({
  quiz,
  questionId,
  canDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initialDraft] = useState(() =>
    createEditorDraft(quiz.questions.find(({ id }) => id === questionId)),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const choicesOffset = useRef(0);
  const { deleteQuestion } = useDeleteActions();
  const save = useWrite(repository => repository.saveQuestion(quiz.id, draft));

  // Deferred, so that ranking the quiz's terms never delays a keystroke.
  const deferredDraft = useDeferredValue(draft);
  const suggestions = useMemo(
    () => suggestChoices(deferredDraft, quiz.questions),
    [deferredDraft, quiz.questions],
  );
  const errors = validateQuestionDraft(draft);
  const visibleErrors = hasTriedSaving ? errors : null;
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const allowLeaving = useLeaveConfirmation(hasChanges, async () => {
    // A pending save leaves the editor by itself.
    if (save.isPending) {
      return false;
    }
    return confirmAction({
      icon: PencilIcon,
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('editor.discard'),
      cancelLabel: t('editor.keepEditing'),
      isDestructive: true,
    });
  });

  function leaveEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  function scrollToFirstError(failures: QuestionErrors): void {
    if (failures.stem) {
      scrollView.current?.scrollTo({ y: 0 });
    } else if (failures.correctChoice || failures.choices.some(Boolean)) {
      scrollView.current?.scrollTo({ y: choicesOffset.current });
    } else {
      scrollView.current?.scrollToEnd();
    }
  }

  async function saveAndLeave(): Promise<void> {
    // The second tap of a double tap can land while this screen slides away.
    if (!navigation.isFocused()) {
      return;
    }
    if (errors) {
      setHasTriedSaving(true);
      scrollToFirstError(errors);
    } else if (!hasChanges || (await save.run()).isDone) {
      leaveEditor();
    }
  }

  async function deleteAndLeave(id: string): Promise<void> {
    if (await deleteQuestion(quiz, id)) {
      leaveEditor();
    }
  }

  const stemMessages = {
    required: t('editor.stemRequired'),
    tooLong: t('editor.tooLong', { limit: MAX_STEM_LENGTH }),
  };

  return (
    <>
      <TopBar title={questionId ? t('editor.editTitle') : t('editor.addTitle')}>
        {questionId && canDelete && (
          <IconButton
            icon={Trash2Icon}
            iconSize={SIZE.icon}
            label={t('question.delete')}
            onPress={() => deleteAndLeave(questionId)}
          />
        )}
      </TopBar>
      <KeyboardForm
        scrollRef={scrollView}
        footer={
          <Button
            label={t('common.save')}
            isBusy={save.isPending}
            onPress={saveAndLeave}
          />
        }
      >
        <Section label={t('editor.stem')}>
          <TextField
            multiline
            label={t('editor.stem')}
            placeholder={t('editor.stemPlaceholder')}
            value={draft.stem}
            onChangeText={stem => setDraft({ ...draft, stem })}
            error={visibleErrors?.stem && stemMessages[visibleErrors.stem]}
          />
          {!questionId && (
            <AppText variant="caption" color="secondaryText">
              {t('editor.blankHint')}
            </AppText>
          )}
        </Section>
        <Section
          label={t('editor.choices')}
          onLayout={event => {
            choicesOffset.current = event.nativeEvent.layout.y;
          }}
        >
          <ChoiceFields
            choices={draft.choices}
            errors={visibleErrors}
            suggestions={suggestions}
            onChange={choices => setDraft({ ...draft, choices })}
          />
        </Section>
        <Section label={t('editor.explanation')}>
          <TextField
            multiline
            label={t('editor.explanation')}
            placeholder={t('editor.explanationPlaceholder')}
            minHeight={EXPLANATION_MIN_HEIGHT}
            value={draft.explanation}
            onChangeText={explanation => setDraft({ ...draft, explanation })}
            error={
              visibleErrors?.explanation &&
              t('editor.tooLong', { limit: MAX_EXPLANATION_LENGTH })
            }
          />
        </Section>
      </KeyboardForm>
    </>
  );
}

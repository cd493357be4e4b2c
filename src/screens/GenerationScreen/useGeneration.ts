import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost';
import type { NewQuiz } from '../../database/Repository';
import { ImportError } from '../../domain/ImportError';
import { useRepository } from '../../hooks/queries/useRepository';
import type { RootNavigation } from '../../navigation/routes';
import { generateQuiz } from '../../pipeline/generateQuiz';
import type { PipelineStage } from '../../pipeline/pipelineProgress';
import { logError } from '../../services/logError';
import { useServices } from '../../services/ServicesContext';
import { useImportDraftStore } from '../../store/importDraftStore';
import { CancellationError } from '../../tasks/TimeSlicer';
import { resolveContentLanguage } from './resolveContentLanguage';

interface Generation {
  stage: PipelineStage;
  percent: number;
  failure: { error: unknown } | null;
  retry(): void;
}

/**
 * Turns the import draft into a saved quiz and opens it. Leaving the screen
 * cancels the work and leaves nothing saved.
 */
export function useGeneration(): Generation {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { textExtractor } = useServices();
  const repository = useRepository();
  const queryClient = useQueryClient();
  const [stage, setStage] = useState<PipelineStage>('extracting');
  const [percent, setPercent] = useState(0);
  const [failure, setFailure] = useState<Generation['failure']>(null);

  async function buildQuiz(signal: AbortSignal): Promise<NewQuiz> {
    const { file, title, language, ...options } =
      useImportDraftStore.getState();
    if (!file) {
      throw new Error('Generation requires an import draft with a file');
    }
    const quiz = await generateQuiz(textExtractor, {
      source: file,
      fileName: file.name,
      questionCount: options.questionCount,
      pageRange: options.pageRange,
      signal,
      resolveLanguage: detected =>
        resolveContentLanguage(language, detected, t),
      onProgress: progress => {
        setStage(progress.stage);
        setPercent(Math.floor(100 * progress.fraction));
      },
    });
    return {
      title,
      sourceFileName: file.name ?? `${title}.${quiz.sourceType}`,
      sourceType: quiz.sourceType,
      contentLanguage: quiz.language,
      questions: quiz.questions,
    };
  }

  async function saveAndOpenQuiz(
    quiz: NewQuiz,
    signal: AbortSignal,
  ): Promise<void> {
    const quizId = await repository.createQuiz(quiz).catch(error => {
      showToast('error', t('errors.write'));
      throw error;
    });
    if (signal.aborted) {
      // Cancel was pressed during the write.
      await repository.deleteQuiz(quizId);
    } else {
      const generatedCount = quiz.questions.length;
      const isShort =
        generatedCount < useImportDraftStore.getState().questionCount;
      navigation.pop(2); // This screen and Import.
      navigation.push('QuizDetail', {
        quizId,
        shortfallCount: isShort ? generatedCount : undefined,
      });
    }
    await queryClient.invalidateQueries();
  }

  const runGeneration = useEffectEvent(async (signal: AbortSignal) => {
    try {
      await saveAndOpenQuiz(await buildQuiz(signal), signal);
    } catch (error) {
      if (error instanceof CancellationError) {
        // The learner declined in a dialog, unless this screen has already gone.
        if (navigation.isFocused()) {
          navigation.goBack();
        }
        return;
      }
      if (!(error instanceof ImportError)) {
        logError('runGeneration', error);
      }
      setFailure({ error });
    }
  });

  const isRunning = failure === null;
  useEffect(() => {
    const controller = new AbortController();
    if (isRunning) {
      runGeneration(controller.signal);
    }
    return () => controller.abort();
  }, [isRunning]);

  function retry(): void {
    setStage('extracting');
    setPercent(0);
    setFailure(null);
  }

  return { stage, percent, failure, retry };
}

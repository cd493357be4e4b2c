import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DialogContent } from '../../components/DialogContent';
import { LayersIcon, UsersIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import type { QuizWithQuestions } from '../../domain/entities';
import { createAnkiText } from '../../export/anki';
import { createExportFileName } from '../../export/fileName';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../services/ServicesContext';
import { openDialog } from '../../store/dialogStore';

interface Props {
  quiz: QuizWithQuestions;
  onClose(): void;
}

function ShareSheet({ quiz, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();

  async function shareQuizFile(): Promise<void> {
    const { serializeSharedQuiz } = await import('../../export/backupFile');
    await sharing.shareTextFile({
      fileName: createExportFileName(quiz.title, 'json'),
      mimeType: 'application/json',
      text: serializeSharedQuiz(quiz),
    });
    onClose();
  }

  async function shareAnkiFile(): Promise<void> {
    await sharing.shareTextFile({
      fileName: createExportFileName(quiz.title, 'txt'),
      mimeType: 'text/plain',
      text: createAnkiText(quiz),
    });
    onClose();
  }

  const quizShare = useExclusiveAction(shareQuizFile, t('errors.export'));
  const ankiShare = useExclusiveAction(shareAnkiFile, t('errors.export'));
  return (
    <DialogContent title={t('share.title')}>
      <View>
        <ListRow
          icon={UsersIcon}
          title={t('share.quiz')}
          subtitle={t('share.quizDetail')}
          isBusy={quizShare.isPending}
          onPress={quizShare.run}
        />
        <ListRow
          icon={LayersIcon}
          title={t('share.anki')}
          subtitle={t('share.ankiDetail')}
          isBusy={ankiShare.isPending}
          onPress={ankiShare.run}
        />
      </View>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </DialogContent>
  );
}

export function openShareSheet(quiz: QuizWithQuestions): void {
  openDialog(close => <ShareSheet quiz={quiz} onClose={close} />, 'bottom');
}

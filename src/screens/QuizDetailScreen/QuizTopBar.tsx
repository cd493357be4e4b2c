import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { PencilIcon, Share2Icon, Trash2Icon } from '../../components/icons';
import { TopBar } from '../../components/TopBar';
import type { QuizWithQuestions } from '../../domain/entities';
import { useDeleteActions } from '../../hooks/useDeleteActions';
import { SIZE } from '../../theme/tokens';
import { openRenameDialog } from './RenameDialog';
import { openShareSheet } from './ShareSheet';

export function QuizTopBar({
  quiz,
}: {
  quiz: QuizWithQuestions;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteQuiz } = useDeleteActions();

  async function deleteAndLeave(): Promise<void> {
    if ((await deleteQuiz(quiz)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <TopBar>
      <IconButton
        icon={Share2Icon}
        iconSize={SIZE.icon}
        label={t('share.title')}
        onPress={() => openShareSheet(quiz)}
      />
      <IconButton
        icon={PencilIcon}
        iconSize={SIZE.icon}
        label={t('quiz.rename')}
        onPress={() => openRenameDialog(quiz)}
      />
      <IconButton
        icon={Trash2Icon}
        iconSize={SIZE.icon}
        label={t('quiz.delete')}
        onPress={deleteAndLeave}
      />
    </TopBar>
  );
}

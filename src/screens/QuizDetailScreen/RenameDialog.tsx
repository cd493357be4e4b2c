import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogActions } from '../../components/DialogActions';
import { DialogContent } from '../../components/DialogContent';
import { TitleField } from '../../components/TitleField';
import type { Quiz } from '../../domain/entities';
import { validateTitle } from '../../domain/title';
import { useWrite } from '../../hooks/queries/useWrite';
import { openDialog } from '../../store/dialogStore';

interface Props {
  quiz: Quiz;
  onClose(): void;
}

function RenameDialog({ quiz, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [title, setTitle] = useState(quiz.title);
  const rename = useWrite(repository => repository.renameQuiz(quiz.id, title));

  async function saveTitle(): Promise<void> {
    if (validateTitle(title) === null && (await rename.run()).isDone) {
      onClose();
    }
  }

  return (
    <DialogContent title={t('quiz.rename')}>
      <TitleField
        autoFocus
        title={title}
        onChange={setTitle}
        onSubmitEditing={saveTitle}
      />
      <DialogActions
        confirmLabel={t('common.save')}
        isBusy={rename.isPending}
        onConfirm={saveTitle}
        onCancel={onClose}
      />
    </DialogContent>
  );
}

export function openRenameDialog(quiz: Quiz): void {
  openDialog(close => <RenameDialog quiz={quiz} onClose={close} />);
}

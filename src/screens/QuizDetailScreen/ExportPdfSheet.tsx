import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogActions } from '../../components/DialogActions';
import { DialogContent } from '../../components/DialogContent';
import { ShareIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import type { QuizWithQuestions } from '../../domain/entities';
import { createExportFileName } from '../../export/fileName';
import { createWorksheetHtml, getPaperSize } from '../../export/worksheet';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../services/ServicesContext';
import { openDialog } from '../../store/dialogStore';

interface Props {
  quiz: QuizWithQuestions;
  onClose(): void;
}

function ExportPdfSheet({ quiz, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { sharing, locale } = useServices();
  const [includeAnswerKey, setIncludeAnswerKey] = useState(true);

  async function shareWorksheet(): Promise<void> {
    const paperSize = getPaperSize(locale.getCountryCode());
    const labels = t('worksheet', { returnObjects: true });
    await sharing.sharePdf({
      fileName: createExportFileName(quiz.title, 'pdf'),
      html: createWorksheetHtml(quiz, { includeAnswerKey, paperSize, labels }),
      paperSize,
    });
    onClose();
  }
  const worksheetShare = useExclusiveAction(shareWorksheet, t('errors.export'));

  return (
    <DialogContent
      icon={ShareIcon}
      title={t('quiz.exportPdf')}
      message={t('share.pdfMessage')}
    >
      <ListRow title={t('share.includeAnswerKey')}>
        <Toggle
          label={t('share.includeAnswerKey')}
          isOn={includeAnswerKey}
          onChange={setIncludeAnswerKey}
        />
      </ListRow>
      <DialogActions
        confirmLabel={t('share.export')}
        isBusy={worksheetShare.isPending}
        onConfirm={worksheetShare.run}
        onCancel={onClose}
      />
    </DialogContent>
  );
}

export function openExportPdfSheet(quiz: QuizWithQuestions): void {
  openDialog(close => <ExportPdfSheet quiz={quiz} onClose={close} />, 'bottom');
}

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
import { ActionTile } from './ActionTile';

interface ExportOptions {
  includeAnswerKey: boolean;
}

interface SheetProps {
  /** Called without `options` on Cancel. */
  onClose(options?: ExportOptions): void;
}

function ExportOptionsSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [includeAnswerKey, setIncludeAnswerKey] = useState(true);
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
        onConfirm={() => onClose({ includeAnswerKey })}
        onCancel={onClose}
      />
    </DialogContent>
  );
}

export function ExportPdfTile({
  quiz,
}: {
  quiz: QuizWithQuestions;
}): ReactElement {
  const { t } = useTranslation();
  const { sharing, locale } = useServices();

  async function shareWorksheet(options: ExportOptions): Promise<void> {
    const paperSize = getPaperSize(locale.getCountryCode());
    const labels = t('worksheet', { returnObjects: true });
    await sharing.sharePdf({
      fileName: createExportFileName(quiz.title, 'pdf'),
      html: createWorksheetHtml(quiz, { ...options, paperSize, labels }),
      paperSize,
    });
  }
  const worksheetShare = useExclusiveAction(shareWorksheet, t('errors.export'));

  async function exportPdf(): Promise<void> {
    const options = await openDialog<ExportOptions>(
      close => <ExportOptionsSheet onClose={close} />,
      'bottom',
    );
    if (options) {
      await worksheetShare.run(options);
    }
  }

  return (
    <ActionTile
      icon={ShareIcon}
      label={t('quiz.exportPdf')}
      isBusy={worksheetShare.isPending}
      onPress={exportPdf}
    />
  );
}

import { generatePDF } from 'react-native-html-to-pdf';
import { PAGE_MARGIN_PT } from '../../export/worksheetStyle';
import { createTaskQueue } from '../../tasks/createTaskQueue';
import type { PaperSize } from '../DeviceServices';
import { getFileSize } from './fileSystem';
import { createExportName } from './temporaryFiles';

/** Above Android's own 30 s, so that it is idle again before the next job. iOS has none. */
const PRINT_TIMEOUT_MS = 35_000;

/** Android rejects an overlapping job, and iOS drops the earlier promise. */
const enqueueTask = createTaskQueue();

function rejectOnTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves with the path of a temporary PDF file. */
export function printPdf(html: string, paperSize: PaperSize): Promise<string> {
  return enqueueTask(async () => {
    // With a `directory`, Android would write to storage that cannot be shared.
    const { filePath } = await rejectOnTimeout(
      generatePDF({
        html,
        fileName: createExportName(),
        width: paperSize.widthPt,
        height: paperSize.heightPt,
        // These apply to iOS only; Android takes them from the CSS.
        padding: PAGE_MARGIN_PT,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      }),
    );
    // iOS resolves even if it could not write the file.
    if ((await getFileSize(filePath)) === 0) {
      throw new Error('generatePDF wrote an empty file');
    }
    return filePath;
  });
}

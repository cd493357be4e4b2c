import Share from 'react-native-share';
import type { ShareService } from '../DeviceServices';
import { logError } from '../logError';
import { convertPathToUri } from './filePath';
import { moveFile, writeTextFile } from './fileSystem';
import { printPdf } from './pdfPrinter';
import { createExportPath } from './temporaryFiles';

/**
 * Does not wait for the result, which may never arrive. The file stays until
 * the next launch, because the receiving app can read it at any time.
 */
function openShareSheet(path: string, mimeType: string): void {
  Share.open({
    url: convertPathToUri(path),
    type: mimeType,
    failOnCancel: false,
  }).catch(error => logError('Share.open', error));
}

export const shareService: ShareService = {
  async sharePdf({ fileName, html, paperSize }) {
    const path = await createExportPath(fileName);
    await moveFile(await printPdf(html, paperSize), path);
    openShareSheet(path, 'application/pdf');
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const path = await createExportPath(fileName);
    await writeTextFile(path, text);
    openShareSheet(path, mimeType);
  },
};

import type { ShareService } from '../../src/services/DeviceServices';

/** A download stands in for the share sheet, and the print dialog for a PDF. */
export const browserSharing: ShareService = {
  async sharePdf({ html }) {
    document.getElementById('print-frame')?.remove();
    const frame = document.createElement('iframe');
    frame.id = 'print-frame';
    frame.hidden = true;
    frame.srcdoc = html;
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

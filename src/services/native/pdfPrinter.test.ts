import { generatePDF } from 'react-native-html-to-pdf';
import { addFile, clearFiles } from '../../../test/native/support/fakeBlobUtil';
import { createWorksheetStyle } from '../../export/worksheetStyle';
import { printPdf } from './pdfPrinter';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/native/support/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('uuid', () => ({ v4: require('node:crypto').randomUUID }));

const A4 = { widthPt: 595, heightPt: 842 };
const generatePdfMock = jest.mocked(generatePDF);

beforeEach(() => {
  jest.useFakeTimers();
  clearFiles();
  addFile('/tmp/printed.pdf', '%PDF');
  generatePdfMock
    .mockReset()
    .mockResolvedValue({ filePath: '/tmp/printed.pdf' });
});
afterEach(() => jest.useRealTimers());

describe('printPdf', () => {
  it('prints on white paper of the given size', async () => {
    await printPdf('<p>Cells</p>', A4);
    expect(generatePdfMock.mock.calls[0][0]).toMatchObject({
      html: '<p>Cells</p>',
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    });
  });

  it('passes no directory, which Android could not share from', async () => {
    await printPdf('<p>Cells</p>', A4);
    expect(generatePdfMock.mock.calls[0][0]).not.toHaveProperty('directory');
  });

  it("pads iOS pages by the worksheet's CSS margin", async () => {
    await printPdf('<p>Cells</p>', A4);
    const { padding } = generatePdfMock.mock.calls[0][0];
    expect(createWorksheetStyle(A4)).toContain(`margin: ${padding}pt;`);
  });

  it('starts a job only after the previous one has finished', async () => {
    generatePdfMock.mockImplementationOnce(
      () =>
        new Promise(resolve =>
          setTimeout(resolve, 1000, { filePath: '/tmp/printed.pdf' }),
        ),
    );
    printPdf('first', A4);
    printPdf('second', A4);
    await jest.advanceTimersByTimeAsync(999);
    expect(generatePdfMock).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(generatePdfMock).toHaveBeenCalledTimes(2);
  });

  it('rejects a job that never settles', async () => {
    generatePdfMock.mockReturnValueOnce(new Promise(() => {}));
    const outcome = printPdf('first', A4).catch(error => error.message);
    await jest.advanceTimersByTimeAsync(35_000);
    expect(await outcome).toBe('generatePDF exceeded 35000 ms');
  });

  it('prints again after a failed job', async () => {
    generatePdfMock.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
    await expect(printPdf('first', A4)).rejects.toThrow('PDF_WRITE_FAILED');
    expect(await printPdf('second', A4)).toBe('/tmp/printed.pdf');
  });

  it('rejects when the file was not written', async () => {
    clearFiles();
    await expect(printPdf('first', A4)).rejects.toThrow('No such file');
  });

  it('rejects when the file is empty', async () => {
    addFile('/tmp/printed.pdf', '');
    await expect(printPdf('first', A4)).rejects.toThrow(
      'generatePDF wrote an empty file',
    );
  });
});

import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {
  addFile,
  clearFiles,
  listFiles,
  readText,
} from '../../../test/native/support/fakeBlobUtil';
import { shareService } from './shareService';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/native/support/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('uuid', () => ({ v4: require('node:crypto').randomUUID }));

const openMock = jest.mocked(Share.open);
const PDF_DOCUMENT = {
  fileName: 'Cells.pdf',
  html: '<p>Cells</p>',
  paperSize: { widthPt: 595, heightPt: 842 },
};
const TEXT_FILE = {
  fileName: 'Größe #1?.txt',
  mimeType: 'text/plain',
  text: 'Größe\t5 µm',
} as const;

beforeEach(() => {
  jest.restoreAllMocks();
  clearFiles();
  openMock.mockReset().mockResolvedValue({ success: true, message: '' });
  jest.mocked(generatePDF).mockImplementation(async () => {
    addFile('/tmp/printed.pdf', '%PDF');
    return { filePath: '/tmp/printed.pdf' };
  });
});

describe('sharePdf', () => {
  it('shares the PDF from the cache under its readable name', async () => {
    await shareService.sharePdf(PDF_DOCUMENT);
    expect(openMock).toHaveBeenCalledWith({
      url: expect.stringMatching(
        /^file:\/\/\/app%20data\/Caches\/[^/]+\/Cells\.pdf$/,
      ),
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('keeps both files when one name is exported twice', async () => {
    await shareService.sharePdf(PDF_DOCUMENT);
    await shareService.sharePdf(PDF_DOCUMENT);
    expect(listFiles().map(readText)).toEqual(['%PDF', '%PDF']);
  });

  it('opens no share sheet when printing fails', async () => {
    jest.mocked(generatePDF).mockRejectedValue(new Error('PDF_LAYOUT_FAILED'));
    await expect(shareService.sharePdf(PDF_DOCUMENT)).rejects.toThrow(
      'PDF_LAYOUT_FAILED',
    );
    expect(openMock).not.toHaveBeenCalled();
  });
});

describe('shareTextFile', () => {
  it('writes the text as UTF-8', async () => {
    await shareService.shareTextFile(TEXT_FILE);
    expect(listFiles().map(readText)).toEqual(['Größe\t5 µm']);
  });

  it('percent-encodes the file name in the URL', async () => {
    await shareService.shareTextFile(TEXT_FILE);
    expect(openMock.mock.calls[0][0].url?.split('/').pop()).toBe(
      'Gr%C3%B6%C3%9Fe%20%231%3F.txt',
    );
  });

  it('resolves when the learner dismisses the sheet', async () => {
    openMock.mockResolvedValue({
      success: false,
      dismissedAction: true,
      message: '',
    });
    await expect(
      shareService.shareTextFile(TEXT_FILE),
    ).resolves.toBeUndefined();
  });

  it('resolves when the sheet never reports a result', async () => {
    openMock.mockReturnValue(new Promise(() => {}));
    await expect(
      shareService.shareTextFile(TEXT_FILE),
    ).resolves.toBeUndefined();
  });

  it('logs an error of the sheet without the file name', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    openMock.mockRejectedValue(new Error('No app can open Biology.txt'));
    await shareService.shareTextFile(TEXT_FILE);
    expect(consoleError).toHaveBeenCalledWith('Share.open failed with Error');
  });
});

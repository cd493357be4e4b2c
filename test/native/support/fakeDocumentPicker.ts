import { addFile } from './fakeBlobUtil';

/** The JavaScript surface of @react-native-documents/picker, with Android's types. */
export const fakeDocumentPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {
    pdf: 'application/pdf',
    docx: 'application/docx',
    plainText: 'text/plain',
    json: 'application/json',
  },
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: (error: object) => 'code' in error,
};

export function mockSuccessfulCopy(content: string) {
  fakeDocumentPicker.keepLocalCopy
    .mockReset()
    .mockImplementation(async ({ files: [{ fileName }] }) => {
      addFile(`/app data/Caches/copy/${fileName}`, content);
      return [
        {
          status: 'success',
          localUri: `file:///app%20data/Caches/copy/${fileName}`,
        },
      ];
    });
}

/** The library resolves, rather than rejects, when a copy fails. */
export function mockFailedCopy(copyError: string) {
  fakeDocumentPicker.keepLocalCopy
    .mockReset()
    .mockResolvedValue([{ status: 'error', copyError }]);
}

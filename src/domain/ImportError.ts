export type ImportErrorCode =
  | 'file-too-large'
  | 'too-many-pages'
  | 'insufficient-text'
  | 'no-text-layer'
  | 'password-protected'
  | 'corrupt'
  | 'unsupported-format'
  | 'unsupported-encoding'
  | 'too-few-questions';

/** Narrows a code whose causes need different messages. */
export type ImportErrorDetail =
  /** `unsupported-format`: a Word 97-2003 binary file. */
  | 'legacy-word'
  /** `file-too-large`: the DOCX exceeds the limit once unzipped. */
  | 'unzipped-size'
  /** `file-too-large`: the extracted text exceeds the length limit. */
  | 'text-length';

/** A failure caused by the document, which the learner can act on. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly detail: ImportErrorDetail | undefined;

  constructor(
    code: ImportErrorCode,
    message: string,
    options: { detail?: ImportErrorDetail; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'ImportError';
    this.code = code;
    this.detail = options.detail;
  }
}

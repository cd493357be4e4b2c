import type { SourceType } from '../domain/entities';
import type { ByteSource } from './TextExtractor';

/** The PDF header may follow up to 1,024 bytes of other data. */
const HEADER_SIZE_BYTES = 1024;

const PDF_SIGNATURE = /%PDF-\d\.\d[ \t]*[\r\n%]|^%PDF-/;
const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
const UTF16_BYTE_ORDER_MARK = /^(?:\xff\xfe|\xfe\xff)/;

/** Formats that would otherwise pass as text: RTF, PostScript, HTML and XML. */
const MARKUP_SIGNATURE =
  /^(?:\xef\xbb\xbf)?\s*(?:\{\\rtf|%!PS|<\?xml\s|<!doctype html|<html[\s>]|MIME-Version:)/i;

/** Control bytes that no text contains; a terminal's BEL, BS and ESC may occur. */
// eslint-disable-next-line no-control-regex
const BINARY_BYTES = /[\x00-\x06\x0e-\x19\x1c-\x1f]/g;
const MAX_BINARY_BYTE_SHARE = 0.02;

/** Latin text in UTF-16 or UTF-32 without a byte order mark. */
// eslint-disable-next-line no-control-regex
const WIDE_CHARACTERS = /(?:[ -~]\x00{1,3}){24}/;

export type FileSignature =
  | SourceType
  /** Microsoft's OLE container: a legacy Office file or an encrypted DOCX. */
  | 'compound-file'
  | 'wide-text'
  | 'markup'
  | 'binary';

export function convertBytesToLatin1(bytes: Uint8Array): string {
  return Reflect.apply(String.fromCharCode, null, bytes);
}

/** Classifies a file by its first bytes. Every ZIP archive counts as `docx`. */
export async function readFileSignature(
  source: ByteSource,
): Promise<FileSignature> {
  if (source.size === 0) {
    return 'txt';
  }
  const header = convertBytesToLatin1(
    await source.readRange(0, Math.min(source.size, HEADER_SIZE_BYTES)),
  );
  if (header.startsWith(ZIP_SIGNATURE)) {
    return 'docx';
  }
  if (header.startsWith(COMPOUND_FILE_SIGNATURE)) {
    return 'compound-file';
  }
  if (PDF_SIGNATURE.test(header)) {
    return 'pdf';
  }
  if (MARKUP_SIGNATURE.test(header)) {
    return 'markup';
  }
  const binaryByteCount = header.match(BINARY_BYTES)?.length ?? 0;
  if (
    UTF16_BYTE_ORDER_MARK.test(header) ||
    binaryByteCount <= header.length * MAX_BINARY_BYTE_SHARE
  ) {
    return 'txt';
  }
  return WIDE_CHARACTERS.test(header) ? 'wide-text' : 'binary';
}

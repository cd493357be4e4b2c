import { cleanText, collapseWhitespace, truncateText } from '../domain/text';

const FALLBACK_NAME = 'Pagelight';
/** Android's PDF converter rejects a shorter name. */
const MIN_NAME_LENGTH = 3;
/**
 * At most 180 bytes of UTF-8, which leaves room for the extension and the PDF
 * converter's random suffix within a file system's 255.
 */
const MAX_NAME_LENGTH = 60;

/** Reserved in file names or URLs, control characters and bidirectional overrides. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
/** A leading dot hides a file, and Windows drops a trailing one. */
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

/** `extension` has no dot: `pdf`, `txt` or `json`. */
export function createExportFileName(title: string, extension: string): string {
  const safeTitle = collapseWhitespace(
    cleanText(title).normalize('NFC').replace(UNSAFE_CHARACTERS, ' '),
  );
  const name = truncateText(safeTitle, MAX_NAME_LENGTH).replace(
    OUTER_DOTS_AND_SPACES,
    '',
  );
  const paddedName =
    name.length < MIN_NAME_LENGTH ? `${FALLBACK_NAME} ${name}`.trim() : name;
  return `${paddedName}.${extension}`;
}

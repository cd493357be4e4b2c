const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_SIZE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 300;

/** Applies to each XML part of a DOCX; its images are never unzipped. */
export const MAX_UNZIPPED_SIZE_BYTES = 50 * BYTES_PER_MEGABYTE;

/** In UTF-16 code units. */
export const MIN_TEXT_LENGTH = 300;

/** In UTF-16 code units; about 5 times the text of a 300-page textbook. */
export const MAX_TEXT_LENGTH = 5_000_000;

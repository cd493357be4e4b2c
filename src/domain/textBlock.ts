/** Half-open range of UTF-16 offsets into `TextBlock.text`. */
export interface TextSpan {
  start: number;
  end: number;
}

/** The unit of text that extraction passes to generation. */
export interface TextBlock {
  kind: 'paragraph' | 'heading' | 'list-item' | 'table-cell';
  /** NFC, trimmed, single-spaced, without line breaks or list markers. */
  text: string;
  /** Bold or italic ranges, in ascending order. */
  emphasis: TextSpan[];
  /** 1-based PDF page on which the block starts; null for other formats. */
  page: number | null;
  /** For a block that continues on later pages: where each of them starts. */
  pageBreaks?: { offset: number; page: number }[];
  /** For a table cell: its 0-based column. Column 0 starts a new row. */
  columnIndex?: number;
}

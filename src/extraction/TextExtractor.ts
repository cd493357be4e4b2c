import type { SourceType } from '../domain/entities';
import type { TextBlock } from '../domain/textBlock';
import type { TimeSlicer } from '../tasks/TimeSlicer';

/** Random access to a file's bytes. */
export interface ByteSource {
  size: number;
  /**
   * Reads the half-open range `start..end`. A phone decodes it from base64 in
   * one synchronous step, so callers keep ranges small and yield between them.
   */
  readRange(start: number, end: number): Promise<Uint8Array>;
}

/** 1-based and inclusive. */
export interface PageRange {
  first: number;
  last: number;
}

export interface DocumentInfo {
  sourceType: SourceType;
  /** Null outside PDFs. */
  pageCount: number | null;
}

export interface ExtractedDocument extends DocumentInfo {
  blocks: TextBlock[];
}

export interface ExtractionOptions {
  /** Null when the file arrived through "Open with", which gives no name. */
  fileName: string | null;
  /** Applies to PDFs; all pages when omitted. */
  pageRange?: PageRange;
  slicer: TimeSlicer;
  /** Receives the completed share of the work, in 0..1. */
  onProgress(fraction: number): void;
}

/** Both methods reject with `ImportError` or `CancellationError`. */
export interface TextExtractor {
  /** Checks the size, signature and page limit without reading any text. */
  inspectDocument(
    source: ByteSource,
    options: Pick<ExtractionOptions, 'fileName' | 'slicer'>,
  ): Promise<DocumentInfo>;
  extractText(
    source: ByteSource,
    options: ExtractionOptions,
  ): Promise<ExtractedDocument>;
}

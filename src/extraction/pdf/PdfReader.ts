import type {
  PDFDataRangeTransport,
  PDFDocumentLoadingTask,
  TextItem,
  TextStyle,
} from 'unpdf/pdfjs';
import { ImportError } from '../../domain/ImportError';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import type { ByteSource } from '../TextExtractor';
import { loadPdfJs, type PdfJs } from './loadPdfJs';

interface TextChunk {
  items: TextItem[];
  styles: Record<string, TextStyle>;
}

export interface PageContent {
  items: TextItem[];
  /** The page's box in PDF user space: left, bottom, right, top. */
  view: number[];
  type3FontNames: ReadonlySet<string>;
}

const RANGE_CHUNK_BYTES = 32 * 1024;
const MAX_READ_BYTES = 256 * 1024;

/** Turns off everything that renders, fetches or compiles code. */
const TEXT_ONLY_OPTIONS = {
  disableFontFace: true,
  isImageDecoderSupported: false,
  isOffscreenCanvasSupported: false,
  useSystemFonts: false,
  useWasm: false,
  useWorkerFetch: false,
};

function convertPdfJsError(cause: unknown): ImportError {
  return cause instanceof Error && cause.name === 'PasswordException'
    ? new ImportError('password-protected', 'The PDF has a user password', {
        cause,
      })
    : new ImportError('corrupt', `pdf.js cannot parse the file: ${cause}`, {
        cause,
      });
}

/** An open PDF. pdf.js reads only the byte ranges that it needs. */
export class PdfReader {
  private readonly source: ByteSource;
  private readonly slicer: TimeSlicer;
  /** Not cancellable, because pdf.js cannot be closed cleanly during a read. */
  private readonly readSlicer = new TimeSlicer();
  private readonly loadingTask: PDFDocumentLoadingTask;
  private rejectPendingCall: (error: unknown) => void = () => {};

  private constructor(pdfJs: PdfJs, source: ByteSource, slicer: TimeSlicer) {
    this.source = source;
    this.slicer = slicer;
    this.loadingTask = pdfJs.getDocument({
      ...TEXT_ONLY_OPTIONS,
      range: this.createTransport(pdfJs),
      rangeChunkSize: RANGE_CHUNK_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      verbosity: pdfJs.VerbosityLevel.ERRORS,
    });
  }

  /** The caller must `close` the reader. */
  static async open(
    source: ByteSource,
    slicer: TimeSlicer,
  ): Promise<PdfReader> {
    return new PdfReader(await loadPdfJs(), source, slicer);
  }

  async countPages(): Promise<number> {
    const { numPages } = await this.awaitPdfJs(this.loadingTask.promise);
    this.slicer.throwIfCancelled();
    return numPages;
  }

  /** Streams the page, so that a dense one yields and can be cancelled. */
  async readPage(pageNumber: number): Promise<PageContent> {
    const page = await this.awaitPdfJs(
      this.loadingTask.promise.then(pdf => pdf.getPage(pageNumber)),
    );
    const stream: ReadableStream<TextChunk> = page.streamTextContent({
      disableNormalization: true,
    });
    const streamReader = stream.getReader();
    const items: TextItem[] = [];
    const type3FontNames = new Set<string>();
    for (;;) {
      const chunk = await this.awaitPdfJs(streamReader.read());
      if (chunk.done) {
        break;
      }
      items.push(...chunk.value.items);
      for (const [fontName, { ascent }] of Object.entries(chunk.value.styles)) {
        // Only Type 3 fonts have no metrics.
        if (!Number.isFinite(ascent)) {
          type3FontNames.add(fontName);
        }
      }
      await this.slicer.yieldIfExpired();
    }
    page.cleanup();
    return { items, view: page.view, type3FontNames };
  }

  close(): Promise<void> {
    return this.loadingTask.destroy();
  }

  /**
   * The range transport cannot report a failure to pdf.js, which would wait
   * forever, so a failed read rejects the pending call instead.
   */
  private awaitPdfJs<T>(call: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.rejectPendingCall = reject;
      call.then(resolve, error => reject(convertPdfJsError(error)));
    });
  }

  private createTransport(pdfJs: PdfJs): PDFDataRangeTransport {
    const transport = new pdfJs.PDFDataRangeTransport(this.source.size, null);
    transport.requestDataRange = (start, end) => {
      this.readInSlices(start, end)
        .then(bytes => transport.onDataRange(start, bytes))
        .catch(error => this.rejectPendingCall(error));
    };
    return transport;
  }

  private async readInSlices(start: number, end: number): Promise<Uint8Array> {
    if (end - start <= MAX_READ_BYTES) {
      return this.readSlice(start, end);
    }
    const bytes = new Uint8Array(end - start);
    for (let offset = start; offset < end; offset += MAX_READ_BYTES) {
      const sliceEnd = Math.min(offset + MAX_READ_BYTES, end);
      bytes.set(await this.readSlice(offset, sliceEnd), offset - start);
    }
    return bytes;
  }

  private async readSlice(start: number, end: number): Promise<Uint8Array> {
    await this.readSlicer.yieldIfExpired();
    return this.source.readRange(start, end);
  }
}

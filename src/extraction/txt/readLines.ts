import { ImportError } from '../../domain/ImportError';
import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { assertMaxTextLength } from '../assertTextLength';
import { readChunks, splitBytes } from '../readAllBytes';
import { MAX_BLOCK_LENGTH, measureFittingLength } from '../text/blockLength';
import { createTextDecoder, type StreamDecoder } from '../text/decodeText';
import type { ByteSource } from '../TextExtractor';

/** UTF-8 needs at most 3 bytes for each UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;
const DECODED_SLICE_BYTES = 16 * 1024;

const OTHER_LINE_ENDS = /\r{1,2}\n|[\r\v\x85\u2028]/g;
const PARAGRAPH_ENDS = /[\f\u2029]/g;
const TRAILING_CARRIAGE_RETURNS = /\r{0,2}$/;

/** Signs of text that was decoded wrongly before it was saved as UTF-8. */
// eslint-disable-next-line no-control-regex
const DAMAGED_CHARACTERS = /\ufffd|\x00[^\x00]|Ã[\xa0-\xbf]|â€/g;
const MAX_DAMAGED_SHARE = 0.002;
const TOLERATED_DAMAGED_COUNT = 2;

function createEncodingError(message: string, cause?: unknown): ImportError {
  return new ImportError('unsupported-encoding', message, { cause });
}

/** Splits text that arrives in pieces into lines of bounded length. */
class LineSplitter {
  private readonly onLine: (line: string) => void;
  private incompleteLine = '';
  /** May be the first part of a CRLF whose LF is in the next piece. */
  private carriageReturns = '';

  constructor(onLine: (line: string) => void) {
    this.onLine = onLine;
  }

  write(piece: string): void {
    const text = this.carriageReturns + piece;
    this.carriageReturns =
      TRAILING_CARRIAGE_RETURNS.exec(text.slice(-2))?.[0] ?? '';
    const [continuation, ...lines] = text
      .slice(0, text.length - this.carriageReturns.length)
      .replace(OTHER_LINE_ENDS, '\n')
      .replace(PARAGRAPH_ENDS, '\n\n')
      .split('\n');
    this.append(continuation);
    lines.forEach(line => {
      this.end();
      this.append(line);
    });
  }

  end(): void {
    this.onLine(this.incompleteLine);
    this.incompleteLine = '';
  }

  private append(text: string): void {
    this.incompleteLine += text;
    while (this.incompleteLine.length > MAX_BLOCK_LENGTH) {
      const length = measureFittingLength(this.incompleteLine, 0, 0);
      this.onLine(this.incompleteLine.slice(0, length));
      this.incompleteLine = this.incompleteLine.slice(length);
    }
  }
}

/** Without `bytes`, checks that the file did not end inside a character. */
function decodeStrictly(decoder: StreamDecoder, bytes?: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: bytes !== undefined });
  } catch (cause) {
    throw createEncodingError(
      `The file is not valid ${decoder.encoding}`,
      cause,
    );
  }
}

/** Decodes the file and returns its lines, whichever line ends it uses. */
export async function readLines(
  source: ByteSource,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<string[]> {
  assertMaxTextLength(Math.floor(source.size / MAX_BYTES_PER_CODE_UNIT) - 1);
  const lines: string[] = [];
  const splitter = new LineSplitter(line => lines.push(line));
  let decoder: StreamDecoder | undefined;
  let textLength = 0;
  let damagedCount = 0;

  await readChunks(source, slicer, async (chunk, offset) => {
    await forEachInSlices(
      splitBytes(chunk, DECODED_SLICE_BYTES),
      slicer,
      bytes => {
        decoder ??= createTextDecoder(bytes, { fatal: true });
        const text = decodeStrictly(decoder, bytes);
        textLength += text.length;
        assertMaxTextLength(textLength);
        damagedCount += text.match(DAMAGED_CHARACTERS)?.length ?? 0;
        splitter.write(text);
      },
    );
    onProgress((offset + chunk.length) / source.size);
  });
  if (decoder) {
    decodeStrictly(decoder);
  }
  splitter.end();

  if (
    damagedCount >
    Math.max(TOLERATED_DAMAGED_COUNT, textLength * MAX_DAMAGED_SHARE)
  ) {
    throw createEncodingError(
      `${damagedCount} of ${textLength} characters are NUL, U+FFFD or mojibake`,
    );
  }
  return lines;
}

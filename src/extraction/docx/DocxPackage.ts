import JSZip from 'jszip';
import { ImportError } from '../../domain/ImportError';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { createTextDecoder, type StreamDecoder } from '../text/decodeText';
import { assertUnzippedSize, type DeclaredSizes } from './inspectDocx';
import { unzipEntry } from './unzipEntry';
import { XmlStream, type XmlHandler } from './XmlStream';

/** Part names are case-insensitive, and some writers use backslashes. */
function normalizePartName(name: string): string {
  return name.replace(/\\/g, '/').toLowerCase();
}

function resolveTarget(directory: string, target: string): string {
  const segments = target.startsWith('/') ? [] : directory.split('/');
  for (const segment of target.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else {
      segments.push(segment);
    }
  }
  return segments.filter(segment => !/^\.?$/.test(segment)).join('/');
}

function convertZipError(cause: Error): ImportError {
  return new ImportError(
    /encrypted/i.test(cause.message) ? 'password-protected' : 'corrupt',
    `Cannot open the ZIP archive: ${cause.message}`,
    { cause },
  );
}

/** The XML parts of an Open XML package. */
export class DocxPackage {
  private readonly entries = new Map<string, JSZip.JSZipObject>();
  private readonly declaredSizes: DeclaredSizes;
  private readonly slicer: TimeSlicer;

  private constructor(
    archive: JSZip,
    declaredSizes: DeclaredSizes,
    slicer: TimeSlicer,
  ) {
    archive.forEach((name, entry) =>
      this.entries.set(normalizePartName(name), entry),
    );
    this.declaredSizes = declaredSizes;
    this.slicer = slicer;
  }

  static async open(
    bytes: Uint8Array,
    declaredSizes: DeclaredSizes,
    slicer: TimeSlicer,
  ): Promise<DocxPackage> {
    const archive = await JSZip.loadAsync(bytes).catch((error: Error) => {
      throw convertZipError(error);
    });
    return new DocxPackage(archive, declaredSizes, slicer);
  }

  hasPart(partName: string): boolean {
    return this.entries.has(partName);
  }

  /**
   * Finds the part that `sourcePartName` ('' for the package) refers to with a
   * relationship whose type URI ends in `type`.
   */
  async findRelatedPart(
    sourcePartName: string,
    type: 'officeDocument' | 'styles',
  ): Promise<string | undefined> {
    const nameStart = sourcePartName.lastIndexOf('/') + 1;
    const directory = sourcePartName.slice(0, nameStart);
    const relationshipsName = `${directory}_rels/${sourcePartName.slice(
      nameStart,
    )}.rels`;
    let target: string | undefined;
    if (this.hasPart(relationshipsName)) {
      await this.parsePart(relationshipsName, {
        openElement(_name, getAttributes) {
          const { Type, Target } = getAttributes();
          target ??= Type?.endsWith(`/${type}`) ? Target : undefined;
        },
      });
    }
    return target && resolveTarget(directory, normalizePartName(target));
  }

  async parsePart(
    partName: string,
    handler: XmlHandler,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const entry = this.entries.get(partName);
    if (!entry || entry.dir) {
      throw new ImportError('corrupt', `The package has no part ${partName}`);
    }
    const declaredSize = this.declaredSizes.get(partName) ?? Infinity;
    const xmlStream = new XmlStream(handler);
    let decoder: StreamDecoder | undefined;
    let sizeBytes = 0;
    await unzipEntry(entry, this.slicer, chunk => {
      sizeBytes += chunk.length;
      assertUnzippedSize(sizeBytes);
      if (sizeBytes > declaredSize) {
        throw new ImportError(
          'corrupt',
          `${partName} exceeds its declared size of ${declaredSize} bytes`,
        );
      }
      decoder ??= createTextDecoder(chunk, { fatal: false });
      xmlStream.write(decoder.decode(chunk, { stream: true }));
      onProgress?.(sizeBytes / Math.max(declaredSize, 1));
    });
    xmlStream.end();
  }
}

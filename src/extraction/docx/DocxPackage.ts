import { ImportError } from '../../domain/ImportError';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { createTextDecoder, type StreamDecoder } from '../text/decodeText';
import { assertUnzippedSize, normalizePartName } from './inspectDocx';
import { XmlStream, type XmlHandler } from './XmlStream';
import { unzipEntry, type ZipEntry } from './zipArchive';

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

/** The XML parts of an Open XML package, each unzipped only when it is parsed. */
export class DocxPackage {
  private readonly entries: Map<string, ZipEntry>;
  private readonly slicer: TimeSlicer;

  constructor(entries: Map<string, ZipEntry>, slicer: TimeSlicer) {
    this.entries = entries;
    this.slicer = slicer;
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
    if (!entry) {
      throw new ImportError('corrupt', `The package has no part ${partName}`);
    }
    assertUnzippedSize(entry);
    const xmlStream = new XmlStream(handler);
    let decoder: StreamDecoder | undefined;
    await unzipEntry(entry, this.slicer, (chunk, fraction) => {
      decoder ??= createTextDecoder(chunk, { fatal: false });
      xmlStream.write(decoder.decode(chunk, { stream: true }));
      onProgress?.(fraction);
    });
    xmlStream.end();
  }
}

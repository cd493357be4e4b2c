import { ImportError } from '../../domain/ImportError';
import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { MAX_UNZIPPED_SIZE_BYTES } from '../limits';
import type { ByteSource } from '../TextExtractor';
import { readZipEntries, type ZipEntry } from './zipArchive';

/** Entries of OpenDocument, EPUB, PowerPoint, Excel and Pages files. */
const FOREIGN_ENTRY = /^(?:mimetype$|ppt\/|xl\/|index\/.*\.iwa$)/;

/** Part names are case-insensitive, and some writers use backslashes. */
export function normalizePartName(name: string): string {
  return name.replace(/\\/g, '/').toLowerCase();
}

export function assertUnzippedSize({ name, unzippedSize }: ZipEntry): void {
  if (unzippedSize > MAX_UNZIPPED_SIZE_BYTES) {
    throw new ImportError(
      'file-too-large',
      `${name} must unzip to at most ${MAX_UNZIPPED_SIZE_BYTES} bytes, got ${unzippedSize}`,
      { detail: 'unzipped-size' },
    );
  }
}

/**
 * Returns the archive's entries by part name. Refuses a truncated or encrypted
 * archive, another ZIP-based format and a ZIP bomb, without unzipping anything.
 */
export async function inspectDocx(
  source: ByteSource,
  slicer: TimeSlicer,
): Promise<Map<string, ZipEntry>> {
  const entries = new Map<string, ZipEntry>();
  await forEachInSlices(await readZipEntries(source, slicer), slicer, entry => {
    const partName = normalizePartName(entry.name);
    if (FOREIGN_ENTRY.test(partName)) {
      throw new ImportError(
        'unsupported-format',
        `The ZIP archive has the entry ${entry.name}, which no DOCX has`,
      );
    }
    if (partName.endsWith('.xml')) {
      assertUnzippedSize(entry);
    }
    entries.set(partName, entry);
  });
  return entries;
}

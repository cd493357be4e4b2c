import { Parser } from 'htmlparser2';
import JSZip from 'jszip';
import type { TextBlock } from '../../domain/textBlock';
import { readAllBytes } from '../readAllBytes';
import { buildBlock, type TextRun } from '../text/buildBlock';
import type { ByteSource, ExtractionOptions } from '../TextExtractor';

export async function extractDocx(
  source: ByteSource,
  { slicer }: ExtractionOptions,
): Promise<TextBlock[]> {
  const archive = await JSZip.loadAsync(await readAllBytes(source, slicer));
  const xml = await archive.file('word/document.xml')?.async('string');
  const blocks: TextBlock[] = [];
  let runs: TextRun[] = [];
  let elementName = '';
  let isEmphasized = false;
  new Parser(
    {
      onopentagname(name) {
        elementName = name;
        isEmphasized = name !== 'w:r' && (isEmphasized || name === 'w:b');
      },
      ontext(text) {
        if (elementName === 'w:t') {
          runs.push({ text, isEmphasized });
        }
      },
      onclosetag(name) {
        if (name === 'w:p') {
          blocks.push(...[buildBlock('paragraph', runs) ?? []].flat());
          runs = [];
        }
      },
    },
    { xmlMode: true },
  ).end(xml);
  return blocks;
}

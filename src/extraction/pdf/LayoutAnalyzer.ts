import type { TextBlock } from '../../domain/textBlock';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { Vocabulary } from '../text/dehyphenation';
import { normalizeText } from '../text/normalizeText';
import { alignInitials } from './alignInitials';
import { attachAccents } from './attachAccents';
import { buildParagraphs } from './buildParagraphs';
import { buildSegments } from './buildSegments';
import { classifyParagraph } from './classifyParagraph';
import { createBlock, type BlockContext } from './createBlock';
import { createTextLayers } from './createTextLayers';
import { DocumentStyle } from './DocumentStyle';
import { flattenFormulas } from './flattenFormulas';
import { findFootnoteLabel } from './footnotes';
import { joinContinuations } from './joinParagraphs';
import type { PageLayout, Paragraph } from './layoutTypes';
import { LineJoiner } from './LineJoiner';
import type { PageContent } from './PdfReader';
import { removeDiagramLabels } from './removeDiagramLabels';
import { removeOverprints } from './removeOverprints';
import { repairBitmapFonts } from './repairBitmapFonts';
import { RunningTextFilter } from './RunningTextFilter';
import { splitRegions } from './splitRegions';

/** Turns positioned text into blocks. docs/pdf-layout.md describes the stages. */
export class LayoutAnalyzer {
  private readonly slicer: TimeSlicer;
  private readonly pages: PageLayout[] = [];
  private readonly context: BlockContext;

  constructor(slicer: TimeSlicer) {
    const vocabulary = new Vocabulary();
    this.slicer = slicer;
    this.context = {
      style: new DocumentStyle(),
      vocabulary,
      lineJoiner: new LineJoiner(vocabulary),
      footnoteLabelsByPage: new Map(),
    };
  }

  async addPage(content: PageContent, pageNumber: number): Promise<void> {
    for (const layer of createTextLayers(content)) {
      await this.slicer.yieldIfExpired();
      repairBitmapFonts(layer.runs, content.type3FontNames);
      const runs = attachAccents(removeOverprints(layer.runs));
      alignInitials(runs);
      await this.slicer.yieldIfExpired();
      const segments = flattenFormulas(buildSegments(runs, pageNumber));
      await this.slicer.yieldIfExpired();
      const page = { pageNumber, height: layer.height, segments };
      this.pages.push(page);
      this.context.style.addPage(page);
      this.context.lineJoiner.addPage(page);
      this.context.vocabulary.addText(
        segments.map(segment => normalizeText(segment.text)).join(' '),
      );
    }
  }

  /** Call once, after the last `addPage`. */
  async createBlocks(): Promise<TextBlock[]> {
    const paragraphs = await this.createParagraphs();
    const blocks: TextBlock[] = [];
    for (let index = 0; index < paragraphs.length; index++) {
      joinContinuations(paragraphs, index, this.context.style);
      const paragraph = paragraphs[index];
      const neighbours = paragraphs
        .slice(Math.max(0, index - 1), index + 2)
        .filter(other => other !== paragraph);
      const kind = classifyParagraph(paragraph, neighbours, this.context.style);
      const block = createBlock(paragraph, kind, this.context);
      if (block) {
        blocks.push(block);
      }
      if (this.slicer.isSliceExpired()) {
        await this.slicer.yieldToEventLoop();
      }
    }
    return blocks;
  }

  private async createParagraphs(): Promise<Paragraph[]> {
    const { style } = this.context;
    const runningTextFilter = new RunningTextFilter(style);
    for (const page of this.pages) {
      runningTextFilter.addPage(page);
      await this.slicer.yieldIfExpired();
    }
    runningTextFilter.countRunningBaselines();

    const paragraphs: Paragraph[] = [];
    for (const page of this.pages) {
      const regions = splitRegions(runningTextFilter.getBodySegments(page));
      await this.slicer.yieldIfExpired();
      const pageParagraphs: Paragraph[] = [];
      for (const region of regions) {
        pageParagraphs.push(...buildParagraphs(region, style));
        if (this.slicer.isSliceExpired()) {
          await this.slicer.yieldToEventLoop();
        }
      }
      for (const paragraph of removeDiagramLabels(pageParagraphs)) {
        paragraphs.push(paragraph);
        this.recordFootnoteLabel(paragraph);
      }
      await this.slicer.yieldIfExpired();
    }
    return paragraphs;
  }

  private recordFootnoteLabel({ lines: [line] }: Paragraph): void {
    const { style, footnoteLabelsByPage } = this.context;
    const label = findFootnoteLabel(line, style);
    if (label !== null) {
      const labels = footnoteLabelsByPage.get(line.pageNumber) ?? new Set();
      footnoteLabelsByPage.set(line.pageNumber, labels.add(label));
    }
  }
}

import { ImportError } from '../../domain/ImportError';
import {
  getWordAttribute,
  type AttributeGetter,
  type XmlHandler,
} from './XmlStream';

/** Deleted text, earlier formatting, and the phonetic guide above a word. */
const EMPTIED_ELEMENTS = new Set([
  'w:del',
  'w:moveFrom',
  'w:pPrChange',
  'w:rPrChange',
  'w:tcPrChange',
  'w:rt',
]);

/**
 * Forwards the main part's XML without the content that Word does not show
 * once changes are accepted. Such an element still arrives, but empty.
 */
export class ContentFilter implements XmlHandler {
  private readonly target: Required<XmlHandler>;
  private depth = 0;
  /** The depth of the open element whose content is being dropped. */
  private emptiedDepth = Infinity;
  private previousSiblingName = '';
  private isPlaceholder = false;
  private isInTableOfContents = false;

  constructor(target: Required<XmlHandler>) {
    this.target = target;
  }

  openElement(name: string, getAttributes: AttributeGetter): void {
    this.depth += 1;
    if (this.depth > this.emptiedDepth) {
      return;
    }
    if (this.depth === 1 && name !== 'w:document') {
      throw new ImportError(
        'unsupported-format',
        `The root of the main part must be w:document, got ${name}`,
      );
    }
    if (EMPTIED_ELEMENTS.has(name) || this.isRedundant(name, getAttributes)) {
      this.emptiedDepth = this.depth;
    }
    this.previousSiblingName = '';
    this.target.openElement(name, getAttributes);
  }

  closeElement(name: string): void {
    if (this.depth <= this.emptiedDepth) {
      this.emptiedDepth = Infinity;
      this.previousSiblingName = name;
      this.isInTableOfContents &&= name !== 'w:sdt';
      this.target.closeElement(name);
    }
    this.depth -= 1;
  }

  addText(text: string): void {
    if (this.depth < this.emptiedDepth) {
      this.target.addText(text);
    }
  }

  /** Finds second copies of a text box, placeholders and tables of contents. */
  private isRedundant(name: string, getAttributes: AttributeGetter): boolean {
    switch (name) {
      case 'mc:Choice':
      case 'mc:Fallback':
        return this.previousSiblingName === 'mc:Choice';
      case 'w:sdt':
        this.isPlaceholder = false;
        return false;
      case 'w:showingPlcHdr':
        this.isPlaceholder = true;
        return false;
      case 'w:sdtContent':
        return this.isPlaceholder;
      case 'w:docPartGallery':
        this.isInTableOfContents =
          getWordAttribute(getAttributes) === 'Table of Contents';
        return false;
      case 'w:hyperlink':
        // Only the links: authors sometimes type on inside this control.
        return this.isInTableOfContents;
      default:
        return false;
    }
  }
}

import { decode, Parser } from 'saxen';
import { ImportError } from '../../domain/ImportError';
import { assertMaxTextLength } from '../assertTextLength';

/** Parsing attributes is slow, so handlers call this only when they need one. */
export type AttributeGetter = () => Record<string, string | undefined>;

/** Names carry the prefixes of `PREFIXES_BY_URI`, whichever the file uses. */
export interface XmlHandler {
  openElement(name: string, getAttributes: AttributeGetter): void;
  closeElement?(name: string): void;
  addText?(text: string): void;
}

/** Transitional and Strict Open XML name the same elements differently. */
const PREFIXES_BY_URI = {
  'http://schemas.openxmlformats.org/wordprocessingml/2006/main': 'w',
  'http://purl.oclc.org/ooxml/wordprocessingml/main': 'w',
  'http://schemas.openxmlformats.org/officeDocument/2006/math': 'm',
  'http://purl.oclc.org/ooxml/officeDocument/math': 'm',
  'http://schemas.openxmlformats.org/markup-compatibility/2006': 'mc',
  'http://schemas.openxmlformats.org/package/2006/relationships': 'rel',
};

/** saxen's `decode` truncates code points above U+FFFF. */
const LONG_CHARACTER_REFERENCE =
  /&#(x10[\da-f]{4}|x[\da-f]{5}|[1-9]\d{4,5});/gi;

function decodeEntities(text: string): string {
  if (!text.includes('&')) {
    return text;
  }
  return decode(
    text.replace(LONG_CHARACTER_REFERENCE, (_, digits: string) =>
      String.fromCodePoint(Number(`0${digits}`)),
    ),
  );
}

/** Reads a `w:` attribute, which saxen unprefixes in the default namespace. */
export function getWordAttribute(
  getAttributes: AttributeGetter,
  localName = 'val',
): string | undefined {
  const attributes = getAttributes();
  return attributes[`w:${localName}`] ?? attributes[localName];
}

/** Parses XML chunk by chunk. Malformed XML throws a `corrupt` error. */
export class XmlStream {
  private readonly parser = new Parser();
  /** Held back from the parser, which would rescan it on every write. */
  private incompleteXml = '';

  constructor(handler: XmlHandler) {
    this.parser
      .ns(PREFIXES_BY_URI)
      .on('openTag', handler.openElement.bind(handler))
      .on('closeTag', name => handler.closeElement?.(name))
      .on('text', text => handler.addText?.(decodeEntities(text)))
      .on('cdata', text => handler.addText?.(text))
      .on('error', cause => {
        throw new ImportError('corrupt', `Malformed XML: ${cause.message}`, {
          cause,
        });
      });
  }

  write(xml: string): void {
    const lastTagStart = xml.lastIndexOf('<');
    if (lastTagStart < 0) {
      this.incompleteXml += xml;
      assertMaxTextLength(this.incompleteXml.length);
      return;
    }
    this.parser.write(this.incompleteXml + xml.slice(0, lastTagStart));
    this.incompleteXml = xml.slice(lastTagStart);
  }

  end(): void {
    this.parser.write(this.incompleteXml).end();
  }
}

import { convertToScript } from '../text/convertToScript';
import type { AttributeGetter } from './XmlStream';

interface MathElement {
  name: string;
  /** The linear text of each closed child, in order. */
  children: { name: string; text: string }[];
  /** The brackets or operator that the element's properties name. */
  characters: Map<string, string>;
}

const CHARACTER_PROPERTIES = new Set([
  'm:begChr',
  'm:sepChr',
  'm:endChr',
  'm:chr',
]);
const SINGLE_OPERAND = /^[^\s+\-−±×·⋅*/=]*$/;

function groupOperand(text: string): string {
  return SINGLE_OPERAND.test(text) ? text : `(${text})`;
}

function formatExponent(text: string): string {
  const script = convertToScript(text, 'superscript');
  return script === text && /[A-Za-zα-ω]/.test(text)
    ? `^${groupOperand(text)}`
    : script;
}

function formatElement({ name, children, characters }: MathElement): string {
  const getText = (childName: string): string | undefined =>
    children.find(child => child.name === childName)?.text;
  const content = children.map(child => child.text);
  switch (name) {
    case 'm:sub':
      return convertToScript(content.join(''), 'subscript');
    case 'm:sup':
    case 'm:deg':
      return formatExponent(content.join(''));
    case 'm:f':
      return content.map(groupOperand).join('/');
    case 'm:rad':
      return `${getText('m:deg') ?? ''}√${groupOperand(getText('m:e') ?? '')}`;
    case 'm:d':
      return (
        (characters.get('m:begChr') ?? '(') +
        content.join(characters.get('m:sepChr') ?? '|') +
        (characters.get('m:endChr') ?? ')')
      );
    case 'm:nary':
      return (characters.get('m:chr') ?? '∫') + content.join('');
    case 'm:func':
    case 'm:eqArr':
    case 'm:m':
    case 'm:mr':
      return content.join(' ');
    default:
      return content.join('');
  }
}

/** Writes one Office Math equation on a single line, as in E=mc². */
export class EquationReader {
  private readonly openElements: MathElement[] = [];

  openElement(name: string, getAttributes: AttributeGetter): void {
    if (CHARACTER_PROPERTIES.has(name)) {
      // The top of the stack is the properties element, such as `m:dPr`.
      const owner = this.openElements[this.openElements.length - 2];
      owner?.characters.set(name, getAttributes()['m:val'] ?? '');
    }
    this.openElements.push({ name, children: [], characters: new Map() });
  }

  addText(text: string): void {
    const parent = this.openElements[this.openElements.length - 1];
    if (parent.name === 'm:t' || parent.name === 'w:t') {
      parent.children.push({ name: '#text', text });
    }
  }

  /** Returns the equation's text when its root closes, else undefined. */
  closeElement(): string | undefined {
    const [element] = this.openElements.splice(-1);
    const text = formatElement(element);
    const parent = this.openElements[this.openElements.length - 1];
    if (!parent) {
      return text;
    }
    if (text !== '') {
      parent.children.push({ name: element.name, text });
    }
    return undefined;
  }
}

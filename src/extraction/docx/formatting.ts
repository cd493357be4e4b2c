import type { ScriptPosition } from '../text/convertToScript';
import { getWordAttribute, type AttributeGetter } from './XmlStream';

/** An undefined property is inherited from the style. */
export interface Formatting {
  styleId?: string;
  isBold?: boolean;
  isItalic?: boolean;
  isHidden?: boolean;
  isStruck?: boolean;
  isSymbolFont?: boolean;
  scriptPosition?: ScriptPosition | 'baseline';
  /** Half-points above the baseline, from character spacing. */
  baselineOffset?: number;
  isHeading?: boolean;
  isListItem?: boolean;
  /** An entry of a generated table of contents or index. */
  isNavigation?: boolean;
}

const FALSE_VALUES = new Set(['0', 'false', 'off']);
const BODY_TEXT_OUTLINE_LEVEL = '9';
const NO_NUMBERING_ID = '0';

function readToggle(getAttributes: AttributeGetter): boolean {
  return !FALSE_VALUES.has(getWordAttribute(getAttributes) ?? 'true');
}

/** Records one child of `w:pPr` or `w:rPr`, and ignores other elements. */
export function applyProperty(
  formatting: Formatting,
  name: string,
  getAttributes: AttributeGetter,
): void {
  switch (name) {
    case 'w:pStyle':
    case 'w:rStyle':
    case 'w:basedOn':
      formatting.styleId = getWordAttribute(getAttributes);
      break;
    case 'w:b':
      formatting.isBold = readToggle(getAttributes);
      break;
    case 'w:i':
      formatting.isItalic = readToggle(getAttributes);
      break;
    case 'w:vanish':
      formatting.isHidden = readToggle(getAttributes);
      break;
    case 'w:strike':
    case 'w:dstrike':
      formatting.isStruck ||= readToggle(getAttributes);
      break;
    case 'w:rFonts':
      formatting.isSymbolFont =
        getWordAttribute(getAttributes, 'ascii') === 'Symbol';
      break;
    case 'w:vertAlign': {
      const value = getWordAttribute(getAttributes);
      formatting.scriptPosition =
        value === 'subscript' || value === 'superscript' ? value : 'baseline';
      break;
    }
    case 'w:position':
      formatting.baselineOffset = Number(getWordAttribute(getAttributes)) || 0;
      break;
    case 'w:outlineLvl':
      formatting.isHeading =
        getWordAttribute(getAttributes) !== BODY_TEXT_OUTLINE_LEVEL;
      break;
    case 'w:numId':
      formatting.isListItem =
        getWordAttribute(getAttributes) !== NO_NUMBERING_ID;
      break;
  }
}

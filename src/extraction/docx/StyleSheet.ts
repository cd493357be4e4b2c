import { applyProperty, type Formatting } from './formatting';
import {
  getWordAttribute,
  type AttributeGetter,
  type XmlHandler,
} from './XmlStream';

const MAX_INHERITANCE_DEPTH = 20;

/** Identifiers are translated, but built-in styles keep their English names. */
const BUILT_IN_STYLES: [RegExp, Formatting][] = [
  [/^(?:heading ?\d|title|subtitle)$/i, { isHeading: true }],
  [/^list ?(?:bullet|number)/i, { isListItem: true }],
  [
    /^(?:toc|index|contents) ?\d$|^table ?of ?figures$/i,
    { isNavigation: true },
  ],
  [/^(?:foot|end)note ?reference$/i, { isHidden: true }],
  [/^strong$/i, { isBold: true }],
  [/^emphasis$/i, { isItalic: true }],
];

function findBuiltInStyle(name: string): Formatting | undefined {
  return BUILT_IN_STYLES.find(([pattern]) => pattern.test(name))?.[1];
}

/** Reads the styles part and resolves inheritance. */
export class StyleSheet implements XmlHandler {
  /** Here a style's `styleId` is that of the style on which it is based. */
  private readonly styles = new Map<string, Formatting>();
  private readonly resolvedStyles = new Map<string, Formatting>();
  private currentStyle: Formatting | undefined;

  openElement(name: string, getAttributes: AttributeGetter): void {
    if (name === 'w:style') {
      const styleId = getWordAttribute(getAttributes, 'styleId') ?? '';
      this.currentStyle = {};
      this.styles.set(styleId, this.currentStyle);
    } else if (this.currentStyle && name === 'w:name') {
      const styleName = getWordAttribute(getAttributes) ?? '';
      Object.assign(this.currentStyle, findBuiltInStyle(styleName));
    } else if (this.currentStyle) {
      applyProperty(this.currentStyle, name, getAttributes);
    }
  }

  closeElement(name: string): void {
    if (name === 'w:style') {
      this.currentStyle = undefined;
    }
  }

  /** Completes direct formatting with the properties of its style. */
  resolveFormatting(formatting: Formatting): Formatting {
    const { styleId } = formatting;
    if (styleId === undefined) {
      return formatting;
    }
    let style = this.resolvedStyles.get(styleId);
    if (!style) {
      style = this.resolveStyle(styleId, 0);
      this.resolvedStyles.set(styleId, style);
    }
    return { ...style, ...formatting };
  }

  private resolveStyle(styleId: string, depth: number): Formatting {
    const style = this.styles.get(styleId) ?? findBuiltInStyle(styleId) ?? {};
    return style.styleId === undefined || depth === MAX_INHERITANCE_DEPTH
      ? style
      : { ...this.resolveStyle(style.styleId, depth + 1), ...style };
  }
}

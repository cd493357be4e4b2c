export interface ListMarker {
  /** Code units from the start of the line to the start of the item's text. */
  length: number;
  /**
   * A `symbol` always starts an item. A `dash` or an `enumerator` may also be
   * running text that was wrapped there, so the caller checks the context.
   */
  type: 'symbol' | 'dash' | 'enumerator';
}

/** Private-use characters are the bullets of the Symbol and Wingdings fonts. */
const SYMBOL_MARKER = /^\s*[•◦▪▫■□●○◆◇♦❖‣⁃∙·►▶▸➢➤➔✓✔☐☑★\ue000-\uf8ff]\s*/;
const DASH_MARKER = /^\s*(?:[-–—*+→]\s+|o(?:\t| {2})\s*)/;
const ENUMERATOR_MARKER =
  /^\s*(?:\d{1,3}(?:\.-|[.)])|\((?:\d{1,3}[a-z]?|[a-z]|[ivx]{2,5})\)|(?:[a-zA-Z]|[ivx]{2,5})\)|[a-z]\.(?! ?[a-zA-Z]\.)|[ivx]{2,5}\.)\s+/;

/** German writes dates and centuries as "3. Oktober" and "19. Jahrhundert". */
const GERMAN_ORDINAL =
  /^\s*\d{1,2}\.\s+(?:Januar|Februar|März|April|Mai|Juni|Juli|August|September|Oktober|November|Dezember|Jahrhunderts?|Jh)\b/;

/** Finds the bullet or number at the start of `line`. */
export function findListMarker(line: string): ListMarker | null {
  const symbol = SYMBOL_MARKER.exec(line);
  if (symbol) {
    return { length: symbol[0].length, type: 'symbol' };
  }
  const dash = DASH_MARKER.exec(line);
  if (dash) {
    return { length: dash[0].length, type: 'dash' };
  }
  const enumerator = ENUMERATOR_MARKER.exec(line);
  return enumerator && !GERMAN_ORDINAL.test(line)
    ? { length: enumerator[0].length, type: 'enumerator' }
    : null;
}

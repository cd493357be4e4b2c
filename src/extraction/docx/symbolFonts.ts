// Symbol and Wingdings put their glyphs at other characters' codes, which Word
// may shift into the private use area.

const PRIVATE_USE_OFFSET = 0xf000;

/** Maps the code of each Latin-1 character in `codes` to the glyph at its index. */
function createGlyphMap(codes: string, glyphs: string): Map<number, string> {
  return new Map(
    [...glyphs].map((glyph, index) => [codes.charCodeAt(index), glyph]),
  );
}

const SYMBOL_PUNCTUATION = ' !#%&()+,./0123456789:;<=>?[]_{|}°±';
const SYMBOL_GLYPHS = createGlyphMap(
  `${SYMBOL_PUNCTUATION}abcdefghijklmnopqrstuwxyzABCDEFGHIKLMNOPQRSTUWXYZ-*"$@¢£¥«¬\xad®¯²³´µ¶·¸¹º»ÆÇÈÌÎÑÒÔÖ×ÛÜÞåò`,
  `${SYMBOL_PUNCTUATION}αβχδεφγηιϕκλμνοπθρστυωξψζΑΒΧΔΕΦΓΗΙΚΛΜΝΟΠΘΡΣΤΥΩΞΨΖ−*∀∃≅′≤∞↔←↑→↓″≥×∝∂•÷≠≡≈∅∩∪⊂∈∇®™√⋅⇔⇐⇒∑∫`,
);
const WINGDINGS_GLYPHS = createGlyphMap('ßàáâçèéêïðóûü§', '←→↑↓←→↑↓⇐⇒⇔✗✓▪');

/** Returns '' for a glyph that has no equivalent here, such as a pictogram. */
export function convertSymbol(fontName: string, code: number): string {
  const byteCode =
    code >= PRIVATE_USE_OFFSET ? code - PRIVATE_USE_OFFSET : code;
  if (fontName === 'Symbol') {
    return SYMBOL_GLYPHS.get(byteCode) ?? '';
  }
  if (fontName === 'Wingdings') {
    return WINGDINGS_GLYPHS.get(byteCode) ?? '';
  }
  const isUnicode = code < PRIVATE_USE_OFFSET && !/dings/.test(fontName);
  return isUnicode ? String.fromCharCode(code) : '';
}

export function convertSymbolFontText(text: string): string {
  return text.replace(/[!-ÿ\uf020-\uf0ff]/g, character =>
    convertSymbol('Symbol', character.charCodeAt(0)),
  );
}

import type { Vocabulary } from '../text/dehyphenation';

const UNMAPPED_GLYPH = /[\0\ufffd]/;
const WORD_WITH_UNMAPPED_GLYPH = /([a-zA-ZÀ-ÿ]{0,30})[\0\ufffd]([a-zß-ÿ]*)/g;

/**
 * The spelling around each ligature, written as "_", in the four languages. The
 * first match wins, and "fi" is by far the most common otherwise.
 */
const LIGATURE_CONTEXTS: [string, RegExp][] = [
  ['fi', /^(?:dé|wi-?|sci-)_$/],
  ['fl', /^ré_é|p_[aeiouäüö]/],
  ['ffi', /^(?:(?:in)?(?:e|su)|coe|di|o|a|tra)_(?:c|z|ng$|n[ia]|rm|li|x)/],
  ['ffl', /^(?:a|e)_u|^(?:sou|si|ba|shu|wa|ra)_(?:e[sdr]?$|é|ing)|^o_ine/],
  [
    'ff',
    /^(?:in|un)?(?:di|e|a|o|su|sou|co|bu|sta|chi|gri)_[aeéioru]|sto_|_$|^(?:er|ver)?ö_|(?:scha|tre|tro|gri|ho)_/,
  ],
  [
    'fi',
    /_(?:el[d]|er(?:s?$|ce|t)|é|ab|anz|anc|ant|ez$|e[sd]?$|èr|èv|est|ebr)/,
  ],
  ['fl', /_[aeiouyäöüâéèíú]/],
];

function guessLigature(
  before: string,
  after: string,
  vocabulary: Vocabulary,
): string {
  const attested = ['fi', 'fl', 'ff', 'ffi', 'ffl', 'ti', 'tt', 'ft'].find(
    ligature => vocabulary.getCount(before + ligature + after) > 0,
  );
  const spelling = `${before}_${after}`.toLowerCase();
  const context = LIGATURE_CONTEXTS.find(([, pattern]) =>
    pattern.test(spelling),
  );
  return attested ?? context?.[0] ?? 'fi';
}

/**
 * Some fonts map their ligatures to no character, and pdf.js ignores the
 * replacement text that a PDF may give. Restores them from the rest of the word.
 */
export function restoreLigatures(text: string, vocabulary: Vocabulary): string {
  if (!UNMAPPED_GLYPH.test(text)) {
    return text;
  }
  return text.replace(
    WORD_WITH_UNMAPPED_GLYPH,
    (_, before: string, after: string) =>
      before + after === ''
        ? ''
        : before + guessLigature(before, after, vocabulary) + after,
  );
}

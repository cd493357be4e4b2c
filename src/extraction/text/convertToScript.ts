export type ScriptPosition = 'subscript' | 'superscript';

function createCharacterMap(from: string, to: string): Map<string, string> {
  return new Map([...from].map((character, index) => [character, to[index]]));
}

const CHARACTER_MAPS: Record<ScriptPosition, Map<string, string>> = {
  subscript: createCharacterMap(
    '0123456789+-−–=()aehijklmnoprstuvx',
    '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ',
  ),
  superscript: createCharacterMap(
    '0123456789+-−–=()abcdefghijklmnoprstuvwxyz',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ',
  ),
};

/** Raised by convention, and read the same on the baseline: 19th, XIXe, 1.º */
const ORDINAL_SUFFIX = /^(?:st|nd|rd|th|e|er|re|ère|ème|eme|nde?|me|lle|o)s?$/;
const ALPHANUMERIC = /[0-9A-Za-zα-ω]/;
const DIGIT = /\d/;

function convertWord(word: string, position: ScriptPosition): string {
  if (position === 'superscript' && ORDINAL_SUFFIX.test(word)) {
    return word;
  }
  const characters = [...word].map(character =>
    CHARACTER_MAPS[position].get(character),
  );
  if (!characters.includes(undefined)) {
    return characters.join('');
  }
  if (position === 'subscript' || !ALPHANUMERIC.test(word)) {
    return word;
  }
  // On the baseline, an exponent such as 4.5 would change its base's value.
  return DIGIT.test(word) ? `^(${word})` : word;
}

/**
 * Writes raised or lowered `text` with Unicode's script characters, as in H₂O
 * and 10⁻³. A numeric exponent that Unicode cannot express becomes `^(4.5)`;
 * other such text, and ordinal suffixes, stay unchanged.
 */
export function convertToScript(
  text: string,
  position: ScriptPosition,
): string {
  return text.replace(/\S+/g, word => convertWord(word, position));
}

const SENTENCE_END = /[.!?…:][\s"'”’»“)\]]*$/;
const ABBREVIATION =
  /[ (](?:[A-Z]|Dr|Prof|Mrs?|Sra?|St|vs|bzw|vgl|ca|Abb|Fig|Kap|N[or]|pp?|e\.g|i\.e|z\.B)\.$/;
const WORD = /[a-zA-ZÀ-\u1fff\u3040-\ud7ff]{3}/;
const OPENING_PUNCTUATION = /^[\s"'“‘«„([]+/;
const CONNECTING_PUNCTUATION = /[-,\u00ad\u2010]$/;
const CAPTION_LABEL =
  /^(?:fig(?:ure|ura)?|abb(?:ildung)?|tab(?:le|la|leau|elle)?|cuadro|gráfico|graphique|listing|algorithm)\.? ?(?:[A-Z]\.?)?[\dIVX]+(?:[.-]\d+)*\b/i;

/** Articles, prepositions and conjunctions, on which no paragraph ends. */
const CONNECTING_WORDS = new Set(
  [
    'the a an of and or to by with from that as is are in at for was were',
    'el la los las un una de del y o en con por para que al',
    'le les une du des et ou à au aux dans par pour sur avec qui',
    'der die das den dem ein eine einer einen einem und oder von im zum zur',
  ]
    .join(' ')
    .split(' '),
);

export function endsSentence(text: string): boolean {
  const ending = text.slice(-8);
  return SENTENCE_END.test(ending) && !ABBREVIATION.test(ending);
}

export function startsLowercase(text: string): boolean {
  const character = text.slice(0, 4).replace(OPENING_PUNCTUATION, '').charAt(0);
  return character !== character.toUpperCase();
}

/** Whether `text` ends in a hyphen, a comma or a word such as "the". */
export function endsWithConnector(text: string): boolean {
  return (
    CONNECTING_PUNCTUATION.test(text.slice(-1)) ||
    CONNECTING_WORDS.has(text.slice(text.lastIndexOf(' ') + 1))
  );
}

/** Whether `text` starts with a word such as "The", which no name explains. */
export function startsWithCapitalizedConnector(text: string): boolean {
  const [firstWord, secondWord = ''] = text.split(' ', 2);
  return (
    !startsLowercase(firstWord) &&
    CONNECTING_WORDS.has(firstWord.toLowerCase()) &&
    startsLowercase(secondWord)
  );
}

/** True for "Figure 2 The cell", and false for "Figure 2 shows". */
export function startsCaption(text: string): boolean {
  const label = CAPTION_LABEL.exec(text);
  return label !== null && !startsLowercase(text.slice(label[0].length));
}

/** Whether `text` has three letters in a row, in any alphabet. */
export function containsWord(text: string): boolean {
  return WORD.test(text);
}

export function getFirstWord(text: string): string {
  return text.split(' ', 1)[0];
}

/** Makes "Page 9" and "Page 10" equal. */
export function maskDigits(text: string): string {
  return text.replace(/\d+/g, '#');
}

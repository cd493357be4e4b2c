import {
  chooseLineJoin,
  endsWithHyphen,
  type LineJoin,
  type Vocabulary,
} from '../text/dehyphenation';
import { normalizeText } from '../text/normalizeText';
import type { PageLayout } from './layoutTypes';
import { startsLowercase } from './textCues';

/** A shorter document says too little about its typesetting. */
const MIN_LINE_COUNT = 60;
const MIN_WRAPPED_LINE_LENGTH = 25;
/** Without hyphenation, lines end in a hyphen only where a compound wraps. */
const MAX_UNHYPHENATED_LINE_SHARE = 0.05;
const MAX_UNHYPHENATED_ATTESTED_SHARE = 0.2;

const JOINING_CHARACTER = /[-\u00ad\u2010\u2011–—/]/;
const LAST_WORD = /[a-zA-ZÀ-ÿ]*$/;
const FIRST_WORD = /^[a-zA-ZÀ-ÿ]*/;

/** The word that results from removing the hyphen at the end of `line`. */
function getJoinedWord(line: string, nextLine: string): string {
  const left = LAST_WORD.exec(normalizeText(line.slice(-40, -1)))?.[0] ?? '';
  return left + (FIRST_WORD.exec(normalizeText(nextLine))?.[0] ?? '');
}

/** Decides how lines are joined, knowing whether the document is hyphenated. */
export class LineJoiner {
  private readonly vocabulary: Vocabulary;
  private readonly joinedWords: string[] = [];
  private lineCount = 0;
  private isHyphenated: boolean | undefined;

  constructor(vocabulary: Vocabulary) {
    this.vocabulary = vocabulary;
  }

  addPage({ segments }: PageLayout): void {
    segments.forEach(({ text }, index) => {
      if (text.length < MIN_WRAPPED_LINE_LENGTH) {
        return;
      }
      this.lineCount++;
      const nextText = segments[index + 1]?.text ?? '';
      if (endsWithHyphen(text) && startsLowercase(nextText)) {
        this.joinedWords.push(getJoinedWord(text, nextText));
      }
    });
  }

  /** Call after the last `addPage`. */
  chooseJoin(line: string, nextLine: string): LineJoin {
    const lastCharacter = line.slice(-1);
    if (!JOINING_CHARACTER.test(lastCharacter)) {
      return 'space';
    }
    const join = chooseLineJoin(
      normalizeText(line.slice(0, -1)) + lastCharacter,
      normalizeText(nextLine),
      this.vocabulary,
    );
    this.isHyphenated ??= this.detectHyphenation();
    const isTrueHyphen =
      !this.isHyphenated &&
      endsWithHyphen(line) &&
      this.vocabulary.getCount(getJoinedWord(line, nextLine)) === 0;
    return join === 'remove-hyphen' && isTrueHyphen ? 'concatenate' : join;
  }

  private detectHyphenation(): boolean {
    const hyphenCount = this.joinedWords.length;
    const attestedCount = this.joinedWords.filter(
      word => this.vocabulary.getCount(word) > 0,
    ).length;
    return (
      this.lineCount < MIN_LINE_COUNT ||
      hyphenCount > MAX_UNHYPHENATED_LINE_SHARE * this.lineCount ||
      attestedCount > MAX_UNHYPHENATED_ATTESTED_SHARE * hyphenCount
    );
  }
}

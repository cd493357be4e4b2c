import type { AnalyzedDocument } from '../analyzeDocument';
import { hasLandmark, hasObscurePerson, hasWord } from '../blanks/factEvidence';
import type { LanguageContext } from '../languageContext';
import { sumFeatures } from '../scoring';
import type { Mention } from '../types';
import { DECADE, ROUND_YEAR_STEP, type NumberMention } from './findNumbers';

const WEIGHTS = {
  base: -1.56,
  century: 1.28,

  // Is it a landmark of the subject? `NumberCues` describes the word classes.
  milestone: 0.62,
  turningPoint: 0.72,
  theory: 0.36,
  landmark: 0.33,
  /** "the Treaty of Paris of 1783" */
  datesLandmark: 0.32,
  /** Authors give the day of the events that matter most. */
  fullDate: 0.71,
  premodern: 0.22,

  // Or is it incidental?
  /** A science text mentions its history in passing. */
  scienceShare: -1.03,
  /** Most dates of a life are details. */
  biography: -0.36,
  recent: -1.12,
  /** A month without a day marks one step of a narrative. */
  monthOnly: -0.45,
  /** An estimate, a decade or a round year. */
  imprecise: -0.6,
  /** The date of a minor figure's work or deed. */
  obscurePerson: -0.53,
};

const MIN_MODERN_YEAR = 1700;
const MIN_RECENT_YEAR = 1995;
const MAX_LANDMARK_DISTANCE = 3;
/** The longest date has four tokens before its year: "4 de julio de 1776". */
const MAX_DATE_TOKEN_COUNT = 4;
const DAY = /^\d\d?(er)?$/;

function getDatePrecision(
  { sentence, index }: NumberMention,
  { words }: LanguageContext,
): 'day' | 'month' | 'year' {
  const leads = sentence.tokens
    .slice(Math.max(0, index - MAX_DATE_TOKEN_COUNT), index)
    .map(({ word }) => word.lower);
  if (!leads.some(lead => words.months.has(lead))) {
    return 'year';
  }
  return leads.some(lead => DAY.test(lead)) ? 'day' : 'month';
}

function followsLandmark(
  { index }: NumberMention,
  mentions: Mention[],
): boolean {
  return mentions.some(
    ({ term, last }) =>
      (term.groups[0] === 'event' || term.groups[0] === 'document') &&
      last < index &&
      index - last <= MAX_LANDMARK_DISTANCE,
  );
}

/** The part of `scoreNumber` that is particular to years and centuries. */
export function scoreDate(
  date: NumberMention,
  { context, mentionsBySentence, topic }: AnalyzedDocument,
): number {
  const { sentence, value } = date;
  const cues = context.cues.numbers;
  const mentions = mentionsBySentence[sentence.index];
  const isYear = date.kind === 'year';
  const precision = getDatePrecision(date, context);
  return sumFeatures(WEIGHTS, {
    base: 1,
    century: !isYear,
    milestone: hasWord(sentence, cues.milestoneWords),
    turningPoint: hasWord(sentence, cues.turningPointNouns),
    theory: hasWord(sentence, cues.theoryWords),
    landmark: hasLandmark(mentions),
    datesLandmark: followsLandmark(date, mentions),
    fullDate: precision === 'day',
    premodern: isYear && value < MIN_MODERN_YEAR,
    scienceShare: topic.scienceShare,
    biography: [...topic.terms].some(({ person }) => person !== null),
    recent: value >= MIN_RECENT_YEAR,
    monthOnly: precision === 'month',
    imprecise:
      date.isEstimate || date.unit === DECADE || value % ROUND_YEAR_STEP === 0,
    obscurePerson: hasObscurePerson(mentions),
  });
}

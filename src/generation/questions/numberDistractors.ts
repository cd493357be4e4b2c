import { createSeededRandom } from '../../domain/random';
import { sortByScore } from '../collections';
import {
  BEFORE_COMMON_ERA,
  parseNumber,
  PERCENT,
  type NumberMention,
} from './findNumbers';
import { DISTRACTOR_COUNT } from './questionLimits';

/** A year further from the answer than this share of its age is implausible. */
const MAX_YEAR_DISTANCE_SHARE = 0.35;
const MIN_YEAR_WINDOW = 15;
const AGE_REFERENCE_YEAR = 2030;
/** Another figure with the same unit is plausible within this factor. */
const MAX_QUANTITY_RATIO = 4;
/** A figure closer than this to an approximate one would be true as well. */
const MIN_QUANTITY_RATIO = 1.1;
const VARIATION_SHARE = 0.1;
const MAX_OWN_NUMBER_COUNT = 40;
const MAX_PERCENTAGE = 100;
const STEP_MULTIPLES = [-1, 1, -2, 2, -3, 3, -4, 4, -5, 5];
/** An early year that is a multiple of this is usually an estimate. */
const ROUND_YEAR_STEP = 50;
const MIN_EXACT_YEAR = 1500;
const MIN_YEAR = 100;

interface Choice {
  text: string;
  value: number;
}

/** The value of the last significant digit: 100 for "2,300", 0.1 for "4.5". */
function getPrecision({ text, value }: Choice): number {
  const decimalCount =
    Number.isInteger(value) && !/[.,]0{1,2}$/.test(text)
      ? 0
      : text.split(/[.,]/)[1].length;
  const zeroCount =
    decimalCount > 0 ? 0 : /0*$/.exec(String(value))?.[0].length ?? 0;
  return Number(`1e${zeroCount - decimalCount}`);
}

/** Writes `value` with the separators and decimals of `model`. */
function formatLike(value: number, model: Choice): string {
  const separator = /\D/.exec(model.text)?.[0] ?? '';
  const precision = getPrecision(model);
  return precision < 1
    ? value
        .toFixed(model.text.split(separator)[1].length)
        .replace('.', separator)
    : String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, separator);
}

function getStep(answer: NumberMention): number {
  if (answer.kind === 'year') {
    const isApproximate =
      answer.value % ROUND_YEAR_STEP === 0 && answer.value < MIN_EXACT_YEAR;
    return isApproximate ? ROUND_YEAR_STEP : 1;
  }
  const precision = getPrecision(answer);
  return precision * Math.ceil((answer.value * VARIATION_SHARE) / precision);
}

/** Steps of one year, or of about 10% that are as round as the answer. */
function listVariations(answer: NumberMention): Choice[] {
  const step = getStep(answer);
  const isRecentYear =
    answer.kind === 'year' &&
    answer.value > AGE_REFERENCE_YEAR - MIN_YEAR_WINDOW;
  // A year after a recent one may still lie in the future.
  const multiples = isRecentYear
    ? STEP_MULTIPLES.filter(multiple => multiple < 0)
    : STEP_MULTIPLES;
  return multiples
    .map(multiple => answer.value + multiple * step)
    .filter(value => value > getPrecision(answer) / 2 && value !== 1)
    .map(value => ({ text: formatLike(value, answer), value }));
}

function isPlausible(answer: NumberMention, other: Choice): boolean {
  if (answer.kind === 'year') {
    const age =
      answer.unit === BEFORE_COMMON_ERA
        ? answer.value
        : AGE_REFERENCE_YEAR - answer.value;
    return (
      Math.abs(other.value - answer.value) <=
      Math.max(MIN_YEAR_WINDOW, age * MAX_YEAR_DISTANCE_SHARE)
    );
  }
  const ratio = Math.max(
    other.value / answer.value,
    answer.value / other.value,
  );
  return (
    ratio >= MIN_QUANTITY_RATIO &&
    ratio <= MAX_QUANTITY_RATIO &&
    getPrecision(other) < 1 === getPrecision(answer) < 1 &&
    other.value !== 1
  );
}

/** A choice must lie on the answer's side of every other year in the stem. */
function fitsStem(answer: NumberMention, { value }: Choice): boolean {
  const stemValues = answer.sentence.tokens
    .filter((token, index) => token.tag === 'number' && index !== answer.index)
    .flatMap(({ word }) => word.text.split('-').map(parseNumber));
  const isPercentage = answer.unit === PERCENT;
  return (
    !stemValues.includes(value) &&
    !(
      isPercentage &&
      value >= MAX_PERCENTAGE &&
      answer.value < MAX_PERCENTAGE
    ) &&
    (answer.kind !== 'year' ||
      stemValues.every(
        other => !(other >= MIN_YEAR) || other < value === other < answer.value,
      ))
  );
}

function removeDuplicates(choices: Choice[], answer: Choice): Choice[] {
  const all = [answer, ...choices];
  const isFirst = (choice: Choice, index: number): boolean =>
    all.findIndex(
      ({ value, text }) => value === choice.value || text === choice.text,
    ) === index;
  return all.filter(isFirst).slice(1);
}

/**
 * Uses the document's own numbers of the same unit, and variations of the
 * answer where it has too few. The answer's rank among the choices is drawn at
 * random, so that it does not tend to the middle.
 */
export function selectNumberDistractors(
  answer: NumberMention,
  sameUnit: NumberMention[],
): string[] | null {
  const random = createSeededRandom(answer.sentence.text);
  const lowerCount = Math.floor(random() * (DISTRACTOR_COUNT + 1));
  const nearest = sortByScore(
    sameUnit.filter(other => isPlausible(answer, other)),
    other => -Math.abs(other.value - answer.value) * (0.5 + random()),
  ).slice(0, MAX_OWN_NUMBER_COUNT);
  const listUsable = (choices: Choice[]): Choice[] =>
    removeDuplicates(choices, answer).filter(choice =>
      fitsStem(answer, choice),
    );
  const own = listUsable(nearest);
  const pool =
    own.length >= DISTRACTOR_COUNT
      ? own
      : listUsable([...own, ...listVariations(answer)]);
  const lower = pool.filter(({ value }) => value < answer.value);
  const higher = pool.filter(({ value }) => value > answer.value);
  const selected = [
    ...lower.slice(0, lowerCount),
    ...higher,
    ...lower.slice(lowerCount),
  ].slice(0, DISTRACTOR_COUNT);
  return selected.length === DISTRACTOR_COUNT
    ? selected.map(({ text }) => text)
    : null;
}

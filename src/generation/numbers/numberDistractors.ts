import { createSeededRandom } from '../../domain/random';
import { sortByScore } from '../collections';
import { DISTRACTOR_COUNT } from '../questions/questionLimits';
import {
  BEFORE_COMMON_ERA,
  DECADE,
  parseNumber,
  PERCENT,
  ROUND_YEAR_STEP,
  type NumberMention,
} from './findNumbers';

/** A year further from the answer than this share of its age is implausible. */
const MAX_YEAR_DISTANCE_SHARE = 0.35;
const MIN_YEAR_WINDOW = 20;
const AGE_REFERENCE_YEAR = 2030;
/** Another figure with the same unit is plausible within this factor. */
const MAX_QUANTITY_RATIO = 4;
/** A closer figure would be true of an estimate, or test mere detail. */
const MIN_QUANTITY_RATIO = 1.25;
const VARIATION_SHARE = 0.1;
const MAX_OWN_NUMBER_COUNT = 40;
const MIN_GROUPED_VALUE = 1000;
const MAX_PERCENTAGE = 100;
const STEP_MULTIPLES = [-1, 1, -2, 2, -3, 3, -4, 4, -5, 5];
const MIN_EXACT_YEAR = 1500;
const MIN_YEAR = 100;
/** Later years may still lie in the future. */
const LATEST_VARIED_YEAR = 2020;
/** Telling closer years apart tests mere detail, and sources may disagree. */
const MIN_DISTINCT_YEAR_DISTANCE = 3;
/** "About 1990" is true of the years closer than this as well. */
const ESTIMATED_YEAR_STEP = 5;
const DECADE_STEP = 10;
const HALF_DECIMAL_STEP = 5;
const MIN_HALF_DECIMAL_VALUE = 25;
/** From here on, a power of two among other counts stands out. */
const MIN_POWER_OF_TWO = 32;
/** Usual hours and angles, which would stand out among 27, 30 and 33. */
const CONVENTIONAL_VALUES = [24, 48, 60, 72, 90, 120, 180, 360];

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

/** The precision of the answer; a percentage is varied by tens at most. */
function getRoundness(answer: NumberMention): number {
  const maxPrecision = answer.unit === PERCENT ? MAX_PERCENTAGE / 10 : Infinity;
  return Math.min(getPrecision(answer), maxPrecision);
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

/** Gives all choices the separators of the answer, or of the first with any. */
function unifyFormat(choices: Choice[], answer: Choice): Choice[] {
  if (getPrecision(answer) < 1) {
    const decimalMark = answer.text.replace(/\d/g, '');
    return choices.map(({ text, value }) => ({
      text: text.replace(/[.,]/, decimalMark),
      value,
    }));
  }
  const model =
    [answer, ...choices].find(({ value }) => value >= MIN_GROUPED_VALUE) ??
    answer;
  return choices.map(({ value }) => ({
    text: formatLike(value, model),
    value,
  }));
}

/** The distance below which another year would be true as well. */
function getYearPrecision({ value, unit, isEstimate }: NumberMention): number {
  if (unit === DECADE) {
    return DECADE_STEP;
  }
  const isVague =
    isEstimate || value < MIN_EXACT_YEAR || unit === BEFORE_COMMON_ERA;
  if (isVague && value % ROUND_YEAR_STEP === 0) {
    return ROUND_YEAR_STEP;
  }
  return isEstimate ? ESTIMATED_YEAR_STEP : 1;
}

/** About 10% of the figure, twice that for an estimate, and as round as it. */
function getQuantityStep(answer: NumberMention): number {
  const { value, unit, isEstimate } = answer;
  if (unit !== PERCENT && CONVENTIONAL_VALUES.includes(value)) {
    return value / 2;
  }
  const isHalfDecimal =
    value >= MIN_HALF_DECIMAL_VALUE && value % 10 === HALF_DECIMAL_STEP;
  const precision = isHalfDecimal ? HALF_DECIMAL_STEP : getRoundness(answer);
  const share = isEstimate ? 2 * VARIATION_SHARE : VARIATION_SHARE;
  return precision * Math.ceil((value * share) / precision);
}

function isPowerOfTwo({ kind, unit, value }: NumberMention): boolean {
  return (
    kind === 'quantity' &&
    unit !== PERCENT &&
    value >= MIN_POWER_OF_TWO &&
    2 ** Math.round(Math.log2(value)) === value
  );
}

function vary(answer: NumberMention, multiple: number): number {
  if (isPowerOfTwo(answer)) {
    return answer.value * 2 ** multiple;
  }
  const getStep = answer.kind === 'year' ? getYearPrecision : getQuantityStep;
  return answer.value + multiple * getStep(answer);
}

/** Numbers that look like the answer, the nearest first. */
function listVariations(answer: NumberMention): Choice[] {
  const maxValue =
    answer.kind === 'year' && answer.unit !== BEFORE_COMMON_ERA
      ? Math.max(answer.value, LATEST_VARIED_YEAR)
      : Infinity;
  return STEP_MULTIPLES.map(multiple => vary(answer, multiple))
    .filter(
      value =>
        value > getRoundness(answer) / 2 && value !== 1 && value <= maxValue,
    )
    .map(value => ({ text: formatLike(value, answer), value }));
}

function isPlausible(answer: NumberMention, other: Choice): boolean {
  if (answer.kind === 'year') {
    const age =
      answer.unit === BEFORE_COMMON_ERA
        ? answer.value
        : AGE_REFERENCE_YEAR - answer.value;
    const distance = Math.abs(other.value - answer.value);
    return (
      distance >= getYearPrecision(answer) &&
      distance <= Math.max(MIN_YEAR_WINDOW, age * MAX_YEAR_DISTANCE_SHARE)
    );
  }
  const ratio = Math.max(
    other.value / answer.value,
    answer.value / other.value,
  );
  return (
    ratio >= MIN_QUANTITY_RATIO &&
    ratio <= MAX_QUANTITY_RATIO &&
    Math.min(1, getPrecision(other)) === Math.min(1, getPrecision(answer)) &&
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
      answer.value <= MAX_PERCENTAGE
    ) &&
    (answer.kind !== 'year' ||
      stemValues.every(
        other => !(other >= MIN_YEAR) || other < value === other < answer.value,
      ))
  );
}

function isAdjacentYear(answer: NumberMention, value: number): boolean {
  return (
    answer.kind === 'year' &&
    Math.abs(value - answer.value) < MIN_DISTINCT_YEAR_DISTANCE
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
 * Takes the first choices of `pool` on each side of the answer. The answer's
 * rank among them is drawn at random, so that it does not tend to the middle.
 */
export function selectAroundAnswer(
  answer: NumberMention,
  pool: Choice[],
): string[] | null {
  const random = createSeededRandom(answer.sentence.text);
  const lowerCount = Math.floor(random() * (DISTRACTOR_COUNT + 1));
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

/**
 * Uses the document's own numbers of the same unit, and variations of the
 * answer where it has too few.
 */
export function selectNumberDistractors(
  answer: NumberMention,
  sameUnit: NumberMention[],
): string[] | null {
  const random = createSeededRandom(answer.text);
  const nearest = sortByScore(
    sameUnit.filter(other => isPlausible(answer, other)),
    other => -Math.abs(other.value - answer.value) * (0.5 + random()),
  ).slice(0, MAX_OWN_NUMBER_COUNT);
  const listUsable = (choices: Choice[]): Choice[] =>
    removeDuplicates(choices, answer).filter(choice =>
      fitsStem(answer, choice),
    );
  const own = listUsable(nearest);
  const distinct = own.filter(choice => !isAdjacentYear(answer, choice.value));
  const pool =
    [distinct, own].find(choices => choices.length >= DISTRACTOR_COUNT) ??
    listUsable([...own, ...listVariations(answer)]);
  return selectAroundAnswer(answer, unifyFormat(pool, answer));
}

import { createSeededRandom } from '../../domain/random';
import { sortByScore } from '../collections';
import { parseNumber, type NumberMention } from './findNumbers';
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
const MAX_PERCENTAGE = 100;
const MAX_VARIATION_STEP_COUNT = 6;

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

/** Steps of one year, or of about 10% that are as round as the answer. */
function listVariations(answer: NumberMention, direction: number): Choice[] {
  const precision = getPrecision(answer);
  const isRoundYear = answer.value % 50 === 0;
  const step =
    answer.kind === 'year'
      ? isRoundYear
        ? 50
        : 1
      : precision * Math.ceil((answer.value * VARIATION_SHARE) / precision);
  return Array.from({ length: MAX_VARIATION_STEP_COUNT }, (_, index) => {
    const value = answer.value + direction * (index + 1) * step;
    return { text: formatLike(value, answer), value };
  }).filter(({ value }) => value > precision / 2 && value !== 1);
}

function isPlausible(answer: NumberMention, other: Choice): boolean {
  if (answer.kind === 'year') {
    const age =
      answer.unit === 'bc' ? answer.value : AGE_REFERENCE_YEAR - answer.value;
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
    Number.isInteger(other.value) === Number.isInteger(answer.value) &&
    other.value !== 1
  );
}

/** A choice must lie on the answer's side of every other year in the stem. */
function fitsStem(answer: NumberMention, { value }: Choice): boolean {
  const stemValues = answer.sentence.tokens
    .filter((token, index) => token.tag === 'number' && index !== answer.index)
    .flatMap(({ word }) => word.text.split('-').map(parseNumber));
  const isPercentage = /^(%|percent|prozent|por|pour)$/.test(answer.unit);
  return (
    !stemValues.includes(value) &&
    !(
      isPercentage &&
      value >= MAX_PERCENTAGE &&
      answer.value < MAX_PERCENTAGE
    ) &&
    (answer.kind !== 'year' ||
      stemValues.every(
        other => !(other >= 100) || other < value === other < answer.value,
      ))
  );
}

/**
 * Prefers the document's own numbers of the same unit. The answer's rank among
 * the choices is drawn at random, so that it does not tend to the middle.
 */
export function selectNumberDistractors(
  answer: NumberMention,
  sameUnit: NumberMention[],
): string[] | null {
  const random = createSeededRandom(answer.sentence.text);
  const lowerCount = Math.floor(random() * (DISTRACTOR_COUNT + 1));
  const own = sortByScore(
    sameUnit.filter(
      other => isPlausible(answer, other) && fitsStem(answer, other),
    ),
    other => -Math.abs(other.value - answer.value) * (0.5 + random()),
  );
  const selected: Choice[] = [];
  const addChoices = (choices: Choice[], targetCount: number): void => {
    for (const choice of choices) {
      const isNew = [answer, ...selected].every(
        ({ value, text }) => value !== choice.value && text !== choice.text,
      );
      if (
        selected.length < Math.min(targetCount, DISTRACTOR_COUNT) &&
        isNew &&
        fitsStem(answer, choice)
      ) {
        selected.push(choice);
      }
    }
  };
  const addBothSides = (choices: Choice[]): void => {
    addChoices(
      choices.filter(({ value }) => value < answer.value),
      selected.length +
        Math.max(
          0,
          lowerCount -
            selected.filter(({ value }) => value < answer.value).length,
        ),
    );
    addChoices(
      choices.filter(({ value }) => value > answer.value),
      DISTRACTOR_COUNT,
    );
    addChoices(choices, DISTRACTOR_COUNT);
  };
  addBothSides(own);
  const latestYear =
    answer.kind === 'year' &&
    answer.value > AGE_REFERENCE_YEAR - MIN_YEAR_WINDOW
      ? answer.value
      : Infinity;
  addBothSides(
    [...listVariations(answer, -1), ...listVariations(answer, 1)].filter(
      ({ value }) => value <= latestYear,
    ),
  );
  return selected.length >= DISTRACTOR_COUNT
    ? selected.map(({ text }) => text)
    : null;
}

import type { Category } from '../categories/types';
import { hashString } from './bucketTable';

/** The position of one WordNet noun sense. The ids are short hashes. */
export interface Sense {
  /** WordNet's lexicographer file number, such as 8 for the body. */
  domain: number;
  /** The largest ancestor that is still a narrow family of nouns. */
  family: string;
  grandparent: string;
  parent: string;
  synset: string;
}

/** The meaning of a noun: its commonest senses and its word vector. */
export interface Concept {
  senses: Sense[];
  /** Unit length; empty when the noun has no vector. */
  vector: number[];
  /** The category that its neighbours in WordNet have. */
  category: Category | null;
}

const DIGITS =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz+/';
const SENSE_LENGTH = 9;
/** The optimal 2-bit quantiser of a standard normal variable. */
const LEVELS = [-1.51, -0.45, 0.45, 1.51];
const LEVEL_BOUNDARIES = [-0.98, 0, 0.98];
/** Three 2-bit components fit in one base-64 digit. */
const LEVEL_MULTIPLIERS = [1, 4, 16];

export function createSynsetId(synsetKey: string): string {
  const hash = hashString(synsetKey) % 4093;
  return DIGITS[hash % 64] + DIGITS[Math.floor(hash / 64)];
}

/** `components` must be standardised, and a multiple of three in number. */
export function encodeConcept(
  senses: Sense[],
  components: number[],
  category: Category | null,
): string {
  const encodedSenses = senses.map(
    ({ domain, family, grandparent, parent, synset }) =>
      DIGITS[domain] + family + grandparent + parent + synset,
  );
  const levels = components.map(
    value => LEVEL_BOUNDARIES.filter(boundary => value > boundary).length,
  );
  let encodedVector = '';
  for (let index = 0; index < levels.length; index += 3) {
    const [low, middle, high] = levels.slice(index, index + 3);
    encodedVector += DIGITS[low + 4 * middle + 16 * high];
  }
  return `${encodedSenses.join('')} ${encodedVector} ${
    category ?? ''
  }`.trimEnd();
}

export function normalizeVector(vector: number[]): number[] {
  const length = Math.sqrt(calculateDotProduct(vector, vector));
  return vector.map(value => value / length);
}

export function calculateDotProduct(left: number[], right: number[]): number {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) {
    sum += left[index] * right[index];
  }
  return sum;
}

export function decodeConcept(value: string): Concept {
  const [encodedSenses, encodedVector = '', category] = value.split(' ');
  const senses: Sense[] = [];
  for (let start = 0; start < encodedSenses.length; start += SENSE_LENGTH) {
    senses.push({
      domain: DIGITS.indexOf(encodedSenses[start]),
      family: encodedSenses.slice(start + 1, start + 3),
      grandparent: encodedSenses.slice(start + 3, start + 5),
      parent: encodedSenses.slice(start + 5, start + 7),
      synset: encodedSenses.slice(start + 7, start + 9),
    });
  }
  const components: number[] = [];
  for (let index = 0; index < encodedVector.length; index += 1) {
    const digit = DIGITS.indexOf(encodedVector[index]);
    for (const multiplier of LEVEL_MULTIPLIERS) {
      components.push(LEVELS[Math.floor(digit / multiplier) % 4]);
    }
  }
  return {
    senses,
    vector: normalizeVector(components),
    category: (category as Category | undefined) ?? null,
  };
}

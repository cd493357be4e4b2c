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

/** The meaning of a noun. */
export interface Concept {
  /** The commonest first. */
  senses: Sense[];
  /** The category that its neighbours in WordNet have. */
  category: Category | null;
}

const DIGITS =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz+/';
/** The largest prime that fits in two digits. */
const ID_MODULUS = 4093;
const SENSE_LENGTH = 9;

export function createSynsetId(synsetKey: string): string {
  const hash = hashString(synsetKey) % ID_MODULUS;
  return (
    DIGITS[hash % DIGITS.length] + DIGITS[Math.floor(hash / DIGITS.length)]
  );
}

export function encodeConcept({ senses, category }: Concept): string {
  const encodedSenses = senses.map(
    ({ domain, family, grandparent, parent, synset }) =>
      DIGITS[domain] + family + grandparent + parent + synset,
  );
  return `${encodedSenses.join('')} ${category ?? ''}`.trimEnd();
}

export function decodeConcept(value: string): Concept {
  const [encodedSenses, category] = value.split(' ');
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
  return { senses, category: (category as Category | undefined) ?? null };
}

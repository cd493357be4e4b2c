import type { PLACES_BY_ORIGIN } from './origins';

export type Origin = keyof typeof PLACES_BY_ORIGIN;

export type PersonField =
  | 'physics'
  | 'chemistry'
  | 'earthScience'
  | 'lifeScience'
  | 'mathematics'
  | 'computing'
  | 'engineering'
  | 'philosophy'
  | 'psychology'
  | 'economics'
  | 'sociology'
  | 'politics'
  | 'religion'
  | 'exploration'
  | 'literature'
  | 'visualArt'
  | 'music';

/**
 * Comma-separated entries such as "Plato/Platón/Platon -380": the spellings of
 * the surname in all four languages, then the year of the person's main work,
 * negative before the Common Era. An ambiguous surname follows the first given
 * name: "Adam Smith 1776". The lists are model-written, from general knowledge.
 */
export type PersonList = string;

export type PeopleByField = Readonly<
  Partial<Record<PersonField, Partial<Record<Origin, PersonList>>>>
>;

import { FAMOUS_PEOPLE } from '../categories/people';
import { PLACES_BY_ORIGIN } from '../categories/people/origins';
import type {
  Origin,
  PersonField,
  PersonList,
} from '../categories/people/types';

export interface FamousPerson {
  field: PersonField;
  origin: Origin;
  /** The year of the main work; negative before the Common Era. */
  year: number;
}

const REGNAL_NUMBER = /^([ivx]+|ier)$/;

const peopleByName = new Map<string, FamousPerson>();
const originsByPlace = new Map<string, Origin>();

function addPeople(list: PersonList, field: PersonField, origin: Origin): void {
  for (const entry of list.toLowerCase().split(',')) {
    const yearStart = entry.lastIndexOf(' ');
    const person = { field, origin, year: Number(entry.slice(yearStart)) };
    entry
      .slice(0, yearStart)
      .split('/')
      .forEach(name => peopleByName.set(name, person));
  }
}

Object.entries(FAMOUS_PEOPLE).forEach(([field, listsByOrigin]) =>
  Object.entries(listsByOrigin).forEach(([origin, list]) =>
    addPeople(list, field as PersonField, origin as Origin),
  ),
);
Object.entries(PLACES_BY_ORIGIN).forEach(([origin, places]) =>
  places
    .split(',')
    .forEach(place => originsByPlace.set(place, origin as Origin)),
);

/**
 * Looks up a lowercase name by its first and last word, or else by its surname,
 * which for a monarch is the word before the numeral.
 */
export function findFamousPerson(name: string): FamousPerson | null {
  const words = name.split(' ');
  const lastWord = words[words.length - 1];
  const surname = REGNAL_NUMBER.test(lastWord) ? words[0] : lastWord;
  return (
    peopleByName.get(`${words[0]} ${lastWord}`) ??
    peopleByName.get(surname) ??
    null
  );
}

/** The region that has the lowercase country or city `place`. */
export function findOriginOfPlace(place: string): Origin | null {
  return originsByPlace.get(place) ?? null;
}

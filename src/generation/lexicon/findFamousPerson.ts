import { FAMOUS_PEOPLE } from '../categories/famousPeople';
import type { Contemporaries } from '../categories/types';

const contemporariesBySurname = new Map<string, Contemporaries>();
FAMOUS_PEOPLE.forEach(group =>
  group.surnames
    .toLowerCase()
    .split(',')
    .forEach(surname => contemporariesBySurname.set(surname, group)),
);

/** The field and period of the best-known bearer of the lowercase `surname`. */
export function findFamousPerson(surname: string): Contemporaries | null {
  return contemporariesBySurname.get(surname) ?? null;
}

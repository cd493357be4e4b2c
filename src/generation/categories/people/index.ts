import { ARTISTS } from './artists';
import { LEADERS } from './leaders';
import { SCIENTISTS } from './scientists';
import { THINKERS } from './thinkers';
import type { PeopleByField } from './types';

export const FAMOUS_PEOPLE: PeopleByField = {
  ...SCIENTISTS,
  ...THINKERS,
  ...LEADERS,
  ...ARTISTS,
};

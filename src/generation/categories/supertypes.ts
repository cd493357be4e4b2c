import type { BroadGroup } from './types';

/** The coarsest type of a noun. */
export type Supertype =
  | 'physical'
  | 'agent'
  | 'occurrence'
  | 'attribute'
  | 'idea'
  | 'time';

export const SUPERTYPE_BY_GROUP: Record<BroadGroup, Supertype> = {
  bodyPart: 'physical',
  organism: 'physical',
  substance: 'physical',
  particle: 'physical',
  device: 'physical',
  object: 'physical',
  structure: 'physical',
  naturalFeature: 'physical',
  place: 'physical',
  person: 'agent',
  role: 'agent',
  peopleGroup: 'agent',
  organisation: 'agent',
  process: 'occurrence',
  method: 'occurrence',
  phenomenon: 'occurrence',
  event: 'occurrence',
  condition: 'occurrence',
  quantity: 'attribute',
  unit: 'attribute',
  document: 'idea',
  doctrine: 'idea',
  field: 'idea',
  formalConcept: 'idea',
  socialConcept: 'idea',
  mentalConcept: 'idea',
  expression: 'idea',
  computingConcept: 'idea',
  time: 'time',
};

/** WordNet's lexicographer file numbers, such as 8 for the body. */
export const WORDNET_DOMAINS: Record<Supertype, number[]> = {
  physical: [5, 6, 8, 13, 15, 17, 20, 25, 27],
  agent: [14, 18],
  occurrence: [4, 11, 19, 22, 26],
  attribute: [7, 21, 23, 24],
  idea: [9, 10, 12, 16],
  time: [28],
};

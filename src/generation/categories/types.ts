/**
 * A two-level taxonomy of study terms and the shape of the per-language tables that use it.
 * The tables are model-written for this project, from general knowledge of school and
 * university subjects.
 */

export type BroadGroup =
  | 'bodyPart'
  | 'organism'
  | 'condition'
  | 'substance'
  | 'particle'
  | 'process'
  | 'method'
  | 'phenomenon'
  | 'quantity'
  | 'unit'
  | 'device'
  | 'object'
  | 'structure'
  | 'naturalFeature'
  | 'place'
  | 'time'
  | 'event'
  | 'person'
  | 'role'
  | 'peopleGroup'
  | 'organisation'
  | 'document'
  | 'doctrine'
  | 'field'
  | 'formalConcept'
  | 'socialConcept'
  | 'mentalConcept'
  | 'expression'
  | 'computingConcept';

/** The broad group of each category. Members of one category are plausible quiz alternatives. */
export const BROAD_GROUP_BY_CATEGORY = {
  organelle: 'bodyPart',
  cellType: 'bodyPart',
  organ: 'bodyPart',
  bloodVessel: 'bodyPart',
  bone: 'bodyPart',
  muscle: 'bodyPart',
  tissue: 'bodyPart',
  brainRegion: 'bodyPart',
  externalBodyPart: 'bodyPart',
  anatomicalStructure: 'bodyPart',
  organSystem: 'bodyPart',
  plantPart: 'bodyPart',
  geneticElement: 'bodyPart',

  microorganism: 'organism',
  mammal: 'organism',
  bird: 'organism',
  aquaticAnimal: 'organism',
  reptileOrAmphibian: 'organism',
  invertebrate: 'organism',
  animalGroup: 'organism',
  plant: 'organism',
  crop: 'organism',
  ecologicalRole: 'organism',
  hominin: 'organism',

  disease: 'condition',
  symptom: 'condition',
  mentalDisorder: 'condition',
  socialProblem: 'condition',
  environmentalProblem: 'condition',
  economicCondition: 'condition',

  hormone: 'substance',
  enzyme: 'substance',
  protein: 'substance',
  biomolecule: 'substance',
  nutrient: 'substance',
  bodyFluid: 'substance',
  drug: 'substance',
  chemicalElement: 'substance',
  compound: 'substance',
  compoundClass: 'substance',
  mixture: 'substance',
  chemicalAgent: 'substance',
  stateOfMatter: 'substance',
  material: 'substance',
  fuel: 'substance',
  rock: 'substance',
  mineral: 'substance',
  sediment: 'substance',
  food: 'substance',
  commodity: 'substance',

  subatomicParticle: 'particle',
  chemicalSpecies: 'particle',
  atomicStructure: 'particle',

  cellularProcess: 'process',
  cellCyclePhase: 'process',
  physiologicalProcess: 'process',
  evolutionaryProcess: 'process',
  reactionType: 'process',
  phaseChange: 'process',
  physicalProcess: 'process',
  geologicalProcess: 'process',
  socialProcess: 'process',
  politicalProcess: 'process',
  cognitiveProcess: 'process',
  immuneDefence: 'process',
  bodyMovement: 'process',

  medicalProcedure: 'method',
  labTechnique: 'method',
  researchMethod: 'method',
  mathematicalOperation: 'method',
  industrialProcess: 'method',
  legalProcedure: 'method',
  economicPolicy: 'method',
  businessFunction: 'method',
  computingOperation: 'method',
  algorithm: 'method',
  artTechnique: 'method',
  sport: 'method',

  force: 'phenomenon',
  energyForm: 'phenomenon',
  radiation: 'phenomenon',
  bond: 'phenomenon',
  weatherPhenomenon: 'phenomenon',
  naturalHazard: 'phenomenon',
  climate: 'phenomenon',
  ecologicalInteraction: 'phenomenon',
  astronomicalEvent: 'phenomenon',
  spectrum: 'phenomenon',

  physicalQuantity: 'quantity',
  materialProperty: 'quantity',
  statistic: 'quantity',
  economicIndicator: 'quantity',
  demographicIndicator: 'quantity',
  accountingItem: 'quantity',
  tax: 'quantity',
  payment: 'quantity',
  geometricMeasure: 'quantity',
  thresholdPoint: 'quantity',
  mapProperty: 'quantity',

  unit: 'unit',
  timeUnit: 'unit',
  currency: 'unit',

  instrument: 'device',
  machine: 'device',
  electricalComponent: 'device',
  opticalComponent: 'device',
  tool: 'device',
  weapon: 'device',
  vehicle: 'device',
  hardware: 'device',
  musicalInstrument: 'device',

  clothing: 'object',
  householdItem: 'object',
  artwork: 'object',

  building: 'structure',
  buildingPart: 'structure',
  infrastructure: 'structure',

  landform: 'naturalFeature',
  bodyOfWater: 'naturalFeature',
  biome: 'naturalFeature',
  earthLayer: 'naturalFeature',
  atmosphereLayer: 'naturalFeature',
  geographicLine: 'naturalFeature',
  celestialBody: 'naturalFeature',
  faultFeature: 'naturalFeature',

  country: 'place',
  continent: 'place',
  city: 'place',
  region: 'place',
  river: 'place',
  sea: 'place',
  lake: 'place',
  mountain: 'place',
  island: 'place',
  desert: 'place',
  historicalState: 'place',
  planet: 'place',
  settlement: 'place',
  territorialUnit: 'place',

  geologicalPeriod: 'time',
  era: 'time',
  lifeStage: 'time',
  calendarPeriod: 'time',

  conflict: 'event',
  battle: 'event',
  revolution: 'event',
  historicalEvent: 'event',
  ceremony: 'event',

  person: 'person',
  deity: 'person',

  officeOrTitle: 'role',
  occupation: 'role',
  scholar: 'role',
  artist: 'role',
  religiousRole: 'role',
  militaryRole: 'role',
  legalRole: 'role',
  economicRole: 'role',
  relative: 'role',

  people: 'peopleGroup',
  socialClass: 'peopleGroup',
  socialGroup: 'peopleGroup',
  politicalGroup: 'peopleGroup',
  religiousGroup: 'peopleGroup',
  dynasty: 'peopleGroup',
  militaryUnit: 'peopleGroup',

  stateOrgan: 'organisation',
  internationalOrganisation: 'organisation',
  politicalParty: 'organisation',
  company: 'organisation',
  institution: 'organisation',
  businessForm: 'organisation',

  legalInstrument: 'document',
  law: 'document',
  treaty: 'document',
  businessDocument: 'document',
  publication: 'document',
  religiousText: 'document',
  contract: 'document',

  ideology: 'doctrine',
  religion: 'doctrine',
  philosophy: 'doctrine',
  theory: 'doctrine',
  governmentForm: 'doctrine',
  economicSystem: 'doctrine',
  artMovement: 'doctrine',
  votingSystem: 'doctrine',

  discipline: 'field',
  legalField: 'field',
  economicSector: 'field',

  geometricShape: 'formalConcept',
  geometricElement: 'formalConcept',
  mathematicalObject: 'formalConcept',
  numberType: 'formalConcept',
  logicalConcept: 'formalConcept',
  researchConcept: 'formalConcept',
  chart: 'formalConcept',
  taxonomicRank: 'formalConcept',
  ecologicalLevel: 'formalConcept',
  geneticConcept: 'formalConcept',
  chemicalNotation: 'formalConcept',

  right: 'socialConcept',
  crime: 'socialConcept',
  punishment: 'socialConcept',
  legalConcept: 'socialConcept',
  politicalPrinciple: 'socialConcept',
  socialConcept: 'socialConcept',
  religiousConcept: 'socialConcept',
  financialInstrument: 'socialConcept',
  marketForm: 'socialConcept',
  economicConcept: 'socialConcept',
  intellectualProperty: 'socialConcept',

  emotion: 'mentalConcept',
  trait: 'mentalConcept',
  sense: 'mentalConcept',
  psychologicalConcept: 'mentalConcept',
  defenceMechanism: 'mentalConcept',

  language: 'expression',
  literaryGenre: 'expression',
  rhetoricalDevice: 'expression',
  narrativeElement: 'expression',
  partOfSpeech: 'expression',
  linguisticUnit: 'expression',
  grammaticalCategory: 'expression',
  musicalForm: 'expression',
  musicalElement: 'expression',
  colour: 'expression',
  massMedium: 'expression',

  software: 'computingConcept',
  programmingLanguage: 'computingConcept',
  dataStructure: 'computingConcept',
  programmingConcept: 'computingConcept',
  databaseConcept: 'computingConcept',
  networkConcept: 'computingConcept',
  protocol: 'computingConcept',
  securityConcept: 'computingConcept',
  securityThreat: 'computingConcept',
  systemQuality: 'computingConcept',
} as const satisfies Record<string, BroadGroup>;

export type Category = keyof typeof BROAD_GROUP_BY_CATEGORY;

/**
 * NFC entries separated by a comma with no surrounding space: "nucleus,cell wall".
 * An apostrophe is always U+0027.
 */
export type TermList = string;

export type TermListsByCategory = Readonly<Partial<Record<Category, TermList>>>;

/** Lowercase names or nouns, and the lowercase prefixes of the words that refer to them. */
export type RelatedWords = readonly [terms: TermList, stems: TermList];

export interface CategoryTable {
  /**
   * Lowercase singular lemmas, German included; plural only where the term is used in the plural.
   * An ambiguous lemma is in at most two categories.
   */
  readonly nouns: TermListsByCategory;
  /** Proper names and acronyms as written, without a leading article. */
  readonly names: TermListsByCategory;
  /** Lowercase whole words that type a proper name containing them: "river", "traité". */
  readonly nameHeads: TermListsByCategory;
  /**
   * Lowercase noun endings and German compound heads, without a hyphen: "itis", "gesetz".
   * The longest match applies, and an entry in `nouns` takes precedence.
   */
  readonly suffixes: TermListsByCategory;
  /** Capitalised given names, the same list in every language. */
  readonly givenNames: TermList;
  /** Lowercase words that precede the name of a person, without a full stop: "dr", "queen". */
  readonly personTitles: TermList;
  /** Lowercase singular nouns too vague to be an answer on their own. None is in `nouns`. */
  readonly genericNouns: TermList;
  /** Each element lists lowercase terms, names and acronyms that mean the same. */
  readonly synonymSets: readonly TermList[];
  /** Lowercase terms that name a category or a large part of it: "organelle", "metal". */
  readonly parentTerms: TermListsByCategory;
  /** Adjectives that reveal a term: "French" for "France", "renal" for "kidney". A term may recur. */
  readonly relatedWords: readonly RelatedWords[];
}

import { encodeConcept } from '../../src/generation/lexicon/concept';
import {
  createEntry,
  type WordEntry,
} from '../../src/generation/lexicon/wordEntry';
import { createCategoryPropagator } from './categories';
import { requireSource, toCommonness } from './sources';
import type { WordNet } from './wordNet';

const MAX_WORD_RANK = 160000;
const MAX_CONCEPT_RANK = 50000;
const MAX_COLLOCATION_WORD_RANK = 12000;
const MAX_SENSE_COUNT = 3;
/** A class with less than this share of a word's weight is left out. */
const MIN_CLASS_SHARE = 0.02;
/** Animals, artefacts, food and plants: many collocations, seldom studied. */
const SKIPPED_COLLOCATION_DOMAINS = [5, 6, 13, 20];

type Exceptions = Record<string, string | undefined>;
type SuffixRule = [suffix: RegExp, replacement: string];

const S_RULES: SuffixRule[] = [
  [/([^s])s$/, '$1'],
  [/(s|x|z|ch|sh|o)es$/, '$1'],
  [/ies$/, 'y'],
];

function createStemRules(suffix: string): SuffixRule[] {
  return [
    [new RegExp(`${suffix}$`), 'e'],
    [new RegExp(`${suffix}$`), ''],
    [new RegExp(`(.)\\1${suffix}$`), '$1'],
    [new RegExp(`i${suffix}$`), 'y'],
  ];
}

function applyRules(word: string, rules: SuffixRule[]): string[] {
  return rules
    .filter(([suffix]) => suffix.test(word))
    .map(([suffix, replacement]) => word.replace(suffix, replacement));
}

/** Undefined unless `word` is more likely a plural than a noun of its own. */
function findSingular(
  word: string,
  exception: string | undefined,
  wordNet: WordNet,
): string | undefined {
  const getWeight = (lemma: string): number =>
    wordNet.classWeights.get(lemma)?.n ?? 0;
  const [synset] = wordNet.nounSynsets.get(word) ?? [];
  const latinSingular = [exception ?? '', word.replace(/ia$/, 'ium')].find(
    lemma =>
      lemma !== word &&
      /a$/.test(word) &&
      !/^(data|media)$/.test(word) &&
      getWeight(lemma) > 0 &&
      (lemma === exception || synset?.words.includes(lemma)),
  );
  return (
    latinSingular ??
    [exception ?? '', ...applyRules(word, S_RULES)].find(
      lemma =>
        lemma !== word &&
        getWeight(lemma) > 0 &&
        getWeight(lemma) >= getWeight(word) / 2,
    )
  );
}

export function buildEnglishWords(
  wordNet: WordNet,
  ranks: Map<string, number>,
): Map<string, WordEntry> {
  const { wnNounExceptions, wnVerbExceptions } =
    requireSource<Record<string, Exceptions>>('wink-lexicon');
  const getWeight = (lemma: string | undefined, wordClass: string): number =>
    wordNet.classWeights.get(lemma ?? '')?.[wordClass] ?? 0;
  const getBestWeight = (lemmas: string[], wordClass: string): number =>
    Math.max(0, ...lemmas.map(lemma => getWeight(lemma, wordClass)));

  const entries = new Map<string, WordEntry>();
  for (const [word, rank] of ranks) {
    if (rank > MAX_WORD_RANK || !/^[a-z]{2,}$/.test(word)) {
      continue;
    }
    const sStems = applyRules(word, S_RULES);
    const singular = findSingular(word, wnNounExceptions[word], wordNet);
    const isPlural = singular !== undefined && !/(ics|ss)$/.test(word);
    const irregularVerb = /(s|ing)$/.test(word) ? '' : wnVerbExceptions[word];
    const pastStems = applyRules(word, createStemRules('ed'));
    const comparedStems = ['er', 'est'].flatMap(suffix =>
      applyRules(word, createStemRules(suffix)),
    );
    const weights = Object.entries({
      n: getWeight(isPlural ? singular : word, 'n'),
      a:
        getWeight(word, 'a') ||
        (getWeight(word, 'n') ? 0 : getBestWeight(comparedStems, 'a')),
      r: getWeight(word, 'r'),
      i: getWeight(word, 'v'),
      v: getBestWeight(sStems, 'v'),
      p: getBestWeight([irregularVerb ?? '', ...pastStems], 'v'),
      g: getBestWeight(applyRules(word, createStemRules('ing')), 'v') / 4,
    });
    const total = weights.reduce((sum, [, weight]) => sum + weight, 0);
    const classes = weights
      .filter(([, weight]) => weight > total * MIN_CLASS_SHARE)
      .sort((left, right) => right[1] - left[1])
      .map(([wordClass]) => wordClass)
      .join('');
    const lemma = isPlural ? singular : word;
    if (classes !== '') {
      entries.set(
        word,
        createEntry(classes, lemma, {
          inflection: isPlural ? 'plural' : 'singular',
          commonness: toCommonness(
            Math.min(rank, ranks.get(lemma) ?? Infinity),
          ),
        }),
      );
    }
  }
  return entries;
}

/** Encoded concepts by lemma, the most frequent word first. */
export function buildEnglishConcepts(
  wordNet: WordNet,
  ranks: Map<string, number>,
): Map<string, string> {
  const findCategory = createCategoryPropagator(wordNet);
  const concepts = new Map<string, string>();
  const lemmas = [...wordNet.nounSynsets.keys()]
    .filter(lemma => /^[a-z]{3,}( [a-z]+){0,2}$/.test(lemma))
    .map(lemma => ({
      lemma,
      rank: Math.max(
        ...lemma.split(' ').map(word => ranks.get(word) ?? Infinity),
      ),
    }))
    .filter(({ rank }) => rank <= MAX_CONCEPT_RANK)
    .sort((left, right) => left.rank - right.rank);
  for (const { lemma, rank } of lemmas) {
    const isCollocation = lemma.includes(' ');
    const synsets = (wordNet.nounSynsets.get(lemma) ?? [])
      .filter(synset => synset.words.includes(lemma))
      .filter(
        synset =>
          !isCollocation ||
          (rank <= MAX_COLLOCATION_WORD_RANK &&
            !SKIPPED_COLLOCATION_DOMAINS.includes(synset.domain)),
      )
      .slice(0, isCollocation ? 1 : MAX_SENSE_COUNT);
    if (synsets.length > 0) {
      const senses = synsets.map(synset => wordNet.describeSense(synset));
      concepts.set(
        lemma,
        encodeConcept({ senses, category: findCategory(lemma) }),
      );
    }
  }
  return concepts;
}

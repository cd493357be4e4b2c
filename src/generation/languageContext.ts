import type { Language } from '../domain/entities';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { CategoryTable } from './categories/types';
import { KeywordIndex } from './keywords/KeywordIndex';
import { loadLanguage } from './languages/loadLanguage';
import type { Agreement, Cues, Grammar } from './languages/types';
import { CategoryIndex } from './lexicon/CategoryIndex';
import { Vocabulary } from './lexicon/Vocabulary';
import type { Gender } from './lexicon/wordEntry';
import { Taxonomy } from './taxonomy/Taxonomy';
import { PhraseSet, toWordSet } from './text/wordLists';

const PHRASE_LISTS = [
  'namingBefore',
  'namingAfter',
  'conceptLeads',
  'paraphraseLinks',
  'attributions',
  'definingVerbs',
  'vagueWords',
  'universals',
  'explanations',
  'clauseLinks',
  'synonymLinks',
  'exampleLinks',
  'removableOpeners',
  'removableLeads',
  'elaborationLinks',
  'summaryOpeners',
  'independentOpeners',
  'dependentOpeners',
  'backReferences',
  'weakBackReferences',
  'eraMarks',
  'percentUnits',
  'remarkLinks',
  'connectiveIdioms',
] as const;

const WORD_LISTS = [
  'etymologyLeads',
  'connectives',
  'comparisonLeads',
  'comparatives',
  'dateWords',
  'kindNouns',
  'actionSuffixes',
  'settingLeads',
  'meansLeads',
  'negations',
  'distinctions',
  'ideaStems',
  'ideaNouns',
  'powerStems',
  'privateLifeWords',
  'eventStems',
  'topicLeads',
  'documentParts',
  'instructionVerbs',
  'yearLeads',
  'months',
  'units',
  'onsetSensitiveWords',
  'termLinks',
  'eponymHeads',
  'nameParticles',
  'descriptiveAdjectives',
  'abbreviations',
  'pluralArticles',
  'contractedArticles',
  'complementLeads',
  'agentLeads',
  'derivationalSuffixes',
  'finalAbbreviations',
  'namingAdverbs',
  'strongYearLeads',
  'decadeLeads',
  'limitLeads',
  'correlatives',
  'restrictives',
  'absoluteVerbs',
  'approximationWords',
  'objectPronouns',
  'contextNouns',
] as const;

/** A language module, indexed for lookups. It lives for one generation. */
export interface LanguageContext {
  grammar: Grammar;
  agreement: Agreement;
  cues: Cues;
  vocabulary: Vocabulary;
  categories: CategoryIndex;
  taxonomy: Taxonomy;
  keywords: KeywordIndex;
  relatedWords: CategoryTable['relatedWords'];
  phrases: Record<(typeof PHRASE_LISTS)[number], PhraseSet>;
  words: Record<(typeof WORD_LISTS)[number], Set<string>>;
  genderByDeterminer: Map<string, Gender>;
}

function createRecord<Name extends string, Value>(
  names: readonly Name[],
  createValue: (name: Name) => Value,
): Record<Name, Value> {
  return Object.fromEntries(
    names.map(name => [name, createValue(name)]),
  ) as Record<Name, Value>;
}

export async function createLanguageContext(
  language: Language,
  slicer: TimeSlicer,
): Promise<LanguageContext> {
  // The generator's own modules may have loaded in the current stretch.
  await slicer.yieldToEventLoop();
  const module = await loadLanguage(language);
  await slicer.yieldIfExpired();
  const { grammar, agreement, cues } = module;
  const lists = { ...grammar, ...cues };
  const categories = await CategoryIndex.create(module, slicer);
  const taxonomy = await Taxonomy.create(module, slicer);
  await slicer.yieldToEventLoop();
  return {
    grammar,
    agreement,
    cues,
    categories,
    taxonomy,
    keywords: await KeywordIndex.create(module.keywords, slicer),
    relatedWords: module.categories.relatedWords,
    vocabulary: new Vocabulary(module, categories, taxonomy),
    phrases: createRecord(PHRASE_LISTS, name => new PhraseSet(lists[name])),
    words: createRecord(WORD_LISTS, name => toWordSet(lists[name])),
    genderByDeterminer: new Map(
      Object.entries(grammar.genderedDeterminers).flatMap(([gender, list]) =>
        [...toWordSet(list)].map(word => [word, gender as Gender] as const),
      ),
    ),
  };
}

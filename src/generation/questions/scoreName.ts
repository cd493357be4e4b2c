import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import { hasTag } from '../text/tokens';
import type { Mention, Person } from '../types';
import { describePosition, isFirstMention } from './blankPosition';
import {
  hasDistinction,
  hasLandmark,
  hasObscurePerson,
  isCitation,
} from './factEvidence';
import { findSubject } from './findSubject';
import { getLeadToken, hasVerbStem, isPartOfAddress } from './nameEvidence';
import { isInBrackets } from './sentenceEvidence';
import { getProfile } from './termProfile';

const WEIGHTS = {
  base: -0.57,
  importance: 0.68,
  /** The whole document is about it, so the quiz title names it. */
  documentTopic: -3.38,
  /** The sentence ties it to the topic of the document. */
  besideTopic: 0.38,
  /** "the first", "the largest" */
  distinction: 0.35,
  /** The sentence has a person whom neither the tables nor the text single out. */
  besideObscurePerson: -0.28,
  privateLife: -0.36,
  /** From 0 at the start of the document to 1 at its end. */
  position: -0.34,
  subject: 0.21,
  listed: -0.39,
  possessor: -0.58,
  inBrackets: -0.5,
};

const PERSON_WEIGHTS = {
  personBase: -0.5,
  famous: 1.74,
  famousArtist: -0.67,
  singleMention: -0.85,
  firstMention: 0.5,
  fullName: 0.3,
  /** A researcher of our time, whom the text merely cites. */
  recentAuthor: -0.49,
  obscureCitation: -0.61,
  /** The agent of "discovered", "proposed" or "coined". */
  originator: 0.72,
  ideaNoun: 0.3,
  /** "conquered", "was crowned" */
  powerVerb: 0.56,
  otherPersonCount: -0.44,
};

const PLACE_WEIGHTS = {
  placeBase: -0.51,
  country: -0.46,
  continent: -1.12,
  placeEvent: 0.44,
  /** The sentence names a war, a treaty or a law. */
  landmark: 0.47,
  definedPlace: 1.02,
  /** "invaded Poland" */
  directObject: 0.73,
  partOfAddress: -0.68,
  /** The document is about a place, so its geography is the subject matter. */
  geographyDocument: 0.45,
};

/** For events, laws, works, organisations and peoples. */
const OTHER_NAME_WEIGHTS = {
  eventOrDocument: 0.92,
  organisation: -0.19,
  inTaxonomy: 0.71,
  inHeading: 0.97,
  event: 0.51,
  defined: 0.83,
  /** "at the University of Vienna" */
  adjunct: -0.84,
};

const FIRST_RECENT_YEAR = 1985;
const MAX_OTHER_PERSON_COUNT = 3;

function scorePerson(
  mention: Mention,
  person: Person,
  isSubject: boolean,
  { context, mentionsBySentence }: AnalyzedDocument,
): number {
  const { sentence, term } = mention;
  const { words } = context;
  const isFamous = person.field !== null;
  const isAgent =
    isSubject || words.agentLeads.has(getLeadToken(mention).word.lower);
  const otherPeople = mentionsBySentence[sentence.index].filter(
    other => other.term.person !== null && other.term !== term,
  );
  return sumFeatures(PERSON_WEIGHTS, {
    personBase: true,
    famous: isFamous,
    famousArtist: isFamous && person.role === 'artist',
    singleMention: term.mentions.length === 1,
    firstMention: isFirstMention(mention),
    fullName: mention.first < mention.last,
    recentAuthor: !isFamous && (person.year ?? 0) >= FIRST_RECENT_YEAR,
    obscureCitation: !isFamous && isCitation(sentence, context),
    originator: isAgent && hasVerbStem(sentence, words.ideaStems),
    ideaNoun: sentence.tokens.some(({ word }) =>
      words.ideaNouns.has(word.lemma),
    ),
    powerVerb: hasVerbStem(sentence, words.powerStems),
    otherPersonCount: Math.min(otherPeople.length, MAX_OTHER_PERSON_COUNT),
  });
}

function scorePlace(
  mention: Mention,
  { context, mentionsBySentence, topic }: AnalyzedDocument,
): number {
  const { sentence, term } = mention;
  return sumFeatures(PLACE_WEIGHTS, {
    placeBase: true,
    country: term.categories[0] === 'country',
    continent: term.categories[0] === 'continent',
    placeEvent: hasVerbStem(sentence, context.words.eventStems),
    landmark: hasLandmark(mentionsBySentence[sentence.index]),
    definedPlace: mention.definition !== null,
    directObject: hasTag(
      getLeadToken(mention),
      'verb',
      'participle',
      'nonFiniteVerb',
    ),
    partOfAddress: isPartOfAddress(mention, context),
    geographyDocument: [...topic.terms].some(
      ({ isName, groups }) => isName && groups[0] === 'place',
    ),
  });
}

function scoreOtherName(
  mention: Mention,
  { context: { words } }: AnalyzedDocument,
): number {
  const { sentence, term } = mention;
  const [group] = term.groups;
  const lead = getLeadToken(mention);
  return sumFeatures(OTHER_NAME_WEIGHTS, {
    eventOrDocument: group === 'event' || group === 'document',
    organisation: group === 'organisation',
    inTaxonomy: term.taxon !== null,
    inHeading: getProfile(term).isInHeading,
    event: hasVerbStem(sentence, words.eventStems),
    defined: mention.definition !== null,
    adjunct:
      lead.tag === 'preposition' && !words.complementLeads.has(lead.word.lower),
  });
}

function scoreByType(
  mention: Mention,
  isSubject: boolean,
  document: AnalyzedDocument,
): number {
  const { person, groups } = mention.term;
  if (person) {
    return scorePerson(mention, person, isSubject, document);
  }
  return groups[0] === 'place'
    ? scorePlace(mention, document)
    : scoreOtherName(mention, document);
}

/** The log-odds that a teacher would ask for this name in its sentence. */
export function scoreName(
  mention: Mention,
  document: AnalyzedDocument,
): number {
  const { context, mentionsBySentence, sentences, topic } = document;
  const { sentence, term } = mention;
  const mentions = mentionsBySentence[sentence.index];
  const others = mentions.filter(other => other.term !== term);
  const isSubject = findSubject(sentence.tokens, mentions, context) === mention;
  const { listed, possessor } = describePosition(mention, context);
  return (
    scoreByType(mention, isSubject, document) +
    sumFeatures(WEIGHTS, {
      base: true,
      importance: term.importance,
      documentTopic: topic.terms.has(term),
      besideTopic: others.some(other => topic.terms.has(other.term)),
      distinction: hasDistinction(sentence, context),
      besideObscurePerson: hasObscurePerson(others),
      privateLife: sentence.tokens.some(({ word }) =>
        context.words.privateLifeWords.has(word.lower),
      ),
      position: sentence.index / sentences.length,
      subject: isSubject,
      listed,
      possessor,
      inBrackets: isInBrackets(sentence, mention),
    })
  );
}

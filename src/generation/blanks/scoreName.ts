import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import { getProfile } from '../siblings/termProfile';
import { findSubject } from '../stems/findSubject';
import { isInBrackets } from '../stems/sentenceEvidence';
import { getLeadToken, hasTag } from '../text/tokens';
import type { Mention, Person } from '../types';
import { describePosition, isFirstMention } from './blankPosition';
import {
  hasDistinction,
  hasLandmark,
  hasObscurePerson,
  isCitation,
} from './factEvidence';
import {
  getSetting,
  hasVerbStem,
  isPartOfAddress,
  measureYearDistance,
  sharesTitleWord,
} from './nameEvidence';

const WEIGHTS = {
  base: -0.67,
  importance: 0.76,
  /** The whole document is about it, so the quiz title names it. */
  documentTopic: -3.19,
  /** The sentence ties it to the topic of the document. */
  besideTopic: 0.3,
  /** "the first", "the largest" */
  distinction: 0.42,
  /** The sentence has a person whom neither the tables nor the text single out. */
  besideObscurePerson: -0.36,
  privateLife: -0.25,
  /** From 0 at the start of the document to 1 at its end. */
  position: -0.38,
  subject: 0.22,
  listed: -0.37,
  possessor: -0.54,
  inBrackets: -0.53,
};

const PERSON_WEIGHTS = {
  personBase: -0.8,
  famous: 1.87,
  famousArtist: -0.73,
  unlistedLeader: 0.68,
  /** The sentence has the year of the work that the person is famous for. */
  atMainWork: 1.09,
  /** Its dates lie outside the life of the famous person, or of a namesake. */
  outsideLifetime: -0.53,
  /** The subject of a biography, or a relative. */
  titleName: -0.57,
  singleMention: -0.72,
  firstMention: 0.58,
  obscureCitation: -0.63,
  /** The agent of "discovered", "proposed" or "coined". */
  originator: 0.69,
  ideaNoun: 0.24,
  /** "conquered", "was crowned" */
  powerVerb: 0.4,
  /** The sentence is about a career: "taught at the University of Vienna". */
  besideInstitution: -0.49,
  otherPersonCount: -0.36,
};

const PLACE_WEIGHTS = {
  placeBase: -0.58,
  country: -0.41,
  continent: -1.1,
  placeEvent: 0.4,
  /** The sentence names a war, a treaty or a law. */
  landmark: 0.48,
  definedPlace: 1.12,
  /** "invaded Poland" */
  directObject: 0.65,
  partOfAddress: -0.66,
  /** The document is about a place, so its geography is the subject matter. */
  geographyDocument: 0.53,
};

/** For events, laws, works, organisations and peoples. */
const OTHER_NAME_WEIGHTS = {
  eventOrDocument: 1.02,
  inTaxonomy: 0.43,
  inHeading: 0.89,
  event: 0.49,
  defined: 0.89,
  /** "at the University of Vienna" */
  adjunct: -0.73,
};

const MAX_MAIN_WORK_YEAR_DISTANCE = 6;
const MAX_LIFETIME_YEAR_DISTANCE = 70;
const MAX_OTHER_PERSON_COUNT = 3;

function scorePerson(
  mention: Mention,
  person: Person,
  isSubject: boolean,
  { context, mentionsBySentence, topic }: AnalyzedDocument,
): number {
  const { sentence, term } = mention;
  const { words } = context;
  const isFamous = person.field !== null;
  const isAgent =
    isSubject || words.agentLeads.has(getLeadToken(mention).word.lower);
  const yearDistance = isFamous
    ? measureYearDistance(person.year, getSetting(sentence, context).years)
    : null;
  const mentions = mentionsBySentence[sentence.index];
  const otherPeople = mentions.filter(
    other => other.term.person !== null && other.term !== term,
  );
  return sumFeatures(PERSON_WEIGHTS, {
    personBase: true,
    famous: isFamous,
    famousArtist: isFamous && person.role === 'artist',
    unlistedLeader: !isFamous && person.role === 'leader',
    atMainWork:
      yearDistance !== null && yearDistance <= MAX_MAIN_WORK_YEAR_DISTANCE,
    outsideLifetime:
      yearDistance !== null && yearDistance > MAX_LIFETIME_YEAR_DISTANCE,
    titleName: sharesTitleWord(term, topic),
    singleMention: term.mentions.length === 1,
    firstMention: isFirstMention(mention),
    obscureCitation: !isFamous && isCitation(sentence, context),
    originator: isAgent && hasVerbStem(sentence, words.ideaStems),
    ideaNoun: sentence.tokens.some(({ word }) =>
      words.ideaNouns.has(word.lemma),
    ),
    powerVerb: hasVerbStem(sentence, words.powerStems),
    besideInstitution: mentions.some(
      other => other.term.categories[0] === 'institution',
    ),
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
  const { listed, possessor } = describePosition(mention);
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

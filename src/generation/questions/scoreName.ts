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
import {
  getLeadToken,
  getSetting,
  hasVerbStem,
  isPartOfAddress,
  measureYearDistance,
  sharesTitleWord,
} from './nameEvidence';
import { isInBrackets } from './sentenceEvidence';
import { getProfile } from './termProfile';

const WEIGHTS = {
  base: -0.72,
  importance: 0.74,
  /** The whole document is about it, so the quiz title names it. */
  documentTopic: -3.18,
  /** The sentence ties it to the topic of the document. */
  besideTopic: 0.33,
  /** "the first", "the largest" */
  distinction: 0.41,
  /** The sentence has a person whom neither the tables nor the text single out. */
  besideObscurePerson: -0.37,
  privateLife: -0.24,
  /** From 0 at the start of the document to 1 at its end. */
  position: -0.36,
  subject: 0.24,
  listed: -0.39,
  possessor: -0.54,
  inBrackets: -0.45,
};

const PERSON_WEIGHTS = {
  personBase: -0.78,
  famous: 1.86,
  famousArtist: -0.78,
  unlistedLeader: 0.65,
  /** The sentence has the year of the work that the person is famous for. */
  atMainWork: 1.11,
  /** Its dates lie outside the life of the famous person, or of a namesake. */
  outsideLifetime: -0.53,
  /** The subject of a biography, or a relative. */
  titleName: -0.57,
  singleMention: -0.73,
  firstMention: 0.6,
  obscureCitation: -0.57,
  /** The agent of "discovered", "proposed" or "coined". */
  originator: 0.68,
  ideaNoun: 0.25,
  /** "conquered", "was crowned" */
  powerVerb: 0.35,
  /** The sentence is about a career: "taught at the University of Vienna". */
  besideInstitution: -0.51,
  otherPersonCount: -0.38,
};

const PLACE_WEIGHTS = {
  placeBase: -0.57,
  country: -0.41,
  continent: -1.11,
  placeEvent: 0.41,
  /** The sentence names a war, a treaty or a law. */
  landmark: 0.46,
  definedPlace: 1.07,
  /** "invaded Poland" */
  directObject: 0.68,
  partOfAddress: -0.68,
  /** The document is about a place, so its geography is the subject matter. */
  geographyDocument: 0.51,
};

/** For events, laws, works, organisations and peoples. */
const OTHER_NAME_WEIGHTS = {
  eventOrDocument: 1.01,
  inTaxonomy: 0.4,
  inHeading: 0.98,
  event: 0.52,
  defined: 0.85,
  /** "at the University of Vienna" */
  adjunct: -0.74,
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

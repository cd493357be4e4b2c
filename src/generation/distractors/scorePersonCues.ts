import type { AnalyzedDocument } from '../analyzeDocument';
import { getSetting, sharesTitleWord } from '../blanks/nameEvidence';
import type { Origin } from '../categories/people/types';
import { sumFeatures } from '../scoring';
import { areCoordinated, haveSameAdjacentWord } from '../siblings/termProfile';
import {
  findRoleBefore,
  hasRegnalNumber,
  listOriginsBefore,
  measurePeriodGap,
} from '../terms/persons';
import type { Mention, Person, Term } from '../types';

/** Does general knowledge rule out a person? */
const WEIGHTS = {
  personBase: 1.26,
  /** How far from the answer a famous distractor lived, if the stem has a date. */
  periodGapWithDate: -0.7,
  /** The stem has a date, and nothing shows when the distractor lived. */
  undatedWithDate: -0.24,
  /** The subject matter alone tells an ancient or medieval from a modern. */
  differentEpoch: -1.45,
  /** A prophet or a reformer among people of other fields. */
  religiousAnswer: -2.07,
  /** People whom the document lists together often share the fact. */
  coordinated: -0.6,
  differentRole: -0.45,
  /** Everyone knows which country a statesman ruled. */
  foreignLeader: -1.04,
  leader: -0.37,
  /** The stem says "the Danish physicist", and the distractor is no Dane. */
  missesOrigin: -0.38,
  /** The stem names the answer's country, and not the distractor's. */
  missesCountry: -0.47,
  /** The stem says "Pope", and the distractor is none. */
  missesTitle: -1,
  /** "Philip II" beside "Richelieu" */
  differentRegnalStyle: -0.6,
  differentSex: -1.3,
  sameAdjacentWord: 0.43,
  /** The quiz title has the name of only one of the two. */
  titleName: -1.68,
};

const FIRST_MODERN_YEAR = 1400;

function getEpoch({ year }: Person): 'premodern' | 'modern' | null {
  if (year === null) {
    return null;
  }
  return year < FIRST_MODERN_YEAR ? 'premodern' : 'modern';
}

function isFrom({ origin }: Person, origins: Origin[]): boolean {
  return origin !== null && origins.includes(origin);
}

function areKnownToDiffer(left: string | null, right: string | null): boolean {
  return left !== null && right !== null && left !== right;
}

/**
 * What the lives of two people add to the log-odds that `term` is a fair wrong
 * choice for `blank`; 0 unless both are people.
 */
export function scorePersonCues(
  term: Term,
  blank: Mention,
  { context, topic }: AnalyzedDocument,
): number {
  const answer = blank.term.person;
  const other = term.person;
  if (!answer || !other) {
    return 0;
  }
  const { years, origins } = getSetting(blank.sentence, context);
  const title = findRoleBefore(blank, context);
  const statedOrigins = listOriginsBefore(blank, context);
  return sumFeatures(WEIGHTS, {
    personBase: true,
    periodGapWithDate:
      other.field && years.length > 0 ? measurePeriodGap(answer, other) : 0,
    undatedWithDate: other.year === null && years.length > 0,
    differentEpoch: areKnownToDiffer(getEpoch(answer), getEpoch(other)),
    religiousAnswer: answer.field === 'religion' && other.field !== 'religion',
    coordinated: areCoordinated(term, blank.term),
    differentRole: areKnownToDiffer(answer.role, other.role),
    foreignLeader:
      answer.role === 'leader' && areKnownToDiffer(answer.origin, other.origin),
    leader: other.role === 'leader',
    missesOrigin: statedOrigins.length > 0 && !isFrom(other, statedOrigins),
    missesCountry: isFrom(answer, origins) && !isFrom(other, origins),
    missesTitle:
      title !== null && answer.role === 'leader' && !term.genera.has(title),
    differentRegnalStyle:
      hasRegnalNumber(term.mentions[0]) !==
      hasRegnalNumber(blank.term.mentions[0]),
    differentSex: (term.gender === 'f') !== (blank.term.gender === 'f'),
    sameAdjacentWord: haveSameAdjacentWord(term, blank.term),
    titleName:
      sharesTitleWord(term, topic) !== sharesTitleWord(blank.term, topic),
  });
}

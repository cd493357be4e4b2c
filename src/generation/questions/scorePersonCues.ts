import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import {
  findRoleBefore,
  hasRegnalNumber,
  listOriginsBefore,
  measurePeriodGap,
} from '../terms/persons';
import type { Mention, Term } from '../types';
import { hasYear } from './factEvidence';
import { haveSameAdjacentWord } from './termProfile';

/** Does general knowledge rule out a person, or could the person be right too? */
const WEIGHTS = {
  personBase: 1.14,
  /** How far from the answer a famous distractor lived, if the stem has a year. */
  periodGapWithYear: -0.65,
  /** The same for any distractor, if another person in the stem shows the time. */
  periodGapWithPerson: -0.87,
  otherPerson: 0.4,
  differentRole: -0.65,
  /** Everyone knows which country a statesman ruled. */
  foreignLeader: -0.96,
  leader: -0.6,
  /** The stem says "the Danish physicist", and the distractor is no Dane. */
  missesOrigin: -0.64,
  /** The stem says "Pope", and the distractor is none. */
  missesTitle: -0.89,
  /** "Philip II" beside "Richelieu" */
  differentRegnalStyle: -0.8,
  differentSex: -1.09,
  sameAdjacentWord: 0.44,
  /** The quiz title names the distractor or the answer. */
  documentTopic: -1.57,
};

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
  { context, mentionsBySentence, topic }: AnalyzedDocument,
): number {
  const answer = blank.term.person;
  const other = term.person;
  if (!answer || !other) {
    return 0;
  }
  const periodGap = measurePeriodGap(answer, other);
  const hasOtherPerson = mentionsBySentence[blank.sentence.index].some(
    mention => mention.term.person !== null && mention.term !== blank.term,
  );
  const title = findRoleBefore(blank, context);
  const statedOrigins = listOriginsBefore(blank, context);
  return sumFeatures(WEIGHTS, {
    personBase: true,
    periodGapWithYear: other.field && hasYear(blank.sentence) ? periodGap : 0,
    periodGapWithPerson: hasOtherPerson ? periodGap : 0,
    otherPerson: hasOtherPerson,
    differentRole: areKnownToDiffer(answer.role, other.role),
    foreignLeader:
      answer.role === 'leader' && areKnownToDiffer(answer.origin, other.origin),
    leader: other.role === 'leader',
    missesOrigin:
      statedOrigins.length > 0 &&
      !statedOrigins.some(origin => origin === other.origin),
    missesTitle:
      title !== null && answer.role === 'leader' && !term.genera.has(title),
    differentRegnalStyle:
      hasRegnalNumber(term.mentions[0]) !==
      hasRegnalNumber(blank.term.mentions[0]),
    differentSex: (term.gender === 'f') !== (blank.term.gender === 'f'),
    sameAdjacentWord: haveSameAdjacentWord(term, blank.term),
    documentTopic: topic.terms.has(term) || topic.terms.has(blank.term),
  });
}

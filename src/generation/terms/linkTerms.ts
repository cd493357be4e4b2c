import type { LanguageContext } from '../languageContext';
import {
  findLeadIndex,
  findNextIndex,
  getLeadToken,
  getToken,
  hasTag,
} from '../text/tokens';
import type { Mention } from '../types';

/** How far from a defined term its genus may stand. */
const MAX_GENUS_DISTANCE = 7;

type Separator = 'comma' | 'coordinator';

function findSeparator(left: Mention, right: Mention): Separator | null {
  const { tokens } = left.sentence;
  const start = findNextIndex(tokens, left.phrase.last);
  const { text, role } = getToken(tokens, start).word;
  if (text !== ',' && role !== 'coordinator') {
    return null;
  }
  const between = tokens
    .slice(start, right.phrase.first)
    .filter(({ tag }) => tag !== 'determiner');
  const leftLead = getLeadToken(left);
  const rest = between.filter(
    ({ tag, word }) =>
      word.text !== ',' &&
      word.role !== 'coordinator' &&
      !(tag === 'preposition' && word === leftLead.word),
  );
  if (between.length === 0 || rest.length > 0) {
    return null;
  }
  if (between.some(({ word }) => word.role === 'coordinator')) {
    return 'coordinator';
  }
  return between[0].word.text === ',' ? 'comma' : null;
}

function linkList(items: Mention[]): void {
  for (const item of items) {
    item.isListed = true;
    items
      .filter(other => other.term !== item.term)
      .forEach(other => item.term.coordinatedTerms.add(other.term));
  }
}

/** "X (Y)", "X, or Y," and "X, also called Y" give two names for one thing. */
function isSynonymPair(
  left: Mention,
  right: Mention,
  { phrases }: LanguageContext,
): boolean {
  const { tokens } = left.sentence;
  const mark = getToken(tokens, left.phrase.last + 1).word.text;
  if (mark !== '(' && mark !== ',' && !left.definition && !right.definition) {
    return false;
  }
  const leadIndex = findLeadIndex(tokens, right.phrase.first);
  const linkStart =
    leadIndex + 1 - phrases.synonymLinks.measureTo(tokens, leadIndex);
  const closingMark = getToken(tokens, right.phrase.last + 1).word.text;
  if (mark === '(') {
    return linkStart === left.phrase.last + 2 && closingMark === ')';
  }
  const isSetOff =
    mark === ',' &&
    linkStart === left.phrase.last + 2 &&
    linkStart <= leadIndex &&
    getLeadToken(left).word.text !== ',';
  const isSecondName =
    left.definition === 'naming' &&
    linkStart === left.phrase.last + 1 &&
    linkStart <= leadIndex;
  const namesSubject =
    right.definition === 'naming' &&
    findLeadIndex(tokens, left.phrase.first) < 0 &&
    right.phrase.first - left.phrase.last <= 5 &&
    !left.isListed &&
    tokens
      .slice(left.phrase.last + 1, right.phrase.first)
      .every(({ tag }) => tag !== 'noun') &&
    phrases.weakBackReferences.countIn(tokens.slice(left.last, right.first)) >
      0;
  return isSetOff || isSecondName || namesSubject;
}

/** "an organelle called the lysosome", "The organ that… is the liver" */
function findGenusBefore(
  earlier: Mention[],
  { sentence: { tokens }, phrase }: Mention,
): Mention | undefined {
  const previous = earlier[earlier.length - 1] as Mention | undefined;
  if (
    previous &&
    tokens
      .slice(previous.phrase.last + 1, phrase.first)
      .every(({ tag }) => tag !== 'verb')
  ) {
    return previous;
  }
  return earlier.find(
    subject => findLeadIndex(tokens, subject.phrase.first) < 0,
  );
}

/** "The lysosome is an organelle…" */
function findGenusAfter(
  later: Mention[],
  { sentence: { tokens }, phrase, definition }: Mention,
): Mention | undefined {
  const start = findNextIndex(tokens, phrase.last);
  const next = later.find(mention => mention.first > start);
  if (!next || next.first - phrase.last > MAX_GENUS_DISTANCE) {
    return undefined;
  }
  const isObjectOfVerb = tokens
    .slice(start, next.phrase.first)
    .some(
      token =>
        hasTag(token, 'verb', 'participle', 'conjunction') &&
        token.word.role !== 'copula',
    );
  return isObjectOfVerb && definition !== 'apposition' ? undefined : next;
}

/** The noun with which a definition classifies its term. */
function findGenus(
  mentions: Mention[],
  index: number,
  { words }: LanguageContext,
): Mention | undefined {
  const mention = mentions[index];
  const canBeGenus = ({ term }: Mention): boolean =>
    !words.kindNouns.has(term.key);
  switch (mention.definition) {
    case 'naming':
    case 'complement':
      return findGenusBefore(
        mentions.slice(0, index).filter(canBeGenus),
        mention,
      );
    case 'label':
    case 'subject':
    case 'apposition':
      return findGenusAfter(
        mentions.slice(index + 1).filter(canBeGenus),
        mention,
      );
    default:
      return undefined;
  }
}

/** "two types of memory: episodic memory and semantic memory" */
function linkKinds(mentions: Mention[], { words }: LanguageContext): void {
  const kindIndex = mentions.findIndex(
    ({ term, isPlural }) => isPlural && words.kindNouns.has(term.key),
  );
  const parent = kindIndex < 0 ? undefined : mentions[kindIndex + 1];
  if (parent && parent.phrase.first - mentions[kindIndex].last <= 2) {
    mentions
      .filter(
        ({ term, isListed }) =>
          term !== parent.term &&
          (isListed || term.headLemma === parent.term.headLemma),
      )
      .forEach(({ term }) => term.genera.add(parent.term.key));
  }
}

/** "organelles such as lysosomes" */
function isExampleOf(
  { sentence: { tokens }, phrase }: Mention,
  previous: Mention,
  { phrases }: LanguageContext,
): boolean {
  const leadIndex = findLeadIndex(tokens, phrase.first);
  const linkLength = phrases.exampleLinks.measureTo(tokens, leadIndex);
  return linkLength > 0 && leadIndex - linkLength - previous.phrase.last <= 1;
}

/** Records the lists, synonyms and genera that one sentence states. */
export function linkTerms(mentions: Mention[], context: LanguageContext): void {
  let list: Mention[] = [];
  mentions.forEach((mention, index) => {
    const previous = mentions[index - 1] as Mention | undefined;
    const isSynonym = previous && isSynonymPair(previous, mention, context);
    const separator =
      previous && !isSynonym ? findSeparator(previous, mention) : null;
    if (isSynonym) {
      previous.term.synonyms.add(mention.term);
      mention.term.synonyms.add(previous.term);
    }
    list = separator ? [...list, mention] : [mention];
    if (separator === 'coordinator' || list.length > 3) {
      linkList(list);
    }
    if (separator === 'coordinator') {
      list = [mention];
    }
    const genus = mention.definition && findGenus(mentions, index, context);
    if (genus) {
      mention.term.genera.add(genus.term.key).add(genus.term.headLemma);
    }
    if (previous?.isPlural && isExampleOf(mention, previous, context)) {
      mention.term.genera.add(previous.term.key);
    }
  });
  linkKinds(mentions, context);
}

/** Links the terms that a sentence defines to the one term of its heading. */
export function linkSectionTopic(
  mentions: Mention[],
  headingMentions: Mention[],
): void {
  if (headingMentions.length === 1) {
    mentions
      .filter(({ definition }) => definition !== null && definition !== 'label')
      .forEach(({ term }) => term.sectionTopics.add(headingMentions[0].term));
  }
}

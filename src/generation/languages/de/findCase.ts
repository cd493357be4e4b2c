import { getLeadToken, getToken, isNominal } from '../../text/tokens';
import type { Mention, Token } from '../../types';

export type Case = 'nominative' | 'accusative' | 'dative' | 'genitive';

const GENITIVE_PREPOSITION =
  /^(aufgrund|außerhalb|infolge|innerhalb|mithilfe|mittels|statt|trotz|während|wegen)$/;
/** Besides a copula, the words that a nominative usually follows. */
const NOMINATIVE_LEAD = /^(wird|wurde|als|wie|dass|da|weil|wenn|wobei|:)$/;

export function getArticle({ sentence: { tokens }, phrase }: Mention): string {
  return getToken(tokens, phrase.first - 1).word.lower;
}

/** "der" and "einer" before a feminine noun. */
function findObliqueCase(lead: Token): Case | null {
  if (isNominal(lead) || GENITIVE_PREPOSITION.test(lead.word.lower)) {
    return 'genitive';
  }
  return lead.tag === 'preposition' ? 'dative' : null;
}

/** The articles of a feminine or neuter subject are those of an object too. */
function findDirectCase(mention: Mention): Case | null {
  const { word, tag } = getLeadToken(mention);
  if (
    mention.phrase.first === 1 ||
    word.role === 'copula' ||
    NOMINATIVE_LEAD.test(word.lower)
  ) {
    return 'nominative';
  }
  return tag === 'preposition' ? 'accusative' : null;
}

/** The case of a singular noun after an article; null where it is in doubt. */
export function findCase(mention: Mention): Case | null {
  if (mention.isPlural) {
    return null;
  }
  const article = getArticle(mention);
  if (/^(des|eines)$/.test(article)) {
    return 'genitive';
  }
  if (/^(dem|einem|im|am|vom|zum|beim|zur)$/.test(article)) {
    return 'dative';
  }
  if (/^(den|einen)$/.test(article)) {
    return 'accusative';
  }
  if (/^(der|ein)$/.test(article) && mention.term.gender === 'm') {
    return 'nominative';
  }
  if (/^(der|einer)$/.test(article)) {
    return findObliqueCase(getLeadToken(mention));
  }
  return /^(die|das|eine?)$/.test(article) ? findDirectCase(mention) : null;
}

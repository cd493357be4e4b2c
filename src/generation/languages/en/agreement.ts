import type { Mention, NounUsage } from '../../types';
import type { Agreement } from '../types';

/** Rejects a bare "ribosome", and "a water" or "the photosynthesis". */
function fitsDeterminer(
  { determiner }: Mention,
  { determiners, isCountable }: NounUsage,
  answerUsage: NounUsage,
): boolean {
  if (determiner === 'none') {
    return determiners.has('none') || (!isCountable && determiners.size === 0);
  }
  const isMassNoun = !isCountable && determiners.has('none');
  const takesArticle =
    determiners.size > 1 || answerUsage.determiners.has('none');
  return !isMassNoun || (determiner !== 'indefinite' && takesArticle);
}

export const AGREEMENT: Agreement = {
  showsGenderBefore: () => false,
  showsGenderAfter: () => false,
  listArticleSets: () => [['a', 'an']],
  selectArticles: set => set,
  listGenders: () => [],
  fitsCase: () => true,
  fitsDeterminer,
};

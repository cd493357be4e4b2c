import type { ArticleSet, PhraseList } from './types';

/** Takes a list such as "del/de la, el/la". */
export function parseArticleSets(list: PhraseList): ArticleSet[] {
  return list.split(/,\s+/).map(set => set.split('/'));
}

import type { NeutralArticle, PhraseList } from './types';

/** Takes a list such as "del/de la, el/la". */
export function parseNeutralArticles(list: PhraseList): NeutralArticle[] {
  return list.split(/,\s+/).map(text => ({
    text,
    forms: text.replace('’', "'").split('/'),
  }));
}

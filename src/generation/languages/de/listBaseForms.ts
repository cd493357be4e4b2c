import { rewriteSuffix, type SuffixRule } from '../morphology';
import type { BaseForm } from '../types';

const PLURAL_RULES: SuffixRule[] = [
  [/[en]$/, ''],
  [/en$/, ''],
  [/ien$/, ''],
  [/en$/, 'um'],
  [/en$/, 'us'],
  [/tümern?$/, 'tum'],
  [/ä(u?[^aeiouäöü]+)en?$/, 'a$1'],
  [/ö([^aeiouäöü]+)en?$/, 'o$1'],
  [/ü([^aeiouäöü]+)en?$/, 'u$1'],
];

const GENITIVE_RULES: SuffixRule[] = [
  [/s$/, ''],
  [/es$/, ''],
];

/** After a feminine noun, "s" only links a compound: "Bildungs- und Sozialpolitik". */
const LINKING_S = /(ung|heit|keit|schaft|tion|sion|gion|tät|arbeit)s$/;

export function listBaseForms(word: string): BaseForm[] {
  const genitiveLemmas = LINKING_S.test(word)
    ? []
    : rewriteSuffix(word, GENITIVE_RULES);
  return [
    ...rewriteSuffix(word, PLURAL_RULES).map(
      (lemma): BaseForm => ({ lemma, inflection: 'plural' }),
    ),
    ...genitiveLemmas.map(
      (lemma): BaseForm => ({ lemma, inflection: 'genitive' }),
    ),
  ];
}

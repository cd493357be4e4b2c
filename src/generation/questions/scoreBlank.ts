import type { AnalyzedDocument } from '../analyzeDocument';
import type { Mention } from '../types';
import { scoreConcept } from './scoreConcept';
import { scoreName } from './scoreName';

/** The log-odds that a teacher would ask for `mention` in its sentence. */
export function scoreBlank(
  mention: Mention,
  document: AnalyzedDocument,
): number {
  return mention.term.isName
    ? scoreName(mention, document)
    : scoreConcept(mention, document);
}

import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { endsWithHyphen, Vocabulary } from './dehyphenation';

/** Leaves the vocabulary empty when no line ends in a hyphen, as is usual. */
export async function collectVocabulary(
  lines: readonly { text: string }[],
  slicer: TimeSlicer,
): Promise<Vocabulary> {
  const vocabulary = new Vocabulary();
  let hasHyphen = false;
  await forEachInSlices(lines, slicer, line => {
    hasHyphen ||= endsWithHyphen(line.text);
  });
  if (hasHyphen) {
    await forEachInSlices(lines, slicer, line => vocabulary.addText(line.text));
  }
  return vocabulary;
}

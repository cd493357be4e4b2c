import type { TextBlock } from '../../domain/textBlock';
import { isDefinition, isTitleLike } from '../text/lineBreaks';
import type { LineGroup } from './groupLines';

/** A title, a subtitle and a section title; more short lines are notes. */
const MAX_CONSECUTIVE_HEADINGS = 3;

function isHeadingCandidate(groups: LineGroup[], index: number): boolean {
  const group: LineGroup | undefined = groups[index];
  if (!group || group.firstLine !== group.lastLine || group.firstLine.cells) {
    return false;
  }
  const neighbours = [groups[index - 1], groups[index + 1]];
  const { marker } = group.firstLine;
  // "2. Methods" is a heading between paragraphs and an item between items.
  const isListItem =
    marker &&
    (marker.type !== 'enumerator' ||
      neighbours.some(
        neighbour => neighbour?.firstLine.marker?.type === 'enumerator',
      ));
  if (isListItem || !isTitleLike(group.text)) {
    return false;
  }
  const isGlossaryEntry =
    isDefinition(group.text) &&
    neighbours.some(neighbour => neighbour && isDefinition(neighbour.text));
  return !isGlossaryEntry || (index === 0 && groups[1].firstLine.gapBefore > 0);
}

function countCandidates(
  groups: LineGroup[],
  startIndex: number,
  step: 1 | -1,
): number {
  let count = 0;
  while (
    count <= MAX_CONSECUTIVE_HEADINGS &&
    isHeadingCandidate(groups, startIndex + count * step)
  ) {
    count += 1;
  }
  return count;
}

/** An unmarked heading is one of a few short lines that other text follows. */
function isUnmarkedHeading(groups: LineGroup[], index: number): boolean {
  const followingCount = countCandidates(groups, index, 1);
  if (followingCount === 0) {
    return false;
  }
  const precedingCount = countCandidates(groups, index - 1, -1);
  const isTitle = index === 0 && groups[1]?.firstLine.gapBefore > 0;
  return (
    isTitle ||
    (precedingCount + followingCount <= MAX_CONSECUTIVE_HEADINGS &&
      index + followingCount < groups.length)
  );
}

export function classifyGroup(
  groups: LineGroup[],
  index: number,
): TextBlock['kind'] {
  const { isHeading, marker } = groups[index].firstLine;
  if (isHeading || isUnmarkedHeading(groups, index)) {
    return 'heading';
  }
  return marker ? 'list-item' : 'paragraph';
}

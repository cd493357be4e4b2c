import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { appendToList } from '../collections';
import type { LanguageContext } from '../languageContext';
import type { Sentence } from '../types';
import { findNumbers, type NumberMention } from './findNumbers';

/** The numbers of a document. Every list is in document order. */
export class NumberIndex {
  readonly all: NumberMention[] = [];
  yearCount = 0;
  private readonly byUnit = new Map<string, NumberMention[]>();
  private readonly byValue = new Map<string, NumberMention[]>();

  add(number: NumberMention): void {
    this.all.push(number);
    this.yearCount += Number(number.kind === 'year');
    appendToList(this.byUnit, getUnitKey(number), number);
    appendToList(this.byValue, getValueKey(number), number);
  }

  /** The numbers of the kind and unit of `number`, itself included. */
  listSameUnit(number: NumberMention): NumberMention[] {
    return this.byUnit.get(getUnitKey(number)) ?? [];
  }

  /** The mentions of the same value and unit in other sentences. */
  listRepetitions(number: NumberMention): NumberMention[] {
    return (this.byValue.get(getValueKey(number)) ?? []).filter(
      ({ sentence }) => sentence !== number.sentence,
    );
  }
}

function getUnitKey({ kind, unit }: NumberMention): string {
  return `${kind} ${unit}`;
}

function getValueKey(number: NumberMention): string {
  return `${getUnitKey(number)} ${number.value}`;
}

export async function indexNumbers(
  sentences: Sentence[],
  context: LanguageContext,
  slicer: TimeSlicer,
): Promise<NumberIndex> {
  const index = new NumberIndex();
  await forEachInSlices(sentences, slicer, sentence =>
    findNumbers(sentence, context).forEach(number => index.add(number)),
  );
  return index;
}

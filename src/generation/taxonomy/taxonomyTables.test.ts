import { TAXONOMY as GERMAN_TAXONOMY } from './de';
import { TAXONOMY as ENGLISH_TAXONOMY } from './en';
import { TAXONOMY as SPANISH_TAXONOMY } from './es';
import { TAXONOMY as FRENCH_TAXONOMY } from './fr';

const SPELLING = '[^\\s,:=()]+( [^\\s,:=()]+)*';
const TERM = `${SPELLING}(=${SPELLING})*`;
const SIBLING_SET = new RegExp(`^(\\([^:]+\\)|${TERM}): ${TERM}(, ${TERM})*$`);

describe.each([
  ['English', ENGLISH_TAXONOMY],
  ['Spanish', SPANISH_TAXONOMY],
  ['French', FRENCH_TAXONOMY],
  ['German', GERMAN_TAXONOMY],
])('the %s taxonomy', (_language, taxonomy) => {
  const lines = taxonomy.flatMap(subject => subject.trim().split('\n'));

  it('has one well-formed sibling set on each line', () => {
    expect(lines.filter(line => !SIBLING_SET.test(line))).toEqual([]);
  });

  it('is in NFC with straight apostrophes', () => {
    expect(
      lines.filter(line => line !== line.normalize('NFC').replace('’', "'")),
    ).toEqual([]);
  });
});

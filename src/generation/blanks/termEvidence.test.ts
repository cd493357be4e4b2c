import { analyzeText } from '../../../test/support/analyzeText';
import { describeTerm } from './termEvidence';

async function describeWord(text: string, word: string) {
  const { getTerm, document } = await analyzeText(text);
  return describeTerm(getTerm(word), document);
}

describe('describeTerm', () => {
  it.each([
    ['specialistWord', 'Cnidarians contain mesohyline.', 'mesohyline'],
    ['parentTerm', 'Each organelle has a task.', 'organelle'],
    ['actionNoun', 'The improvement was slow.', 'improvement'],
  ] as const)('recognises a %s', async (feature, text, word) => {
    expect((await describeWord(text, word))[feature]).toBe(true);
  });

  it.each([
    ['complementShare', 'The rate of decay falls. The rate is low.'],
    ['modifiedShare', 'The actual rate falls. The rate is low.'],
    ['indefiniteShare', 'This rate falls. The rate is low.'],
    ['pluralShare', 'The rates fall. The rate is low.'],
  ] as const)('measures the %s', async (feature, text) => {
    expect((await describeWord(text, 'rate'))[feature]).toBe(0.5);
  });

  it('counts the longer terms that contain the term', async () => {
    const { compounds } = await describeWord(
      'Energy flows. Kinetic energy turns into potential energy.',
      'energy',
    );
    expect(compounds).toBe(Math.log(3));
  });
});

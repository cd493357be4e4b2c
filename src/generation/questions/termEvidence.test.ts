import { analyzeText } from '../../../test/support/analyzeText';
import { describeTerm } from './termEvidence';

async function describeWord(text: string, word: string) {
  const { getTerm, context } = await analyzeText(text);
  return describeTerm(getTerm(word), context);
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
});

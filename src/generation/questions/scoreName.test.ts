import { analyzeText } from '../../../test/support/analyzeText';
import { scoreName } from './scoreName';

async function score(text: string, answer: string) {
  const { getMention, document } = await analyzeText(text);
  return scoreName(getMention(answer), document);
}

describe('scoreName', () => {
  it('prefers a person in a sentence that reports a deed', async () => {
    expect(
      await score(
        'Marie Curie discovered the element radium in Paris.',
        'Marie Curie',
      ),
    ).toBeGreaterThan(
      await score(
        'Marie Curie liked the element radium in Paris.',
        'Marie Curie',
      ),
    );
  });

  it('marks down a name in a statistic', async () => {
    expect(
      await score('Spain sends 49% of the tourists to the coast.', 'Spain'),
    ).toBeLessThan(
      await score('Spain sends ferries of tourists to the coast.', 'Spain'),
    );
  });

  it('prefers a famous person to an unknown one', async () => {
    const deed = 'discovered the element radium in Paris.';
    expect(await score(`Marie Curie ${deed}`, 'Marie Curie')).toBeGreaterThan(
      await score(`Marie Dulac ${deed}`, 'Marie Dulac'),
    );
  });

  it('marks down a place that only completes a name', async () => {
    expect(
      await score('The delegates chose Stephens of Georgia.', 'Georgia'),
    ).toBeLessThan(
      await score('The delegates chose Stephens in Georgia.', 'Georgia'),
    );
  });

  it('marks down a name among many of its sort', async () => {
    const fact = 'Spain sends wine by ship to';
    expect(
      await score(`${fact} France, Italy and Greece.`, 'Spain'),
    ).toBeLessThan(await score(`${fact} France and its ports.`, 'Spain'));
  });

  it('marks down the author of a cited work', async () => {
    const claim = 'proposes two views of ethics.';
    expect(
      await score(`Marie Dulac (1996) ${claim}`, 'Marie Dulac'),
    ).toBeLessThan(await score(`Marie Dulac (Paris) ${claim}`, 'Marie Dulac'));
  });
});

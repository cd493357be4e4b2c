import { analyzeText } from '../../../test/support/analyzeText';
import { findSubject } from './findSubject';
import { findVagueNouns } from './vagueNouns';

async function getLastVagueNouns(text: string) {
  const { sentences, mentionsBySentence, context, document } =
    await analyzeText(text);
  const sentence = sentences[sentences.length - 1];
  const subject = findSubject(
    sentence.tokens,
    mentionsBySentence[sentence.index],
    context,
  );
  return findVagueNouns(sentence, subject, document);
}

describe('findVagueNouns', () => {
  it('finds a definite subject after an opening phrase', async () => {
    const nouns = await getLastVagueNouns('In winter, the furnace burns coal.');
    expect(nouns.vagueSubject).toBe(true);
  });

  it('accepts a subject with a complement', async () => {
    const nouns = await getLastVagueNouns('The furnace of a ship burns coal.');
    expect(nouns.vagueSubject).toBe(false);
  });

  it('accepts a subject that the title names', async () => {
    const nouns = await getLastVagueNouns('Furnace\n\nThe furnace burns coal.');
    expect(nouns.vagueSubject).toBe(false);
  });

  it('counts a definite noun that the sentence before introduces', async () => {
    const nouns = await getLastVagueNouns(
      'Workers build a furnace. Coal burns in the furnace.',
    );
    expect(nouns.resumedNoun).toBe(1);
  });

  it('finds the surname of a person whom the text introduces', async () => {
    const nouns = await getLastVagueNouns(
      'The farm belongs to Peter Oakhurst. In spring, Oakhurst sells wool.',
    );
    expect(nouns.bareSurname).toBe(true);
  });
});

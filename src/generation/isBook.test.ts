import { analyzeText, generateFromText } from '../../test/support/analyzeText';
import { SAMPLE_DOCUMENTS } from '../assets/samples';

const FILLER: string[] = new Array(2000).fill('The night was cold and dark.');

async function listTermKeys(paragraphs: string[]) {
  const { terms } = await analyzeText(paragraphs);
  return terms.map(term => term.key);
}

describe('a text of book length', () => {
  const passingUse = 'The picture shows a ribosome.';

  it('drops a noun that it uses once, in passing', async () => {
    expect(await listTermKeys([passingUse, ...FILLER])).not.toContain(
      'ribosome',
    );
  });

  it('is unlike a short text, which keeps such a noun', async () => {
    expect(await listTermKeys([passingUse])).toContain('ribosome');
  });

  it('keeps a noun that it uses once, in a definition', async () => {
    const definition =
      'A ribosome is a particle that builds proteins in a cell.';
    expect(await listTermKeys([definition, ...FILLER])).toContain('ribosome');
  });

  it('takes no terms from a sentence that opens with a pronoun', async () => {
    const sentence = 'They compared one ribosome with another ribosome.';
    expect(await listTermKeys([sentence, ...FILLER])).not.toContain('ribosome');
  });

  it('gives the requested number of questions', async () => {
    const text = [SAMPLE_DOCUMENTS.en.text, ...FILLER].join('\n\n');
    expect(await generateFromText(text)).toHaveLength(10);
  });
});

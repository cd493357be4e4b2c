import { analyzeText, generateFromText } from '../../test/support/analyzeText';
import { SAMPLE_DOCUMENTS } from '../assets/samples';

const FILLER: string[] = new Array(2000).fill('It was cold and it was dark.');

async function listTermKeys(paragraphs: string[]) {
  const { terms } = await analyzeText(paragraphs);
  return terms.map(term => term.key);
}

describe('a text of book length', () => {
  const passingUse = 'They walked past a ribosome.';

  it('drops a noun that it uses once, in passing', async () => {
    expect(await listTermKeys([passingUse, ...FILLER])).not.toContain('ribosome');
  });

  it('is unlike a short text, which keeps such a noun', async () => {
    expect(await listTermKeys([passingUse])).toContain('ribosome');
  });

  it('keeps a noun that it uses once, in a definition', async () => {
    const definition = 'A ribosome is a particle that builds proteins in a cell.';
    expect(await listTermKeys([definition, ...FILLER])).toContain('ribosome');
  });

  it('gives the requested number of questions', async () => {
    const text = [SAMPLE_DOCUMENTS.en.text, ...FILLER].join('\n\n');
    expect(await generateFromText(text)).toHaveLength(10);
  });
});

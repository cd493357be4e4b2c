import { analyzeText } from '../../../test/support/analyzeText';

describe('reading blocks', () => {
  it('joins the term of a table row to its longest cell', async () => {
    const { texts } = await analyzeText(
      ['Reflex', 'rare', 'an automatic response to a stimulus'].map(
        (text, columnIndex) => ({
          kind: 'table-cell' as const,
          text,
          columnIndex,
        }),
      ),
    );
    expect(texts).toEqual([
      'Reflex: an automatic response to a stimulus',
      'rare',
    ]);
  });

  it('joins a term to a lowercase definition on the next line', async () => {
    const { texts } = await analyzeText([
      'reflex',
      'an automatic response of the body to a stimulus',
    ]);
    expect(texts).toEqual([
      'reflex: an automatic response of the body to a stimulus',
    ]);
  });

  it('makes the title of a slide the subject of a bullet without one', async () => {
    const { texts } = await analyzeText([
      { kind: 'heading', text: 'Inflation' },
      { kind: 'list-item', text: 'A general rise in the level of prices' },
    ]);
    expect(texts[1]).toBe('Inflation: A general rise in the level of prices');
  });

  it('drops a reference list up to the next heading', async () => {
    const { texts } = await analyzeText([
      'References',
      'Smith, J. Memory. London.',
      'Sleep',
      'People dream.',
    ]);
    expect(texts).toEqual(['Sleep', 'People dream.']);
  });

  it('marks a caption as an aside', async () => {
    const { sentences } = await analyzeText(
      'Figure 3.4 Cells divide in the root of an onion.',
    );
    expect(sentences[0].kind).toBe('aside');
  });

  it('does not take a long paragraph for a caption', async () => {
    const { sentences } = await analyzeText(
      `Chapter 1 Cells divide.${' Roots grow.'.repeat(80)}`,
    );
    expect(sentences[1].kind).toBe('prose');
  });

  it('gives a sentence the page on which it starts', async () => {
    const { sentences } = await analyzeText([
      {
        text: 'Ice melts. Water boils.',
        page: 4,
        pageBreaks: [{ offset: 11, page: 5 }],
      },
    ]);
    expect(sentences.map(sentence => sentence.page)).toEqual([4, 5]);
  });

  it('takes no words from a web address', async () => {
    const { mentionTexts } = await analyzeText(
      'The data is at https://example.org/cells today.',
    );
    expect(mentionTexts).toEqual([]);
  });

  it('removes a long digression in brackets', async () => {
    const { texts } = await analyzeText(
      'Ice floats (as anyone who has put a cube in a glass knows) on water.',
    );
    expect(texts).toEqual(['Ice floats on water.']);
  });

  it('keeps a long condition in brackets', async () => {
    const text =
      'The law bans mergers (where the result would be far less competition in a market).';
    expect((await analyzeText(text)).texts).toEqual([text]);
  });

  it('closes a whole fact that leads into a formula', async () => {
    const { texts } = await analyzeText(
      'An ester forms in a warm flask when an acid reacts with an alcohol:',
    );
    expect(texts).toEqual([
      'An ester forms in a warm flask when an acid reacts with an alcohol.',
    ]);
  });

  it('leaves a sentence open that announces a list', async () => {
    const text =
      'A written contract between a buyer and a seller usually has three parts:';
    expect((await analyzeText(text)).texts).toEqual([text]);
  });
});

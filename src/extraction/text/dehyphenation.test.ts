import { chooseLineJoin, Vocabulary } from './dehyphenation';

function chooseJoin(line, nextLine, otherText = '') {
  const vocabulary = new Vocabulary();
  vocabulary.addText([line, nextLine, otherText].join('\n'));
  return chooseLineJoin(line, nextLine, vocabulary);
}

describe('chooseLineJoin', () => {
  it('puts a space between whole words', () => {
    expect(chooseJoin('hot', 'lava')).toBe('space');
  });

  it('removes the hyphen of a broken word', () => {
    expect(chooseJoin('an erup-', 'tion')).toBe('remove-hyphen');
  });

  it('removes a soft hyphen', () => {
    expect(chooseJoin('an erup\u00ad', 'tion')).toBe('remove-hyphen');
  });

  it('keeps a hyphen that the document uses elsewhere', () => {
    expect(chooseJoin('an X-ray co-', 'author', 'her co-author')).toBe(
      'concatenate',
    );
  });

  it('keeps the hyphen between two words of the document', () => {
    expect(chooseJoin('a lava-', 'filled crater', 'lava filled it')).toBe(
      'concatenate',
    );
  });

  it('joins two German words', () => {
    expect(chooseJoin('wird weiter-', 'geben', 'weiter und geben')).toBe(
      'remove-hyphen',
    );
  });

  it('keeps a suspended hyphen after a Greek letter', () => {
    expect(chooseJoin('die α-', 'und β-Strahlung')).toBe('space');
  });

  it('keeps the hyphen before a capital', () => {
    expect(chooseJoin('in Baden-', 'Württemberg')).toBe('concatenate');
  });

  it('keeps the hyphen next to a digit', () => {
    expect(chooseJoin('carbon-', '14 dating')).toBe('concatenate');
  });

  it('keeps a suspended hyphen and its space', () => {
    expect(chooseJoin('Ein-', 'und Ausgang')).toBe('space');
  });

  it('joins a word whose last syllable looks like a conjunction', () => {
    expect(chooseJoin('the col-', 'or red', 'a color')).toBe('remove-hyphen');
  });

  it('keeps the spaces around a dash', () => {
    expect(chooseJoin('lava -', 'molten rock')).toBe('space');
  });
});

import { Vocabulary } from '../text/dehyphenation';
import { restoreLigatures } from './restoreLigatures';

it.each([
  ['dé\0nir', 'définir'],
  ['\0eld', 'field'],
  ['in\0uence', 'influence'],
  ['di\0érent', 'différent'],
  ['e\0cient', 'efficient'],
  ['Sauersto\0', 'Sauerstoff'],
  ['P\0anze', 'Pflanze'],
])('restores %j from its spelling', (text, expected) => {
  expect(restoreLigatures(text, new Vocabulary())).toBe(expected);
});

it('prefers a spelling that the document has elsewhere', () => {
  const vocabulary = new Vocabulary();
  vocabulary.addText('NATION');
  expect(restoreLigatures('na\0on', vocabulary)).toBe('nation');
});

it('drops an unmapped glyph outside a word', () => {
  expect(restoreLigatures('ice \0 snow', new Vocabulary())).toBe('ice  snow');
});

import { GRAMMAR as SPANISH } from './es/grammar';
import { GRAMMAR as FRENCH } from './fr/grammar';

describe('guessGender', () => {
  it.each([
    ['nageoire', 'f'],
    ['laboratoire', 'm'],
    ['chaleur', 'f'],
    ['moteur', 'm'],
    ['vendeur', 'm'],
    ['poisson', 'm'],
    ['royaume', 'm'],
    ['cellule', 'f'],
  ])('gives the French noun "%s" the gender %s', (lemma, gender) => {
    expect(FRENCH.guessGender(lemma)).toBe(gender);
  });

  it.each([
    ['enzima', 'f'],
    ['programa', 'm'],
    ['dieta', 'f'],
    ['planeta', 'm'],
    ['combustión', 'f'],
  ])('gives the Spanish noun "%s" the gender %s', (lemma, gender) => {
    expect(SPANISH.guessGender(lemma)).toBe(gender);
  });
});

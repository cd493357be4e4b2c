import { toBlocks } from '../../test/support/analyzeText';
import { SAMPLE_DOCUMENTS } from '../assets/samples';
import { LANGUAGES } from '../domain/entities';
import { detectLanguage } from './detectLanguage';

describe('detectLanguage', () => {
  it.each(LANGUAGES)('recognises the %s sample', language => {
    expect(detectLanguage(toBlocks(SAMPLE_DOCUMENTS[language].text))).toBe(
      language,
    );
  });

  it.each([
    [
      'Italian',
      'La cellula è la più piccola unità degli esseri viventi e contiene tutte le informazioni che servono per crescere. ',
    ],
    [
      'Portuguese',
      'A célula é a menor unidade dos seres vivos e contém todas as informações de que eles precisam para o crescimento. ',
    ],
    [
      'Dutch',
      'De cel is de kleinste eenheid van alle levende wezens en bevat alle informatie die nodig is om te kunnen groeien. ',
    ],
    [
      'Russian',
      'Клетка является наименьшей единицей всех живых существ и содержит всю информацию, необходимую для роста. ',
    ],
    [
      'Chinese',
      '细胞是所有生物体中最小的单位，它包含了生长所需要的全部信息。细胞通过分裂产生新的细胞。',
    ],
  ])('reports %s as another language', (_, sentence) => {
    expect(detectLanguage(toBlocks(sentence.repeat(12)))).toBe('other');
  });

  it('returns null for a text that is half English and half German', () => {
    const { en, de } = SAMPLE_DOCUMENTS;
    expect(detectLanguage(toBlocks(`${en.text}\n${de.text}`))).toBeNull();
  });

  it('returns null for a text without words', () => {
    expect(detectLanguage(toBlocks('12 345 678 '.repeat(60)))).toBeNull();
  });
});

import { analyzeText } from '../../../test/support/analyzeText';
import type { Language } from '../../domain/entities';

async function readNumbers(text: string, language?: Language) {
  return (await analyzeText(text, language)).numbers.all;
}

describe('findNumbers', () => {
  it.each([
    ['en', 'The war ended in 1918.', 'year', ''],
    ['en', 'Rome won in 202 BC.', 'year', 'BCE'],
    ['en', 'Caesar died in 44 BC.', 'year', 'BCE'],
    ['en', 'He led the 1848 revolution.', 'year', ''],
    ['es', 'Surgió en la década de 1930.', 'year', 'decade'],
    ['en', 'The army of 1500 soldiers fled.', 'quantity', 'soldier'],
    ['es', 'El agua cubre el 71 por ciento.', 'quantity', '%'],
    ['fr', 'Le mur mesure 6 000 km.', 'quantity', 'km'],
    ['de', 'Planck fand 1900 das Gesetz.', 'year', ''],
  ] as const)(
    'in %s, reads the number of "%s" as a %s',
    async (language, text, kind, unit) => {
      expect(await readNumbers(text, language)).toMatchObject([{ kind, unit }]);
    },
  );

  it.each([
    ['en', 'Steam engines spread in the 19th century.', 19],
    ['en', 'Islam arose in the seventh century.', 7],
    ['es', 'La imprenta nació en el siglo XV.', 15],
    ['fr', 'Le château date du XIVe siècle.', 14],
    ['de', 'Die Burg entstand im 12. Jahrhundert.', 12],
  ] as const)(
    'in %s, reads the century of "%s"',
    async (language, text, value) => {
      expect(await readNumbers(text, language)).toMatchObject([
        { kind: 'century', value },
      ]);
    },
  );

  it('reads the era of a century', async () => {
    expect(
      await readNumbers('Athens flourished in the 5th century BC.'),
    ).toMatchObject([{ kind: 'century', unit: 'BCE' }]);
  });

  it('reads a count that is written as a word', async () => {
    expect(await readNumbers('The heart has four chambers.')).toMatchObject([
      { kind: 'count', value: 4, unit: 'chamber' },
    ]);
  });

  it('skips the number of a legal provision', async () => {
    expect(
      await readNumbers('Der Vertrag folgt Art. 1101 des Gesetzes.', 'de'),
    ).toEqual([]);
  });

  it('skips a count after a determiner', async () => {
    expect(await readNumbers('Blood fills the four chambers.')).toEqual([]);
  });

  it.each([
    ['en', 'A meter is 1.094 yards.'],
    ['de', 'Die Meere fassen 1,386 Milliarden Kubikkilometer.'],
  ] as const)(
    'in %s, skips three decimals that look like thousands',
    async (language, text) => {
      expect(await readNumbers(text, language)).toEqual([]);
    },
  );
});

import { buildBlock, removeRunPrefix } from './buildBlock';

const createRun = (text, isEmphasized = false, page = undefined) => ({
  text,
  isEmphasized,
  page,
});

describe('buildBlock', () => {
  it.each([
    ['collapses whitespace', ' a \t\u00a0b\n', 'a b'],
    ['expands ligatures', 'ﬁeld oﬃce', 'field office'],
    ['removes invisible characters', 'ba\u00adsa\u200blt\ufeff', 'basalt'],
    ['composes accents', 'e\u0301te\u0301', 'été'],
    ['replaces a non-breaking hyphen', 'well\u2011known', 'well-known'],
    ['keeps compatibility characters', 'm² ½ µ', 'm² ½ µ'],
  ])('%s', (_, text, expected) => {
    expect(buildBlock('paragraph', [createRun(text)]).text).toBe(expected);
  });

  it('returns null without visible text', () => {
    expect(buildBlock('paragraph', [createRun(' \u200b ', true)])).toBeNull();
  });

  it('composes an accent that starts the next run', () => {
    expect(
      buildBlock('paragraph', [
        createRun('cafe', true),
        createRun('\u0301 noir'),
      ]).text,
    ).toBe('café noir');
  });

  it('measures emphasis in the normalized text, without its spaces', () => {
    const block = buildBlock('paragraph', [
      createRun('  ﬁne '),
      createRun(' ash ', true),
      createRun('falls'),
    ]);
    expect(block.emphasis).toEqual([{ start: 5, end: 8 }]);
  });

  it('merges emphasis across a plain space', () => {
    const block = buildBlock('paragraph', [
      createRun('lava', true),
      createRun(' '),
      createRun('dome', true),
    ]);
    expect(block.emphasis).toEqual([{ start: 0, end: 9 }]);
  });

  it('records where later pages start', () => {
    expect(
      buildBlock('paragraph', [
        createRun('Lava ', false, 3),
        createRun('cools.', false, 4),
      ]),
    ).toMatchObject({ page: 3, pageBreaks: [{ offset: 5, page: 4 }] });
  });
});

describe('removeRunPrefix', () => {
  it('removes a prefix that spans runs', () => {
    const runs = removeRunPrefix([createRun('1'), createRun('. Ash')], 3);
    expect(runs.map(run => run.text)).toEqual(['', 'Ash']);
  });
});

import {
  findDevelopmentModules,
  findEagerImportChains,
} from '../../scripts/bundle/bundleRules';

describe('findDevelopmentModules', () => {
  it.each([
    'dev/seed.ts',
    'test/fakes/clock.ts',
    'scripts/bundle.ts',
    'src/a.test.tsx',
  ])('reports %s', modulePath => {
    expect(findDevelopmentModules(['index.js', modulePath])).toEqual([
      modulePath,
    ]);
  });

  it("ignores a library's directory of the same name", () => {
    expect(
      findDevelopmentModules(['node_modules/library/dev/index.js']),
    ).toEqual([]);
  });
});

describe('findEagerImportChains', () => {
  it.each([
    'node_modules/unpdf/dist/pdfjs.mjs',
    'node_modules/jszip/dist/jszip.min.js',
    'node_modules/zod/index.js',
    'src/generation/languages/en.ts',
    'src/generation/lexicon/data/en.json',
  ])('reports the chain that reaches %s', lazyPath => {
    const graph = new Map([
      ['index.js', ['App.tsx']],
      ['App.tsx', [lazyPath]],
    ]);
    expect(findEagerImportChains(graph, 'index.js')).toEqual([
      ['index.js', 'App.tsx', lazyPath],
    ]);
  });

  it('ignores a lazy module that the entry does not reach', () => {
    const graph = new Map([
      ['index.js', []],
      ['src/export/backupSchema.ts', ['node_modules/zod/index.js']],
    ]);
    expect(findEagerImportChains(graph, 'index.js')).toEqual([]);
  });

  it('terminates on an import cycle', () => {
    const graph = new Map([
      ['index.js', ['App.tsx']],
      ['App.tsx', ['index.js']],
    ]);
    expect(findEagerImportChains(graph, 'index.js')).toEqual([]);
  });
});

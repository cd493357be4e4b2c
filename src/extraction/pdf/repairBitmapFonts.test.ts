import { repairBitmapFonts } from './repairBitmapFonts';

/** Sets `text` with a run for each word and each part around a missing "c". */
function createRuns(text, fontSize = 10) {
  let left = 0;
  return text.split(/(?=[ _])/).map((part, streamIndex) => {
    const word = part.replace(/^[ _]/, '');
    left += part.startsWith('_') ? 4.6 : 3;
    const run = {
      text: word,
      left,
      right: left + 4.7 * word.length,
      baseline: 100,
      fontSize,
      fontName: 'f1',
      isAfterSpace: true,
      streamIndex,
    };
    left = run.right;
    return run;
  });
}

function repairRuns(runs, fontName = 'f1') {
  repairBitmapFonts(runs, new Set([fontName]));
  return runs;
}

it('decodes the T1 encoding', () => {
  const runs = repairRuns(createRuns('\x12groÿe\x10 De\x1cnition'));
  expect(runs.map(run => run.text)).toEqual(['„große“', 'Definition']);
});

it('leaves other fonts unchanged', () => {
  expect(repairRuns(createRuns('Haÿ'), 'f2')[0].text).toBe('Haÿ');
});

it('estimates a size that is given in font units', () => {
  expect(repairRuns(createRuns('Gletscher', 120))[0].fontSize).toBe(10);
});

it('restores a "c" that was mapped to white space', () => {
  const runs = repairRuns(
    createRuns('Glets_her haben Zungen '.repeat(20).trim()),
  );
  expect(runs.slice(0, 3).map(run => run.text)).toEqual([
    'Glets',
    'cher',
    'haben',
  ]);
});

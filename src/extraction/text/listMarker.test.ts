import { findListMarker } from './listMarker';

describe('findListMarker', () => {
  it.each([
    ['•Ash', 'symbol', 1],
    ['\uf0b7\tAsh', 'symbol', 2],
    ['  - Ash', 'dash', 4],
    ['12. Ash', 'enumerator', 4],
    ['(iv) Ash', 'enumerator', 5],
  ])('finds the marker of %j', (line, type, length) => {
    expect(findListMarker(line)).toEqual({ type, length });
  });

  it.each([
    '-5 degrees',
    '1.5 km',
    '1869. Then',
    'E. coli grows',
    'z. B. Basalt',
    '3. Oktober 1990',
  ])('finds none in %j', line => {
    expect(findListMarker(line)).toBeNull();
  });
});

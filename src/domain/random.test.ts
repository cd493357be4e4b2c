import { createSeededRandom, shuffleItems } from './random';

const ITEMS = [1, 2, 3, 4, 5, 6, 7, 8];

it('shuffles in the same order for the same seed', () => {
  expect(shuffleItems(ITEMS, createSeededRandom('cell'))).toEqual(
    shuffleItems(ITEMS, createSeededRandom('cell')),
  );
});

it('shuffles in another order for another seed', () => {
  expect(shuffleItems(ITEMS, createSeededRandom('cell'))).not.toEqual(
    shuffleItems(ITEMS, createSeededRandom('atom')),
  );
});

it('keeps every item', () => {
  expect(shuffleItems(ITEMS, createSeededRandom('cell')).sort()).toEqual(ITEMS);
});

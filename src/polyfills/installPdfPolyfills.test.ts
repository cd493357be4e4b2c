import { installPdfPolyfills } from './installPdfPolyfills';

beforeAll(installPdfPolyfills);

it('makes structuredClone copy deeply', () => {
  const message = { items: ['ice'] };
  const clone = structuredClone(message, null);
  message.items.length = 0;
  expect(clone).toEqual({ items: ['ice'] });
});

it('makes structuredClone hand over a transferred buffer without a copy', () => {
  const buffer = new ArrayBuffer(8);
  expect(structuredClone({ buffer }, { transfer: [buffer] }).buffer).toBe(
    buffer,
  );
});

it('gives built-in iterators the helpers that pdf.js calls', () => {
  const numbers = new Set([1, 2, 3]);
  const isOdd = value => value % 2 === 1;
  expect([
    numbers.keys().filter(isOdd).toArray(),
    numbers.keys().find(isOdd),
    numbers.keys().some(isOdd),
  ]).toEqual([[1, 3], 1, true]);
});

it('keeps a global that already exists', () => {
  const original = global.TextDecoder;
  const existing = class {};
  global.TextDecoder = existing;
  installPdfPolyfills();
  const installed = global.TextDecoder;
  global.TextDecoder = original;
  expect(installed).toBe(existing);
});

import { createExportFileName } from './fileName';

it.each([
  ['Révolution française', 'Révolution française.pdf'],
  ['Unit 1/2: "Cells"?', 'Unit 1 2 Cells.pdf'],
  ['../../notes', 'notes.pdf'],
  ['100% #1\nquiz.', '100 1 quiz.pdf'],
  ['abc\u202Etxt', 'abc txt.pdf'],
  ['B1', 'Pagelight B1.pdf'],
  ['???', 'Pagelight.pdf'],
])('names %j as %j', (title, expected) => {
  expect(createExportFileName(title, 'pdf')).toBe(expected);
});

it('bounds a name of 3-byte characters', () => {
  expect(Buffer.byteLength(createExportFileName('語'.repeat(80), 'json'))).toBe(
    185,
  );
});

import { createBucketTable, lookUpValue } from './bucketTable';

const table = createBucketTable(
  new Map([
    ['cell', 'n'],
    ['cells', 'n p'],
  ]),
);

describe('a bucket table', () => {
  it('returns the value of each key', () => {
    expect([lookUpValue(table, 'cell'), lookUpValue(table, 'cells')]).toEqual([
      'n',
      'n p',
    ]);
  });

  it('returns null for a part of a key', () => {
    expect(lookUpValue(table, 'ell')).toBeNull();
  });
});

import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTE_COUNT = 8_000_000;
const DATA_DIRECTORIES = [
  'data',
  '../categories',
  '../keywords',
  '../taxonomy',
];

function countBytes(filePath: string): number {
  const stats = statSync(filePath);
  return stats.isDirectory()
    ? readdirSync(filePath).reduce(
        (sum, name) => sum + countBytes(path.join(filePath, name)),
        0,
      )
    : stats.size;
}

describe('the bundled lexical data', () => {
  it('totals at most 8 MB', () => {
    const byteCount = DATA_DIRECTORIES.reduce(
      (sum, directory) => sum + countBytes(path.join(__dirname, directory)),
      0,
    );
    expect(byteCount).toBeLessThanOrEqual(MAX_BYTE_COUNT);
  });
});

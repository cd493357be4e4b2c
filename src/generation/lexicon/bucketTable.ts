/**
 * A read-only string map that needs no parsing when it loads: each bucket
 * holds its entries as `|key=value`, and a lookup searches one bucket.
 * Neither separator needs an escape in JSON or occurs in an entry.
 */
export type BucketTable = readonly string[];

const ENTRIES_PER_BUCKET = 24;
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 16777213;

export function hashString(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

export function createBucketTable(entries: Map<string, string>): BucketTable {
  const bucketCount = Math.ceil(entries.size / ENTRIES_PER_BUCKET);
  const buckets: string[] = new Array(bucketCount).fill('');
  for (const key of [...entries.keys()].sort()) {
    buckets[hashString(key) % bucketCount] += `|${key}=${entries.get(key)}`;
  }
  return buckets;
}

export function lookUpValue(table: BucketTable, key: string): string | null {
  const bucket = table[hashString(key) % table.length];
  const keyIndex = bucket.indexOf(`|${key}=`);
  if (keyIndex < 0) {
    return null;
  }
  const start = keyIndex + key.length + 2;
  const end = bucket.indexOf('|', start);
  return bucket.slice(start, end < 0 ? bucket.length : end);
}

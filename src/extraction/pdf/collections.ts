export function getLast<T>(values: readonly T[]): T {
  return values[values.length - 1];
}

export function addCount<K>(counts: Map<K, number>, key: K, count = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

export function findMostFrequent<K>(counts: Map<K, number>): K | undefined {
  let mostFrequent: K | undefined;
  let maxCount = 0;
  counts.forEach((count, key) => {
    if (count > maxCount) {
      mostFrequent = key;
      maxCount = count;
    }
  });
  return mostFrequent;
}

/** Splits `values` wherever `isSameGroup` is false for two neighbours. */
export function groupConsecutive<T>(
  values: readonly T[],
  isSameGroup: (previous: T, value: T) => boolean,
): T[][] {
  const groups: T[][] = [];
  values.forEach((value, index) => {
    if (index > 0 && isSameGroup(values[index - 1], value)) {
      getLast(groups).push(value);
    } else {
      groups.push([value]);
    }
  });
  return groups;
}

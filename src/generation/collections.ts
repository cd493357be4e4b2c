export function appendToList<Key, Item>(
  lists: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const list = lists.get(key);
  if (list) {
    list.push(item);
  } else {
    lists.set(key, [item]);
  }
}

/** The highest score first. Ties keep their order, on any engine. */
export function sortByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  const scores = items.map(item => getScore(item));
  return items
    .map((_item, index) => index)
    .sort((left, right) => scores[right] - scores[left] || left - right)
    .map(index => items[index]);
}

/** The first item with the highest score; undefined when there is none. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

import type { TimeSlicer } from './TimeSlicer';

/** Returns the index of the first item that did not fit into the slice. */
function visitSlice<Item>(
  items: readonly Item[],
  startIndex: number,
  slicer: TimeSlicer,
  visitItem: (item: Item, index: number) => void,
): number {
  let index = startIndex;
  do {
    visitItem(items[index], index);
    index += 1;
  } while (index < items.length && !slicer.isSliceExpired());
  return index;
}

/**
 * Calls `visitItem` for each item in order. When a slice expires, it passes the
 * visited share of `items` to `onProgress` and yields.
 */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  slicer: TimeSlicer,
  visitItem: (item: Item, index: number) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; ) {
    await slicer.yieldIfExpired();
    index = visitSlice(items, index, slicer, visitItem);
    if (slicer.isSliceExpired()) {
      onProgress?.(index / items.length);
    }
  }
}

type Predicate<T> = (value: T) => unknown;

/** The iterator helpers that pdf.js calls. */
const ITERATOR_HELPERS = {
  filter<T>(this: Iterable<T>, predicate: Predicate<T>): Iterator<T> {
    return Array.from(this).filter(predicate).values();
  },
  find<T>(this: Iterable<T>, predicate: Predicate<T>): T | undefined {
    return Array.from(this).find(predicate);
  },
  some<T>(this: Iterable<T>, predicate: Predicate<T>): boolean {
    return Array.from(this).some(predicate);
  },
  toArray<T>(this: Iterable<T>): T[] {
    return Array.from(this);
  },
};

/** Defines the `Iterator` global over the prototype of built-in iterators. */
export function installIteratorHelpers(): void {
  if ('Iterator' in globalThis) {
    return;
  }
  const prototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  for (const [name, value] of Object.entries(ITERATOR_HELPERS)) {
    Object.defineProperty(prototype, name, {
      value,
      writable: true,
      configurable: true,
    });
  }
  Object.assign(globalThis, { Iterator: { prototype } });
}

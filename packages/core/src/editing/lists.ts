/** A copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<T>(items: readonly T[], fromIndex: number, toIndex: number): T[] {
  const moved = [...items];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}

export function insertItem<T>(items: readonly T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** One more than the largest of `numbers`, and at least `minimum`. */
export function getNextNumber(numbers: readonly number[], minimum = 0): number {
  return numbers.reduce((next, number) => Math.max(next, number + 1), minimum);
}

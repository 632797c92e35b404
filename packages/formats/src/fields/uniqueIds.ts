/** Keeps the first use of each non-negative integer, and numbers the rest after the largest. */
export function assignUniqueIds(ids: readonly (number | undefined)[], firstId = 0): number[] {
  const isUsable = (id: number | undefined): id is number =>
    id !== undefined && Number.isInteger(id) && id >= 0 && id < 2 ** 50;
  let nextId = ids.filter(isUsable).reduce((next, id) => Math.max(next, id + 1), firstId);
  const usedIds = new Set<number>();
  return ids.map(id => {
    if (!isUsable(id) || usedIds.has(id)) return nextId++;
    usedIds.add(id);
    return id;
  });
}

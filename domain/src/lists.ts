export function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** Code-point order, which is the order of time for ISO dates and instants. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

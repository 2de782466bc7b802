// Selects the first few items of an order without sorting them all.

/** Returns the first `count` of `items` in the order that `isBefore(item, earlierItem)` defines. */
export function selectTopItems(items, count, isBefore) {
  const topItems = [];
  for (const item of items) {
    const index = topItems.findLastIndex((other) => !isBefore(item, other)) + 1;
    if (index < count) topItems.splice(index, 0, item);
    if (topItems.length > count) topItems.pop();
  }
  return topItems;
}

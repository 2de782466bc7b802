// The sort order of a table.

const collator = new Intl.Collator('en-IN', { numeric: true });

// Amounts and dates start with the largest, and text with A.
const TYPES_DESCENDING_FIRST = ['amount', 'secondaryAmount', 'date'];

function compareValues(first, second) {
  return typeof first === 'number' ? first - second : collator.compare(first, second);
}

/** Returns the `{ key, direction }` after a press on `column`: sorted, reversed, then null. */
export function getNextSort(sort, { key, type }) {
  const directions = TYPES_DESCENDING_FIRST.includes(type)
    ? ['descending', 'ascending']
    : ['ascending', 'descending'];
  const direction = directions[sort?.key === key ? directions.indexOf(sort.direction) + 1 : 0];
  return direction ? { key, direction } : null;
}

/**
 * Returns `items` ordered by `getValue(item)`. Ties keep their order, and null values come last in
 * both directions. Only distinct values are compared, since a column has few of them.
 */
export function sortItems(items, getValue, direction) {
  const itemsByValue = new Map();
  for (const item of items) {
    const value = getValue(item) ?? null;
    if (itemsByValue.has(value)) itemsByValue.get(value).push(item);
    else itemsByValue.set(value, [item]);
  }
  const values = [...itemsByValue.keys()].filter((value) => value !== null).sort(compareValues);
  if (direction === 'descending') values.reverse();
  return [...values, null].flatMap((value) => itemsByValue.get(value) ?? []);
}

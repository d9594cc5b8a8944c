const nameCollator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

/** Ignores case and accents, and sorts "Unit 2" before "Unit 10". */
export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

/** Orders by a fixed-width key of ISO dates and ids, as PostgreSQL orders those columns. */
export function createKeyComparator<Item>(
  direction: 'asc' | 'desc',
  getKey: (item: Item) => string,
): (left: Item, right: Item) => number {
  return (left, right) => {
    const leftKey = getKey(left);
    const rightKey = getKey(right);
    const order = Number(leftKey > rightKey) - Number(leftKey < rightKey);
    return direction === 'asc' ? order : -order;
  };
}

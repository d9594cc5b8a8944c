import type { Action } from '../ui';

export interface ListSection<Item> {
  /** Unique in its list. A section with no title has no header. */
  title?: string;
  action?: Action;
  items: readonly Item[];
  /** Shows only the header. */
  isCollapsed?: boolean;
}

export type SectionRow<Item> = { id: string } & (
  | { type: 'header'; title: string; action?: Action }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

/** Groups `items` by title, in order of first appearance. */
export function groupIntoSections<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): ListSection<Item>[] {
  const sectionsByTitle = new Map<string, { title: string; items: Item[] }>();
  for (const item of items) {
    const title = getTitle(item);
    const section = sectionsByTitle.get(title) ?? { title, items: [] };
    section.items.push(item);
    sectionsByTitle.set(title, section);
  }
  return [...sectionsByTitle.values()];
}

/** A section with no items has no rows. */
export function buildSectionRows<Item extends { id: string }>({
  title,
  action,
  items,
  isCollapsed,
}: ListSection<Item>): SectionRow<Item>[] {
  const itemRows = (isCollapsed ? [] : items).map<SectionRow<Item>>(
    (item, index) => ({
      type: 'item',
      id: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }),
  );
  return title && items.length > 0
    ? [{ type: 'header', id: title, title, action }, ...itemRows]
    : itemRows;
}

/** `items`, with each photo replaced by its latest markup copy. */
export function replaceWithMarkups<Item extends { photoId: string | null }>(
  items: readonly Item[],
  markupIdsByPhotoId: Record<string, string> = {},
): Item[] {
  return items.map(item => ({
    ...item,
    photoId: item.photoId && (markupIdsByPhotoId[item.photoId] ?? item.photoId),
  }));
}

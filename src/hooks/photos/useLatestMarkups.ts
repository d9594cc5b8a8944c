import { useUnsentMarkups } from './useUnsentMarkups';

/** `items`, with each photo replaced by its latest markup copy, sent or not. */
export function useLatestMarkups<Item extends { photoId: string | null }>(
  items: readonly Item[],
  storedMarkupIds: Record<string, string> = {},
): Item[] {
  const addUnsentMarkups = useUnsentMarkups();
  const { markupIdsByPhotoId } = addUnsentMarkups({
    photoIds: items.flatMap(item => item.photoId ?? []),
    markupIdsByPhotoId: storedMarkupIds,
  });
  return items.map(item => ({
    ...item,
    photoId: item.photoId && (markupIdsByPhotoId[item.photoId] ?? item.photoId),
  }));
}

/** The photos of walkthrough segments or SOP steps, in order. */
export function listPhotoIds(
  items: readonly { photoId: string | null }[],
): string[] {
  return items.flatMap(item => item.photoId ?? []);
}

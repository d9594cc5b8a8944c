function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’().-]/g, '')
    .toLowerCase();
}

/** True when each word of `searchText` occurs in one of `fields`, ignoring case, accents and punctuation. */
export function matchesSearch(
  searchText: string,
  fields: readonly (string | null | undefined)[],
): boolean {
  const text = normalizeText(fields.join(' '));
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => text.includes(word));
}

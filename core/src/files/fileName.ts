/** File systems allow 255 bytes in a name, and a character takes up to four. */
const MAX_STEM_LENGTH = 60;

/** Includes the dot; empty if `name` has no extension. */
export function getFileExtension(name: string): string {
  return /\.[a-z\d]{1,8}$/i.exec(name)?.[0] ?? '';
}

/** Makes user text valid as a single path segment, also inside a `file://` URI, and keeps its extension. */
export function sanitizeFileName(name: string): string {
  const extension = getFileExtension(name);
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[\s\p{Cc}/\\:*?"<>|#%]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const shortStem = Array.from(stem).slice(0, MAX_STEM_LENGTH).join('').trim();
  return (shortStem || 'file') + extension;
}

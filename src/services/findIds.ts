const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** The distinct UUIDs anywhere in the JSON of `value`, in order of appearance. */
export function findIds(value: object | string): string[] {
  return [...new Set(JSON.stringify(value).match(UUID_PATTERN))];
}

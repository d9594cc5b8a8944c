const INTEGER_PATTERN = /^-?(\d+|\d{1,3}([, ]\d{3})+)$/;

/** Returns `null` for blank text, and `NaN` for text that is not an integer. */
export function parseIntegerInput(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  return INTEGER_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(/[, ]/g, ''))
    : NaN;
}

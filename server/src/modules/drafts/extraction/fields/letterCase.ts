const ABBREVIATION = /\b(?:a\/?c|hvac|tv|av|led|gfci|cctv|vip|\d+[a-h])\b/g;

/** Capitalizes the first letter, and lowers text that was typed in capitals. */
export function formatSentenceCase(text: string): string {
  const plainText =
    text === text.toUpperCase()
      ? text
          .toLowerCase()
          .replace(ABBREVIATION, abbreviation => abbreviation.toUpperCase())
      : text;
  return plainText.charAt(0).toUpperCase() + plainText.slice(1);
}

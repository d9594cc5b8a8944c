/** Splits a comma-separated list. A term may be a regular expression without commas. */
export function parseTerms(list: string): string[] {
  return list
    .split(',')
    .map(term => term.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

/** A regular expression group that matches any term of `list`, longest first. */
export function buildAlternation(list: string): string {
  const terms = parseTerms(list).sort(
    (first, second) => second.length - first.length,
  );
  return `(?:${terms.join('|')})`;
}

/** Template tag for a case-insensitive pattern. Line breaks and their indentation are ignored. */
export function compilePattern(
  strings: TemplateStringsArray,
  ...groups: string[]
): RegExp {
  return new RegExp(String.raw(strings, ...groups).replace(/\n\s*/g, ''), 'di');
}

/** Lower-case words, without apostrophes, so that "won't" and "wont" are the same word. */
export function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

/** The words of which `word` could be an inflection: "dripping" gives "drip", among others. */
export function listBaseForms(word: string): string[] {
  if (word.length > 3 && word.endsWith('s')) {
    return [
      word.slice(0, -1),
      word.replace(/(?<=[sxh])es$/, ''),
      word.replace(/ies$/, 'y'),
    ];
  }
  const stem = /^(.{3,20}?)(?:ing|ed)$/.exec(word)?.[1];
  if (!stem) {
    return [];
  }
  // A short stem doubles its last letter, so "noted" is "note" and never "not".
  const isShortStem = /^[^aeiou]*[aeiou][^aeiouwxy]$/.test(stem);
  return isShortStem
    ? [`${stem}e`]
    : [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')];
}

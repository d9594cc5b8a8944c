const IGNORED_WORDS = new Set(
  'a an and are at by for from has have in is it its of on the to with under not no wont doesnt isnt will does fix repair replace check need needs please keeps again working broken'.split(
    ' ',
  ),
);
/** Of the shorter title's words. Half would pair "Kitchen sink leak" with "Kitchen light". */
const MIN_SHARED_FRACTION = 0.75;

function getWordStems(title: string): Set<string> {
  const words = title
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s.,;:!?()/-]+/);
  return new Set(
    words
      .filter(word => word !== '' && !IGNORED_WORDS.has(word))
      .map(word =>
        word.replace(/(...)(?:ing|ed|es|s|y|e)$/, '$1').replace(/(.)\1$/, '$1'),
      ),
  );
}

/** True when two titles name the same work, whatever their word order and inflections. */
export function areTitlesSimilar(first: string, second: string): boolean {
  const firstStems = getWordStems(first);
  const secondStems = getWordStems(second);
  const sharedCount = [...firstStems].filter(stem =>
    secondStems.has(stem),
  ).length;
  return (
    sharedCount > 0 &&
    sharedCount >=
      MIN_SHARED_FRACTION * Math.min(firstStems.size, secondStems.size)
  );
}

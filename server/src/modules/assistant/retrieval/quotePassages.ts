import {
  SECRET_MASK,
  type SecretFilter,
} from '../../../services/secrets/secretFilter';
import {
  replaceRanges,
  type TextRange,
} from '../../../services/secrets/textRange';
import { MAX_PASSAGE_LENGTH, splitPassages } from './passages';

/** Longer than any label and value that the secret filter matches together. */
const SECRET_CONTEXT_LENGTH = 500;

/** Searches the surrounding text too, because a secret or its label may cross the boundary of the range. */
function maskRange(
  text: string,
  { start, end }: TextRange,
  filter: SecretFilter,
): string {
  const contextStart = Math.max(0, start - SECRET_CONTEXT_LENGTH);
  const secrets = filter
    .findSecrets(text.slice(contextStart, end + SECRET_CONTEXT_LENGTH))
    .map(secret => ({
      start: secret.start + contextStart,
      end: secret.end + contextStart,
    }))
    .filter(secret => secret.end > start && secret.start < end);
  return replaceRanges(
    text.slice(start, end),
    secrets.map(secret => ({
      start: Math.max(0, secret.start - start),
      end: secret.end - start,
    })),
    () => SECRET_MASK,
  );
}

/**
 * Reduces `text` to its title, the passages in its first `openingLength` characters and `selectedRanges`,
 * with secrets masked.
 */
export function quotePassages(
  text: string,
  openingLength: number,
  selectedRanges: TextRange[],
  filter: SecretFilter,
): string {
  const [title = { end: 0 }, ...passages] = splitPassages(
    text.slice(0, openingLength + MAX_PASSAGE_LENGTH + 1),
  );
  const opening = {
    start: 0,
    end: (passages.findLast(({ end }) => end <= openingLength) ?? title).end,
  };
  return [
    opening,
    ...selectedRanges.filter(({ start }) => start >= opening.end),
  ]
    .sort((first, second) => first.start - second.start)
    .map((range, index, ranges) => {
      const nextStart = ranges[index + 1]?.start ?? text.length;
      return (
        maskRange(text, range, filter) + (nextStart > range.end ? '… ' : '')
      );
    })
    .join('');
}

import { findAccountNumbers } from './accountNumbers';
import { findLabelledSecrets } from './labelledSecrets';
import { createProtectedValueFinder } from './protectedValues';
import type { TextRange } from './textRange';

export const SECRET_MASK = '[hidden]';

export interface SecretFilter {
  /** Sorted ranges that do not overlap. */
  findSecrets(text: string): TextRange[];
  maskText(text: string): string;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  const sorted = ranges.toSorted((first, second) => first.start - second.start);
  for (const range of sorted) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/** Matches the values of `protectedNotes`, labelled codes and passwords, and account numbers. */
export function createSecretFilter(protectedNotes: string): SecretFilter {
  const findProtectedValues = createProtectedValueFinder(protectedNotes);

  function findSecrets(text: string): TextRange[] {
    // One space for each space character, so that offsets are unchanged.
    const plainText = text.replace(/\p{Zs}/gu, ' ');
    return mergeRanges([
      ...findProtectedValues(plainText),
      ...findLabelledSecrets(plainText),
      ...findAccountNumbers(plainText),
    ]);
  }

  function maskText(text: string): string {
    let maskedText = '';
    let offset = 0;
    for (const { start, end } of findSecrets(text)) {
      maskedText += text.slice(offset, start) + SECRET_MASK;
      offset = end;
    }
    return maskedText + text.slice(offset);
  }

  return { findSecrets, maskText };
}

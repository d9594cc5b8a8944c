import { findAccountNumbers } from './accountNumbers';
import { findLabelledSecrets } from './labelledSecrets';
import { findPossibleCodes, normalizePossibleCodes } from './possibleCodes';
import {
  createProtectedValueFinder,
  extractProtectedValues,
} from './protectedValues';
import { replaceRanges, type TextRange } from './textRange';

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

function buildFilter(
  findProtectedValues: (text: string) => TextRange[],
): SecretFilter {
  function findSecrets(text: string): TextRange[] {
    // One space for each space character, so that offsets are unchanged.
    const plainText = text.replace(/\p{Zs}/gu, ' ');
    return mergeRanges([
      ...findProtectedValues(plainText),
      ...findLabelledSecrets(plainText),
      ...findAccountNumbers(plainText),
    ]);
  }

  return {
    findSecrets,
    maskText: text => replaceRanges(text, findSecrets(text), () => SECRET_MASK),
  };
}

/** Matches the values of `protectedNotes`, labelled codes and passwords, and account numbers. */
export function createSecretFilter(protectedNotes: string): SecretFilter {
  return buildFilter(
    createProtectedValueFinder(extractProtectedValues(protectedNotes)),
  );
}

/**
 * For a user who may not read `protectedNotes`, and who could otherwise confirm a guess by seeing it masked.
 * It also matches every possible code, and never compares one with the notes.
 */
export function createUniformSecretFilter(
  protectedNotes: string,
): SecretFilter {
  const findProtectedValues = createProtectedValueFinder(
    extractProtectedValues(protectedNotes).map(normalizePossibleCodes),
  );
  return buildFilter(text => [
    ...findPossibleCodes(text),
    ...findProtectedValues(normalizePossibleCodes(text)),
  ]);
}

export interface MessageEdit {
  text: string;
  /** The generated paragraphs on which `text` is based. */
  baseParagraphs: string[];
}

export interface Message extends MessageEdit {
  /** True when the generated paragraphs changed in a way that cannot be merged into `text`. */
  isOutdated: boolean;
}

/** Merges the current `paragraphs` into the user's text, so that its photo numbers stay correct. */
export function resolveMessage(
  paragraphs: string[],
  edit: MessageEdit | undefined,
): Message {
  if (!edit) {
    return {
      text: paragraphs.join('\n\n'),
      baseParagraphs: paragraphs,
      isOutdated: false,
    };
  }
  const changes = edit.baseParagraphs
    .map((previous, index) => ({ previous, current: paragraphs[index] ?? '' }))
    .filter(({ previous, current }) => previous !== current);
  const canMerge =
    paragraphs.length === edit.baseParagraphs.length &&
    changes.every(({ previous }) => edit.text.includes(previous));
  if (!canMerge) {
    return { ...edit, isOutdated: true };
  }
  const text = changes.reduce(
    (mergedText, { previous, current }) =>
      mergedText.replace(previous, () => current),
    edit.text,
  );
  return { text, baseParagraphs: paragraphs, isOutdated: false };
}

/** The lines that the user added or changed. */
export function extractEditedLines({
  text,
  baseParagraphs,
}: MessageEdit): string {
  return text
    .split('\n')
    .filter(line => line.trim() !== '' && !baseParagraphs.includes(line))
    .join('\n');
}

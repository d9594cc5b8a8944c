import { z } from 'zod';
import { emailSchema, noteSchema } from '../contracts/fields';
import { limits } from '../limits';

const QUOTED_NAME = /"[^"@\r\n]*"(?= ?<)/g;
const MAX_QUOTED_CHARACTERS = 60;

/** The words of `entry` that are meant as addresses. An entry with none is returned whole, to be reported. */
function listCandidates(entry: string): string[] {
  const words = entry
    .split(/[\s<>()"“”]+/)
    .filter(word => word.includes('@') || /\w\.[a-z]{2}/.test(word))
    .map(word => word.replace(/^mailto:|\.$/gi, ''));
  return words.length > 0 ? words : [entry];
}

/** Splits text such as `Ana Ruiz <ana@example.com>; theo@example.com`, and drops the names. */
function splitEmailList(text: string): string[] {
  return text
    .replace(QUOTED_NAME, '')
    .split(/[,;\r\n]/)
    .map(entry => entry.trim())
    .filter(entry => entry !== '')
    .flatMap(listCandidates);
}

function findListError(candidates: string[]): string | undefined {
  if (candidates.length === 0) {
    return 'Enter an e-mail address.';
  }
  if (candidates.length > limits.addressesPerInvite) {
    return `Invite at most ${limits.addressesPerInvite} people at a time.`;
  }
  const invalidText = candidates.find(
    candidate => !emailSchema.safeParse(candidate).success,
  );
  return (
    invalidText &&
    `“${invalidText.slice(0, MAX_QUOTED_CHARACTERS)}” isn’t an e-mail address.`
  );
}

/** One address or a pasted list, parsed to distinct lower-case addresses. */
export const emailListSchema = noteSchema.transform((text, context) => {
  const candidates = splitEmailList(text);
  const message = findListError(candidates);
  if (message) {
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  }
  return [
    ...new Set(candidates.map(candidate => emailSchema.parse(candidate))),
  ];
});

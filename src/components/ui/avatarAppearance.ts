import type { Tone } from '../../theme/colors';

const AVATAR_TONES: Tone[] = ['brand', 'info', 'violet', 'caution'];

/** The first character of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Derived from `name`, so a person has the same colour on every screen. */
export function getAvatarTone(name: string): Tone {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'neutral';
}

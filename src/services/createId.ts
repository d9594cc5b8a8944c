import uuid from 'react-native-uuid';

// The phone entry installs this global through react-native-get-random-values.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export function createId(): string {
  // Without `random`, the library uses Math.random.
  return uuid.v4({
    random: Array.from(crypto.getRandomValues(new Uint8Array(16))),
  });
}

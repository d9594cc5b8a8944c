/** Encrypted storage for one secret: the serialized session. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

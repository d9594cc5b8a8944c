export interface Clipboard {
  /** Empty when the clipboard holds no text or the user denies the paste. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface Links {
  /** Opens a `tel:`, `sms:`, `mailto:` or `http(s):` URL. False for any other scheme, or when no app handles it. */
  openUrl(url: string): Promise<boolean>;
  /** Opens the system page where the user can grant a denied permission. */
  openAppSettings(): Promise<void>;
}

export function hasAllowedScheme(url: string): boolean {
  return /^(tel|sms|mailto|https?):/i.test(url);
}

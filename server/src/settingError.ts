/** For a well-formed setting that fails at startup. A failed connection can have a `code` and an empty `message`. */
export function createSettingError(
  settingName: string,
  cause: NodeJS.ErrnoException,
): Error {
  return new Error(
    `${settingName} is not usable: ${cause.message || cause.code}`,
    { cause },
  );
}

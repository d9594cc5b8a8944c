/** Zones that were renamed or added after the time zone data of Android 8, each with an older zone that has the same clock. */
const fallbacksByZone: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Qostanay': 'Asia/Almaty',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** Hermes uses the phone's time zone data, and throws for a zone that it lacks. */
export function resolveTimeZone(timeZone: string): string {
  return isTimeZone(timeZone)
    ? timeZone
    : (fallbacksByZone[timeZone] ?? timeZone);
}

/** The returned function caches one `Intl` formatter per zone, because constructing one costs far more than using it. */
export function createZonedFormatter(options: Intl.DateTimeFormatOptions) {
  const formattersByZone = new Map<string, Intl.DateTimeFormat>();

  return function formatInstant(
    instant: Date | string | number,
    timeZone: string,
  ): string {
    let formatter = formattersByZone.get(timeZone);
    if (!formatter) {
      formatter = new Intl.DateTimeFormat('en-US', {
        ...options,
        timeZone: resolveTimeZone(timeZone),
      });
      formattersByZone.set(timeZone, formatter);
    }
    return formatter.format(new Date(instant));
  };
}

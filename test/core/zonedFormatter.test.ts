import { createZonedFormatter } from '@siteroll/core/dates/zonedFormatter';

const { DateTimeFormat } = Intl;
const options = { dateStyle: 'short', timeStyle: 'short' };
const instants = ['2026-01-15T12:00:00Z', '2026-07-15T12:00:00Z'];

function stubMissingTimeZone(missingZone) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, settings) => {
    if (settings.timeZone === missingZone) {
      throw new RangeError(`Invalid time zone: ${missingZone}`);
    }
    return new DateTimeFormat(locale, settings);
  });
}

function formatInstants(timeZone) {
  const formatInstant = createZonedFormatter(options);
  return instants.map(instant => formatInstant(instant, timeZone));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  'America/Ciudad_Juarez',
  'America/Coyhaique',
  'America/Nuuk',
  'Asia/Qostanay',
  'Europe/Kyiv',
  'Pacific/Kanton',
])('time zone data that lacks %s gives the same times', timeZone => {
  const expected = formatInstants(timeZone);
  stubMissingTimeZone(timeZone);
  expect(formatInstants(timeZone)).toEqual(expected);
});

test('an unknown time zone throws', () => {
  expect(() => formatInstants('Europe/Atlantis')).toThrow('Invalid time zone');
});

import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import fc from 'fast-check';
import { comparePhotos } from '../../src/services/photos/photoFilter';
import {
  buildGridRows,
  groupPhotos,
  listLatestUploads,
} from '../../src/services/photos/photoGroups';

const TIME_ZONE = 'Pacific/Auckland';

const sortedPhotos = fc
  .array(
    fc.record({
      unit: fc.constantFrom(null, '2A', '4B'),
      isMarkup: fc.boolean(),
      takenAt: fc
        .nat(72)
        .map(hour => new Date(Date.UTC(2027, 0, 1, hour)).toISOString()),
    }),
    { maxLength: 40 },
  )
  .map(photos => photos.sort(comparePhotos));

function assertGridProperty(checkRows) {
  fc.assert(
    fc.property(sortedPhotos, photos =>
      checkRows(buildGridRows(groupPhotos(photos, TIME_ZONE), 3), photos),
    ),
    { seed: 1 },
  );
}

test('the grid holds every photo once', () => {
  assertGridProperty((rows, photos) => {
    const gridPhotos = rows.flatMap(row => row.photos ?? []);
    expect(gridPhotos).toHaveLength(photos.length);
    expect(new Set(gridPhotos).size).toBe(photos.length);
  });
});

test('row ids are unique', () => {
  assertGridProperty(rows =>
    expect(new Set(rows.map(row => row.id)).size).toBe(rows.length),
  );
});

test('each photo follows the headers of its own day and unit', () => {
  assertGridProperty(rows => {
    let date;
    let group;
    for (const row of rows) {
      date = row.date ?? date;
      group = row.group ?? group;
      for (const photo of row.photos ?? []) {
        expect([date, group.unit]).toEqual([
          getCalendarDate(photo.takenAt, TIME_ZONE),
          photo.unit,
        ]);
      }
    }
  });
});

test('a group lists the last upload of each uploader', () => {
  const uploads = [
    { uploadedBy: 'rosa', uploadedAt: '2027-01-01T01:00:00Z' },
    { uploadedBy: 'rosa', uploadedAt: '2027-01-01T02:00:00Z' },
    { uploadedBy: 'theo', uploadedAt: '2027-01-01T03:00:00Z' },
  ];

  expect(listLatestUploads(uploads, TIME_ZONE)).toEqual(uploads.slice(1));
});

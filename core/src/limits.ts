const MEGABYTE = 1024 * 1024;

/** Input past one of these limits is rejected before anything is stored. */
export const limits = {
  photosPerBatch: 50,
  /** The device holds every photo of a report in memory while it renders the PDF. */
  photosPerReport: 100,
  segmentsPerWalkthrough: 200,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 50_000_000,
  /** A picked photo before the device resizes it. The decoded bitmap takes four bytes a pixel. */
  sourcePhotoBytes: 50 * MEGABYTE,
  sourcePhotoPixels: 65_000_000,
  documentBytes: 50 * MEGABYTE,
  ticketCharacters: 20_000,
  jsonBytes: MEGABYTE,
  unitsPerSite: 2_000,
  unitCharacters: 60,
  addressesPerInvite: 50,
  titleCharacters: 200,
  noteCharacters: 20_000,
  searchCharacters: 200,
  questionCharacters: 1_000,
  pageSize: 200,
} as const;

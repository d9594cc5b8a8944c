import {
  detectMimeType,
  suggestTitle,
} from '@siteroll/core/documents/documentFile';
import { suggestDocumentType } from '@siteroll/core/documents/documentTypes';

test.each([
  ['a PDF after a blank line', '\r\n%PDF-1.7\n\x00', 'application/pdf'],
  [
    'an archive that holds a PDF',
    'PK\x03\x04\x00%PDF-1.7',
    'application/octet-stream',
  ],
  ['SVG', '<svg onload="alert(1)"/>', 'text/plain'],
  ['accented text', 'Peña\tpaid\r\n', 'text/plain'],
  ['RTF', '{\\rtf1\\ansi}', 'application/octet-stream'],
])('the type of %s is detected', (_name, content, expectedType) => {
  expect(detectMimeType(Buffer.from(content))).toBe(expectedType);
});

test.each([
  ['lease_unit-4B.pdf', 'Lease unit 4B', 'lease'],
  ['Warranty Deed 2027-01-08.PDF', 'Warranty Deed 2027-01-08', 'deed'],
  ['press-release', 'Press release', 'other'],
])('%s suggests the title "%s" and the type %s', (fileName, title, type) => {
  expect([suggestTitle(fileName), suggestDocumentType(title)]).toEqual([
    title,
    type,
  ]);
});

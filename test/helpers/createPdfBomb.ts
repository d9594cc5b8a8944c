import { deflateSync } from 'node:zlib';

const MEGABYTE = 1024 * 1024;
/** In run-length encoding, these two bytes stand for 128 spaces. */
const RUN = Buffer.from([0x81, 0x20]);
const RUN_COMPRESSION_RATIO = 64;

/** A small PDF whose only page decompresses to `megabyteCount` of white space. */
export function createPdfBomb(megabyteCount) {
  const content = deflateSync(
    Buffer.alloc((megabyteCount * MEGABYTE) / RUN_COMPRESSION_RATIO, RUN),
  );
  return Buffer.concat([
    Buffer.from(
      [
        '%PDF-1.7',
        '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
        '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
        '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R>> endobj',
        `4 0 obj <</Filter [/FlateDecode /RunLengthDecode] /Length ${content.length}>> stream\n`,
      ].join('\n'),
    ),
    content,
    Buffer.from('\nendstream endobj\ntrailer <</Root 1 0 R>>\n%%EOF'),
  ]);
}

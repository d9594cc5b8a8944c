import { buildPath } from '@siteroll/core/api/route';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { Readable } from 'node:stream';
import { json as readJson } from 'node:stream/consumers';
import { createPlainJpeg } from './testImages';

const START_OF_FRAME = Buffer.from([0xff, 0xc0]);
const FRAME_SIZE_OFFSET = 5;

/** A valid JPEG of exactly `byteCount` bytes. */
export async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createPlainJpeg()], byteCount);
}

/** A small JPEG whose header declares 3,600 megapixels. */
export async function createPixelBomb() {
  const jpeg = await createPlainJpeg();
  const sizeOffset = jpeg.indexOf(START_OF_FRAME) + FRAME_SIZE_OFFSET;
  jpeg.writeUInt16BE(60_000, sizeOffset);
  jpeg.writeUInt16BE(60_000, sizeOffset + 2);
  return jpeg;
}

function* generateChunks(prefix, byteCount) {
  const chunk = Buffer.alloc(65_536, 'a');
  yield prefix;
  for (let offset = 0; offset < byteCount; offset += chunk.length) {
    yield chunk;
  }
}

/** Sends `prefix` and `byteCount` more bytes but never ends the body, so it resolves only if the server responds early. */
export async function sendUnfinishedRequest(
  serverUrl,
  route,
  { params, headers, prefix, byteCount },
) {
  const request = sendHttpRequest(serverUrl + buildPath(route.path, params), {
    method: route.method,
    headers,
  });
  Readable.from(generateChunks(prefix, byteCount)).pipe(request, {
    end: false,
  });
  const [response] = await once(request, 'response');
  const body = await readJson(response);
  request.destroy();
  return { status: response.statusCode, body };
}

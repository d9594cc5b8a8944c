import type { RouteContract } from '@siteroll/core/api/route';
import { limits } from '@siteroll/core/limits';
import type { FastifyRequest } from 'fastify';
import { createFieldError, HttpError } from './errors';

export interface UploadedFile {
  bytes: Buffer;
  /** As the client sent it; never a path to use. */
  name: string;
}

type UploadContract = NonNullable<RouteContract['upload']>;

const MAX_FIELD_COUNT = 30;

function createTooLargeError({ maxBytes }: UploadContract): HttpError {
  return new HttpError(
    413,
    'too_large',
    `This file is over the limit of ${Math.round(maxBytes / 1024 / 1024)} MB.`,
  );
}

/** The text fields may add as much as a JSON body. */
function isOversizedBody(byteCount: number, upload: UploadContract): boolean {
  return byteCount > upload.maxBytes + limits.jsonBytes;
}

async function readParts(request: FastifyRequest, upload: UploadContract) {
  const fields: Record<string, unknown> = {};
  let file: UploadedFile | undefined;
  const parts = request.parts({
    limits: { fileSize: upload.maxBytes, files: 1, fields: MAX_FIELD_COUNT },
  });
  for await (const part of parts) {
    if (part.type === 'file') {
      const bytes = await part.toBuffer();
      file =
        part.fieldname === upload.field
          ? { bytes, name: part.filename }
          : undefined;
    } else if (part.value !== '') {
      fields[part.fieldname] = part.value;
    }
  }
  return { fields, file };
}

/** The multipart parser reports an oversized part only at its end, and a chunked body may have none. */
function rejectWhenOversized(
  request: FastifyRequest,
  upload: UploadContract,
): Promise<never> {
  let byteCount = 0;
  return new Promise((_resolve, reject) => {
    request.raw.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (isOversizedBody(byteCount, upload)) {
        reject(createTooLargeError(upload));
      }
    });
  });
}

async function parseMultipart(request: FastifyRequest, upload: UploadContract) {
  if (isOversizedBody(Number(request.headers['content-length']), upload)) {
    throw createTooLargeError(upload);
  }
  try {
    return await Promise.race([
      readParts(request, upload),
      rejectWhenOversized(request, upload),
    ]);
  } catch (error) {
    if (error instanceof HttpError) {
      throw error;
    }
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw createTooLargeError(upload);
    }
    throw new HttpError(
      400,
      'invalid_upload',
      'The upload was cut short or holds more than one file.',
    );
  }
}

/** Reads the file into memory and sets `request.body` to the non-empty text fields. */
export async function parseUpload(
  request: FastifyRequest,
  upload: UploadContract,
): Promise<UploadedFile | undefined> {
  const { fields, file } = request.isMultipart()
    ? await parseMultipart(request, upload)
    : { fields: request.body };
  if (!file && !upload.isOptional) {
    throw createFieldError(
      upload.field,
      `Send a file in the multipart field "${upload.field}".`,
    );
  }
  request.body = fields;
  return file;
}

import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { limits } from '@folds/contract';

import { codeOf } from '../../platform/errors';

import { refusals } from './refusals';

/** Room for the form's boundaries and headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

export const acceptUploads = (scope: FastifyInstance) =>
  scope.register(multipart, {
    isPartAFile: (field) => field === 'file',
    limits: { fileSize: limits.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

/** The bytes of the request's `file` field. Its name and declared type are never looked at. */
export async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw refusals.noFile();
  if (Number(request.headers['content-length']) > limits.photoBytes + ENVELOPE_BYTES) {
    throw refusals.tooManyBytes();
  }
  const file = await request
    .file()
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      const isTooLarge = codeOf(error) === 'FST_REQ_FILE_TOO_LARGE';
      throw isTooLarge ? refusals.tooManyBytes() : refusals.interrupted();
    });
  if (!file) throw refusals.noFile();
  return file;
}

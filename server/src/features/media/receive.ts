import type { Socket } from 'node:net';

import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { limits } from '@folds/contract';

import { refusals } from './refusals';

/** Room for the form's boundaries and headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** An upload that brings less than this in one period has stalled. */
export const LEAST_PACE = { bytes: 16 * 1024, periodMs: 30_000 };

export const acceptUploads = (scope: FastifyInstance) =>
  scope.register(multipart, {
    isPartAFile: (field) => field === 'file',
    // Its own check misses a limit that is reached between two chunks, so we read `truncated`.
    throwFileSizeLimit: false,
    limits: { fileSize: limits.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

/** The most that an upload can bring, judged by its headers before any of it is read. */
export function expectedBytes(request: FastifyRequest): number {
  if (!request.isMultipart()) throw refusals.noFile();
  const stated = Number(request.headers['content-length'] ?? limits.photoBytes);
  if (stated > limits.photoBytes + ENVELOPE_BYTES) throw refusals.tooManyBytes();
  return stated;
}

/** A stalled upload would otherwise hold its room for as long as a whole request may take. */
function dropIfStalled(socket: Socket) {
  let before = socket.bytesRead;
  return setInterval(() => {
    if (socket.bytesRead - before < LEAST_PACE.bytes) socket.destroy();
    before = socket.bytesRead;
  }, LEAST_PACE.periodMs);
}

async function readFileField(request: FastifyRequest): Promise<Buffer> {
  // The parser would wait for ever on a request that has already closed.
  if (request.raw.destroyed) throw refusals.interrupted();
  const interrupted = () => Promise.reject(refusals.interrupted());
  const part = await request.file().catch(interrupted);
  if (!part) throw refusals.noFile();
  const content = await part.toBuffer().catch(interrupted);
  if (part.file.truncated) throw refusals.tooManyBytes();
  return content;
}

/** The bytes of the request's `file` field. Its name and declared type are never looked at. */
export function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const watch = dropIfStalled(request.socket);
  return readFileField(request).finally(() => clearInterval(watch));
}

import { api } from '@folds/contract';
import { randomUUID } from 'expo-crypto';

import { config } from '@/config';
import { call } from '@/services/api';
import { toApiError } from '@/services/errors';

import { formPart } from './devicePhotos';

const retryDelaysMs = [500, 1500, 3000];

/** Sends a picked photo and resolves to its path, with three retries where one could help. */
export async function uploadPhoto(
  uri: string,
  onProgress: (done: number) => void
): Promise<string> {
  const data = new FormData();
  data.append('file', formPart(uri));
  const headers = { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': randomUUID() };

  for (let retries = 0; ; retries++) {
    try {
      const { path } = await call(
        api.uploadPhoto,
        {},
        {
          data,
          headers,
          timeout: config.uploadTimeoutMs,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        }
      );
      return path;
    } catch (error) {
      const delay = retryDelaysMs[retries];
      if (!delay || !toApiError(error).transient) throw error;
      await new Promise((resolve) => setTimeout(resolve, delay));
    }
  }
}

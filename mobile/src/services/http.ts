import axios, { isAxiosError, isCancel } from 'axios';

import { config } from '@/config';
import { useConnection } from '@/stores/connection';
import { serverUrl } from '@/stores/server';

import { checkConnection } from './connection';

/** The one HTTP client. Features reach it through `call`, which signs each request. */
export const http = axios.create({
  timeout: config.requestTimeoutMs,
  transitional: { clarifyTimeoutError: true },
});

http.interceptors.request.use((request) => {
  request.baseURL ??= serverUrl();
  return request;
});

http.interceptors.response.use(
  (response) => {
    if (!useConnection.getState().online) checkConnection();
    return response;
  },
  (error: unknown) => {
    const status = statusOfFailure(error);
    if (!isCancel(error) && (!status || status > 500)) checkConnection();
    throw error;
  }
);

export const statusOfFailure = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined;

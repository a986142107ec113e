export { expect } from '@playwright/test';

export type { Account } from './accounts';
export { test, type Person } from './fixtures';
export { makePhoto } from './photos';
export * from './steps';

import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { signIn } from '@folds/contract';

import type { Config } from '../../../platform/config';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Admits the phone app and this server's own web app. A request's Host header has no say. */
export function returnAddress(app: FastifyInstance, { publicUrl, port }: Config) {
  function isOurs(address: string) {
    const listeningOn = (app.server.address() as AddressInfo | null)?.port ?? port;
    const origins = LOOPBACK_NAMES.map((name) => `http://${name}:${listeningOn}`);
    if (publicUrl) origins.push(publicUrl);
    const webApps = origins.map((origin) => new URL(signIn.webReturnPath, origin).href);
    return address === signIn.phoneReturnUrl || webApps.includes(address);
  }
  return z
    .string()
    .refine(isOurs, "The app is not at this server's address, which FOLDS_PUBLIC_URL sets.")
    .describe(`\`${signIn.phoneReturnUrl}\`, or \`${signIn.webReturnPath}\` on this server.`);
}

export type ReturnAddress = ReturnType<typeof returnAddress>;

import path from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

import { HostError } from './errors';

const isLoopback = (hostname: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(hostname);

const publicUrl = z
  .url({ protocol: /^https?$/, error: 'must be an address such as https://folds.example.org' })
  .transform((address) => new URL(address))
  .refine(
    ({ protocol, hostname }) => protocol === 'https:' || isLoopback(hostname),
    'must be HTTPS, because passwords cross it'
  )
  .refine(({ pathname }) => pathname === '/', 'must have no path')
  .transform(({ origin }) => origin);

const portMessage = 'must be a number from 0 to 65535';

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65535, portMessage)
    .default(8787),
  FOLDS_DATA_DIR: z.string().default(envPaths('folds', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  FOLDS_PUBLIC_URL: publicUrl.optional(),
  FOLDS_TRUST_PROXY: z.string().optional(),
  FOLDS_SIGNUP: z.enum(['open', 'invite'], 'must be "open" or "invite"').default('open'),
});

/** Checks the settings once, at boot. An empty one counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`);
    throw new HostError([...new Set(problems)].join(' '));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: path.resolve(data.FOLDS_DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    /** Unset, the server is known only by its local address. */
    publicUrl: data.FOLDS_PUBLIC_URL,
    trustProxy: data.FOLDS_TRUST_PROXY,
    signup: data.FOLDS_SIGNUP,
  };
}

export type Config = ReturnType<typeof readConfig>;

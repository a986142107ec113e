import path from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

import { HostError } from './errors';

export const isLoopback = (hostname: string) =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(hostname);

const publicUrl = z
  .url({ protocol: /^https?$/, error: 'must be an address such as https://folds.example.org' })
  .transform((address) => new URL(address))
  .refine(
    ({ protocol, hostname }) => protocol === 'https:' || isLoopback(hostname),
    'must be HTTPS, because passwords cross it'
  )
  .refine(({ pathname }) => pathname === '/', 'must have no path')
  .transform(({ origin }) => origin);

const namedRange = z.enum(['loopback', 'linklocal', 'uniquelocal']);
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), namedRange]);
const proxies = z
  .string()
  .transform((list) => list.split(/[\s,]+/))
  .refine(
    (list) => list.every((entry) => proxy.safeParse(entry).success),
    'must be addresses or ranges, such as 127.0.0.1,10.0.0.0/8'
  );

const portMessage = 'must be a number from 0 to 65535';

const rateMessage = 'must be a number of requests a minute, 1 or more';

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65535, portMessage)
    .default(8787),
  FOLDS_DATA_DIR: z
    .string()
    .regex(/^[^~]/, 'must spell out the home folder, in place of ~')
    .default(envPaths('folds', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  FOLDS_PUBLIC_URL: publicUrl.optional(),
  FOLDS_TRUST_PROXY: proxies.optional(),
  FOLDS_SIGNUP: z.enum(['open', 'invite'], 'must be "open" or "invite"').default('open'),
  FOLDS_RATE_LIMIT: z.coerce
    .number(rateMessage)
    .int(rateMessage)
    .min(1, rateMessage)
    .default(30_000),
});

const s3Setting = z.string('must be set along with the other FOLDS_S3 settings');

const s3Settings = z.object({
  FOLDS_S3_ENDPOINT: s3Setting.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an address such as http://127.0.0.1:8333' })
  ),
  FOLDS_S3_BUCKET: s3Setting.regex(/^[\w.-]+$/, "must be a bucket's name"),
  FOLDS_S3_ACCESS_KEY_ID: s3Setting,
  FOLDS_S3_SECRET_ACCESS_KEY: s3Setting,
  FOLDS_S3_REGION: z.string().default('us-east-1'),
});

/** An empty setting counts as unset. */
function check<Shape extends z.ZodType>(shape: Shape, environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = shape.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`);
  throw new HostError([...new Set(problems)].join(' '));
}

/** Any one of its settings chooses the store, so a slip never sends photos to the disk unnoticed. */
function readS3(environment: NodeJS.ProcessEnv) {
  const isChosen = (name: string) => name.startsWith('FOLDS_S3_') && environment[name]?.trim();
  if (!Object.keys(environment).some(isChosen)) return undefined;
  const data = check(s3Settings, environment);
  return {
    endpoint: data.FOLDS_S3_ENDPOINT.replace(/\/+$/, ''),
    bucket: data.FOLDS_S3_BUCKET,
    accessKeyId: data.FOLDS_S3_ACCESS_KEY_ID,
    secretAccessKey: data.FOLDS_S3_SECRET_ACCESS_KEY,
    region: data.FOLDS_S3_REGION,
  };
}

/** Names that look like settings and are not, since a misspelt one would pass unnoticed. */
export const unknownSettings = (environment: NodeJS.ProcessEnv) =>
  Object.keys(environment).filter(
    (name) => name.startsWith('FOLDS_') && !(name in settings.shape || name in s3Settings.shape)
  );

/** Checks the settings once, at boot. */
export function readConfig(environment: NodeJS.ProcessEnv) {
  const data = check(settings, environment);
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: path.resolve(data.FOLDS_DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    /** Unset, the server is known only by its local address. */
    publicUrl: data.FOLDS_PUBLIC_URL,
    trustProxy: data.FOLDS_TRUST_PROXY,
    signup: data.FOLDS_SIGNUP,
    /** Requests a minute from one address, which a whole street may share. */
    rateLimit: data.FOLDS_RATE_LIMIT,
    /** Unset, photos are kept in the data folder. */
    s3: readS3(environment),
  };
}

export type Config = ReturnType<typeof readConfig>;

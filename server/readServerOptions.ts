import {existsSync} from 'node:fs';
import {z} from 'zod';
import {httpUrlSchema} from '../src/services/metadata/metadataRecord';
import {DEFAULT_HTTP_SETTINGS as DEFAULTS} from './http/httpSettings';
import {DEFAULT_CATALOG_PATH} from './paths';
import type {ServerOptions} from './startServer';

/** setTimeout treats a longer delay as 1 ms. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const positiveIntegerSchema = z.coerce.number().int().positive();
const listSchema = z.string().transform(text =>
  text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean),
);
const hostSchema = z
  .string()
  .regex(/^[\w.:[\]-]+$/, 'Expected a host without a scheme, path or wildcard');
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address or CIDR range',
);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  CATALOG_PATH: z.string().optional(),
  PUBLIC_URL: httpUrlSchema
    .regex(/^[^?#]*$/, 'Expected no query or fragment')
    .optional(),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(proxySchema))
    .default(DEFAULTS.trustedProxies),
  IMAGE_HOSTS: listSchema
    .pipe(z.array(hostSchema))
    .default(DEFAULTS.imageHosts),
  IMAGE_TIMEOUT_MS: positiveIntegerSchema
    .max(MAX_TIMEOUT_MS)
    .default(DEFAULTS.imageTimeoutMs),
  MAX_IMAGE_BYTES: positiveIntegerSchema.default(DEFAULTS.maxImageBytes),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(
    DEFAULTS.rateLimitPerMinute,
  ),
  POSTER_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(
    DEFAULTS.posterRateLimitPerMinute,
  ),
});

/** An empty variable counts as unset, except IMAGE_HOSTS: it allows no host. */
export function readServerOptions(
  environment: Record<string, string | undefined>,
): ServerOptions {
  const entries = Object.entries(environment).filter(
    ([name, value]) => value !== '' || name === 'IMAGE_HOSTS',
  );
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(
      `Invalid environment variable:\n${z.prettifyError(result.error)}`,
    );
  }
  const variables = result.data;
  return {
    host: variables.HOST,
    port: variables.PORT,
    catalogPath:
      variables.CATALOG_PATH ??
      (existsSync(DEFAULT_CATALOG_PATH) ? DEFAULT_CATALOG_PATH : null),
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, '') ?? null,
    trustedProxies: variables.TRUSTED_PROXIES,
    imageHosts: variables.IMAGE_HOSTS,
    imageTimeoutMs: variables.IMAGE_TIMEOUT_MS,
    maxImageBytes: variables.MAX_IMAGE_BYTES,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    posterRateLimitPerMinute: variables.POSTER_RATE_LIMIT_PER_MINUTE,
  };
}

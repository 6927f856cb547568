import rateLimit from '@fastify/rate-limit';
import Fastify, {type FastifyError, type FastifyInstance} from 'fastify';
import type {Catalog} from '../catalog/createCatalog';
import {CACHE_CONTROL} from './cacheControl';
import {handleClientError} from './handleClientError';
import {HttpError} from './httpError';
import type {HttpSettings} from './httpSettings';
import {addMediaRoutes} from './mediaRoutes';
import {addMetaRoute} from './metaRoute';

const REQUEST_TIMEOUT_MS = 10_000;

/** The API is public and has no credentials, so any origin may read it. */
const COMMON_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'retry-after',
  'x-content-type-options': 'nosniff',
};

/** These describe one client, so they do not belong in cacheable responses. */
const DISABLED_QUOTA_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

function addErrorHandlers(
  app: FastifyInstance,
  {logError}: HttpSettings,
): void {
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'No such route');
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    // The message of an unexpected error can quote the request or a record.
    const message =
      statusCode === 500 ? `Internal error (${error.name})` : error.message;
    if (statusCode >= 500) {
      logError(`${statusCode} ${request.routeOptions.url ?? ''}: ${message}`);
    }
    return reply
      .code(statusCode)
      .type('application/json')
      .header('cache-control', CACHE_CONTROL.none)
      .send({message});
  });
}

export async function createApp(
  catalog: Catalog,
  settings: HttpSettings,
): Promise<FastifyInstance> {
  const app = Fastify({
    // Fastify's log lines contain the request URL and the client address.
    logger: false,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    clientErrorHandler: handleClientError,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(COMMON_HEADERS);
    done();
  });
  await app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: '1 minute',
    addHeadersOnExceeding: DISABLED_QUOTA_HEADERS,
  });
  addErrorHandlers(app, settings);

  app.get('/health', {config: {rateLimit: false}}, (_request, reply) => {
    reply.header('cache-control', CACHE_CONTROL.none);
    return {status: 'ok', titleCount: catalog.titleCount};
  });
  addMetaRoute(app, catalog, settings);
  addMediaRoutes(app, catalog, settings);
  return app;
}

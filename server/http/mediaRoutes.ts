import type {FastifyInstance} from 'fastify';
import type {Catalog} from '../catalog/createCatalog';
import {CACHE_CONTROL} from './cacheControl';
import {fetchImage} from './fetchImage';
import {HttpError} from './httpError';
import type {HttpSettings} from './httpSettings';
import {isAllowedImageUrl} from './isAllowedImageUrl';

interface MediaRoute {
  Params: {id: string};
}

export function addMediaRoutes(
  app: FastifyInstance,
  catalog: Catalog,
  settings: HttpSettings,
): void {
  const config = {rateLimit: {max: settings.posterRateLimitPerMinute}};

  app.get<MediaRoute>('/p/:id', {config}, async (request, reply) => {
    const posterUrl = catalog.findById(request.params.id)?.posterUrl;
    if (!posterUrl || !isAllowedImageUrl(posterUrl, settings.imageHosts)) {
      throw new HttpError(404, 'No poster has this id');
    }
    const closeController = new AbortController();
    reply.raw.once('close', () => closeController.abort());
    const {contentType, body} = await fetchImage(
      posterUrl,
      settings,
      closeController.signal,
    );
    return reply
      .type(contentType)
      .header('cache-control', CACHE_CONTROL.poster)
      .send(body);
  });

  app.get<MediaRoute>('/t/:id', (request, reply) => {
    const trailerUrl = catalog.findById(request.params.id)?.trailerUrl;
    if (!trailerUrl) {
      throw new HttpError(404, 'No trailer has this id');
    }
    // href percent-encodes the characters that a header cannot contain.
    return reply
      .header('cache-control', CACHE_CONTROL.record)
      .redirect(new URL(trailerUrl).href);
  });
}

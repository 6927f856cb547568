import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {metadataQuerySchema} from '../../src/services/metadata/metadataRecord';
import type {MetadataQuery} from '../../src/types/metadata';
import type {Catalog} from '../catalog/createCatalog';
import {CACHE_CONTROL} from './cacheControl';
import {HttpError} from './httpError';
import type {HttpSettings} from './httpSettings';
import {isAllowedImageUrl} from './isAllowedImageUrl';

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

const compiledQuerySchema = z.compile(metadataQuerySchema);

type QueryParameters = Record<string, string | string[] | undefined>;

/** Leaves anything but digits unchanged, for the schema to reject. */
function parseYearParameter(year: QueryParameters[string]): unknown {
  if (year === '') {
    return undefined;
  }
  return typeof year === 'string' && /^\d+$/.test(year) ? Number(year) : year;
}

function parseQuery({title, year, kind}: QueryParameters): MetadataQuery {
  const result = compiledQuerySchema.safeParse({
    title,
    year: parseYearParameter(year),
    kind,
  });
  if (!result.success) {
    const causes = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new HttpError(400, causes.join('; '));
  }
  return result.data;
}

/**
 * Both objects must have at least one key. Parsing and serializing the stored
 * record again would cost as much as the lookup.
 */
function joinJsonObjects(firstJson: string, secondJson: string): string {
  return `${firstJson.slice(0, -1)},${secondJson.slice(1)}`;
}

export function addMetaRoute(
  app: FastifyInstance,
  catalog: Catalog,
  {publicUrl, imageHosts}: HttpSettings,
): void {
  // Without publicUrl the URLs repeat the Host header, which a client controls,
  // so a shared cache must not pass the response on to other clients.
  const cacheControl = publicUrl
    ? CACHE_CONTROL.record
    : CACHE_CONTROL.privateRecord;

  app.get<{Querystring: QueryParameters}>('/meta', (request, reply) => {
    const match = catalog.findByQuery(parseQuery(request.query));
    if (!match) {
      reply.code(404).header('cache-control', CACHE_CONTROL.noMatch);
      return {message: 'No title matches'};
    }
    const {publicId, posterUrl, trailerUrl, detailsJson} = match;
    const baseUrl = publicUrl ?? `${request.protocol}://${request.host}`;
    const hasPoster =
      posterUrl !== null && isAllowedImageUrl(posterUrl, imageHosts);
    const mediaJson = JSON.stringify({
      posterUrl: hasPoster ? `${baseUrl}/p/${publicId}` : null,
      trailerUrl: trailerUrl && `${baseUrl}/t/${publicId}`,
    });
    reply.header('cache-control', cacheControl).type(JSON_CONTENT_TYPE);
    return joinJsonObjects(detailsJson, mediaJson);
  });
}

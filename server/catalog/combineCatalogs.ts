import type {Catalog} from './createCatalog';

/** Searches `fallback` only when `preferred` has no match. */
export function combineCatalogs(
  preferred: Catalog,
  fallback: Catalog,
): Catalog {
  return {
    titleCount: preferred.titleCount + fallback.titleCount,
    findByQuery: query =>
      preferred.findByQuery(query) ?? fallback.findByQuery(query),
    findById: publicId =>
      preferred.findById(publicId) ?? fallback.findById(publicId),
  };
}

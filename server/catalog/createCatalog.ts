import type {MetadataQuery} from '../../src/types/metadata';
import type {CatalogIndex, IndexedTitle} from './readCatalogIndex';
import {createLooseKey, createStrictKey} from './titleKeys';
import {getYearDifference, MAX_YEAR_DIFFERENCE} from './yearDifference';

export interface Catalog {
  titleCount: number;
  findByQuery(query: MetadataQuery): IndexedTitle | null;
  findById(publicId: string): IndexedTitle | null;
}

/** The app names an entry without a name by its position in the playlist. */
const ENTRY_POSITION = /^#\d+$/;

function findByYear(
  candidates: IndexedTitle[] | undefined,
  year: number | undefined,
  maxYearDifference: number,
): IndexedTitle | undefined {
  return candidates?.find(
    candidate =>
      year === undefined ||
      getYearDifference(candidate.year, year) <= maxYearDifference,
  );
}

/**
 * The loose key wins only with a nearer year, so "The Batman" without a year
 * selects that movie and not the more popular "Batman".
 */
function findByKeys(
  {titlesByKey}: CatalogIndex,
  {title, year, kind}: MetadataQuery,
): IndexedTitle | null {
  const strictCandidates = titlesByKey[kind].get(createStrictKey(title));
  const exactMatch = findByYear(strictCandidates, year, 0);
  if (exactMatch) {
    return exactMatch;
  }
  const looseCandidates = titlesByKey[kind].get(createLooseKey(title));
  return (
    findByYear(looseCandidates, year, 0) ??
    findByYear(strictCandidates, year, MAX_YEAR_DIFFERENCE) ??
    findByYear(looseCandidates, year, MAX_YEAR_DIFFERENCE) ??
    null
  );
}

export function createCatalog(index: CatalogIndex): Catalog {
  function findByQuery(query: MetadataQuery): IndexedTitle | null {
    if (ENTRY_POSITION.test(query.title)) {
      return null;
    }
    const match = findByKeys(index, query);
    if (match || query.year === undefined) {
      return match;
    }
    // A name such as "Wonder Woman 1984" is parsed as a title and a year.
    return findByKeys(index, {
      title: `${query.title} ${query.year}`,
      kind: query.kind,
    });
  }

  return {
    titleCount: index.titleCount,
    findByQuery,
    findById: publicId => index.titleByPublicId.get(publicId) ?? null,
  };
}

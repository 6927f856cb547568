import type {MetadataQuery} from '../../src/types/metadata';
import {splitCountrySuffix} from './countries';
import type {CatalogIndex, IndexedTitle} from './readCatalogIndex';
import {createLooseKey, createStrictKey} from './titleKeys';
import {getYearDifference, MAX_YEAR_DIFFERENCE} from './yearDifference';

export interface Catalog {
  titleCount: number;
  findByQuery(query: MetadataQuery): IndexedTitle | null;
  findById(publicId: string): IndexedTitle | null;
}

interface MatchCriteria extends MetadataQuery {
  countryCode?: string;
}

/** The app names an entry without a name by its position in the playlist. */
const ENTRY_POSITION = /^#\d+$/;

function selectCandidate(
  candidates: IndexedTitle[] | undefined,
  {year, countryCode}: MatchCriteria,
  maxYearDifference: number,
): IndexedTitle | undefined {
  return candidates?.find(
    candidate =>
      (!year || getYearDifference(candidate.year, year) <= maxYearDifference) &&
      (!countryCode || candidate.countryCode === countryCode),
  );
}

/**
 * The loose key wins only with a nearer year, so "The Batman" without a year
 * selects that movie and not the more popular "Batman".
 */
function findByKeys(
  index: CatalogIndex,
  criteria: MatchCriteria,
): IndexedTitle | undefined {
  const titlesByKey = index.titlesByKey[criteria.kind];
  const strictCandidates = titlesByKey.get(createStrictKey(criteria.title));
  const exactMatch = selectCandidate(strictCandidates, criteria, 0);
  if (exactMatch) {
    return exactMatch;
  }
  const looseCandidates = titlesByKey.get(createLooseKey(criteria.title));
  return (
    selectCandidate(looseCandidates, criteria, 0) ??
    selectCandidate(strictCandidates, criteria, MAX_YEAR_DIFFERENCE) ??
    selectCandidate(looseCandidates, criteria, MAX_YEAR_DIFFERENCE)
  );
}

/** A name such as "Wonder Woman 1984" is parsed as a title and a year. */
function findByYearInTitle(
  index: CatalogIndex,
  {title, year, kind}: MetadataQuery,
): IndexedTitle | undefined {
  return year
    ? findByKeys(index, {title: `${title} ${year}`, kind})
    : undefined;
}

function findByCountrySuffix(
  index: CatalogIndex,
  query: MetadataQuery,
): IndexedTitle | undefined {
  const parts = splitCountrySuffix(query.title);
  return parts ? findByKeys(index, {...query, ...parts}) : undefined;
}

export function createCatalog(index: CatalogIndex): Catalog {
  function findByQuery(query: MetadataQuery): IndexedTitle | null {
    if (ENTRY_POSITION.test(query.title)) {
      return null;
    }
    return (
      findByKeys(index, query) ??
      findByYearInTitle(index, query) ??
      findByCountrySuffix(index, query) ??
      null
    );
  }

  return {
    titleCount: index.titleCount,
    findByQuery,
    findById: publicId => index.titleByPublicId.get(publicId) ?? null,
  };
}

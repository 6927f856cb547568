import type {Database} from 'better-sqlite3';
import type {MetadataQuery} from '../../src/types/metadata';
import {getYearDifference, MAX_YEAR_DIFFERENCE} from './yearDifference';
import {createTitleKeys} from './titleKeys';

interface CatalogMatch {
  publicId: string;
  /** The upstream address. */
  posterUrl: string | null;
  /** The upstream address. */
  trailerUrl: string | null;
  /** The other fields of MetadataRecord, serialized by the build. */
  detailsJson: string;
}

export interface Catalog {
  titleCount: number;
  findByQuery(query: MetadataQuery): CatalogMatch | null;
  findById(publicId: string): CatalogMatch | null;
  close(): void;
}

type KeyRow = [titleId: number, year: number | null, score: number];
type TitleRow = [
  publicId: string,
  posterUrl: string | null,
  trailerUrl: string | null,
  detailsJson: string,
];

interface Candidate {
  titleId?: number;
  yearDifference: number;
  score: number;
}

const NO_CANDIDATE: Candidate = {yearDifference: Infinity, score: 0};

/** The app names an entry without a name by its position in the playlist. */
const ENTRY_POSITION = /^#\d+$/;

export function createCatalog(database: Database): Catalog {
  // Candidates are ranked in JavaScript: IN and ORDER BY each build a temporary
  // table, which doubles the time of a lookup.
  const selectKeyRows = database
    .prepare<[string, string], KeyRow>(
      'SELECT title_id, year, score FROM title_keys WHERE key = ? AND kind = ?',
    )
    .raw();
  const selectTitleId = database
    .prepare<[string], number>(
      'SELECT title_id FROM public_ids WHERE public_id = ?',
    )
    .pluck();
  const selectTitle = database
    .prepare<[number], TitleRow>(
      'SELECT public_id, poster_url, trailer_url, details_json FROM titles WHERE id = ?',
    )
    .raw();
  const countTitles = database.prepare('SELECT count(*) FROM titles').pluck();

  function readTitle(titleId: number | undefined): CatalogMatch | null {
    const row = titleId === undefined ? undefined : selectTitle.get(titleId);
    if (!row) {
      return null;
    }
    const [publicId, posterUrl, trailerUrl, detailsJson] = row;
    return {publicId, posterUrl, trailerUrl, detailsJson};
  }

  /** The nearest year wins, then the highest score. */
  function findCandidate(key: string, {year, kind}: MetadataQuery): Candidate {
    let best = NO_CANDIDATE;
    for (const [titleId, titleYear, score] of selectKeyRows.all(key, kind)) {
      const yearDifference = year ? getYearDifference(year, titleYear) : 0;
      const comparison =
        yearDifference - best.yearDifference || best.score - score;
      if (yearDifference <= MAX_YEAR_DIFFERENCE && comparison < 0) {
        best = {titleId, yearDifference, score};
      }
    }
    return best;
  }

  /**
   * The loose key wins only with a nearer year, so "The Batman" without a year
   * selects that movie and not the more popular "Batman".
   */
  function findByKeys(query: MetadataQuery): CatalogMatch | null {
    const {strictKey, looseKey} = createTitleKeys(query.title);
    const strict = findCandidate(strictKey, query);
    if (strict.yearDifference === 0 || looseKey === strictKey) {
      return readTitle(strict.titleId);
    }
    const loose = findCandidate(looseKey, query);
    const best = loose.yearDifference < strict.yearDifference ? loose : strict;
    return readTitle(best.titleId);
  }

  function findByQuery(query: MetadataQuery): CatalogMatch | null {
    if (ENTRY_POSITION.test(query.title)) {
      return null;
    }
    const match = findByKeys(query);
    if (match || query.year === undefined) {
      return match;
    }
    // A name such as "Wonder Woman 1984" is parsed as a title and a year.
    return findByKeys({
      title: `${query.title} ${query.year}`,
      kind: query.kind,
    });
  }

  return {
    titleCount: Number(countTitles.get()),
    findByQuery,
    findById: publicId => readTitle(selectTitleId.get(publicId)),
    close: () => database.close(),
  };
}

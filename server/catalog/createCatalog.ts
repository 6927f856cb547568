import type {Database} from 'better-sqlite3';
import type {MetadataQuery} from '../../src/types/metadata';
import {createTitleKeys} from './titleKeys';
import {MAX_YEAR_DIFFERENCE} from './yearDifference';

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

type TitleRow = [
  publicId: string,
  posterUrl: string | null,
  trailerUrl: string | null,
  detailsJson: string,
];

/** The app names an entry without a name by its position in the playlist. */
const ENTRY_POSITION = /^#\d+$/;

const SELECT_TITLE =
  'SELECT public_id, poster_url, trailer_url, details_json FROM titles';

/** Selects the title with the highest score for one key. */
function createCandidateSql(
  keyParameter: string,
  maxYearDifference: number,
): string {
  return `(SELECT title_id FROM title_keys
    WHERE key = ${keyParameter} AND kind = :kind
      AND (:year IS NULL OR abs(year - :year) <= ${maxYearDifference})
    ORDER BY score DESC)`;
}

// The loose key wins only with a nearer year, so "The Batman" without a year
// selects that movie and not the more popular "Batman".
const SELECT_BY_KEYS = `${SELECT_TITLE} WHERE id = coalesce(
  ${createCandidateSql(':strictKey', 0)},
  ${createCandidateSql(':looseKey', 0)},
  ${createCandidateSql(':strictKey', MAX_YEAR_DIFFERENCE)},
  ${createCandidateSql(':looseKey', MAX_YEAR_DIFFERENCE)})`;

const SELECT_BY_PUBLIC_ID = `${SELECT_TITLE}
  WHERE id = (SELECT title_id FROM public_ids WHERE public_id = ?)`;

function convertRow(row: TitleRow | undefined): CatalogMatch | null {
  if (!row) {
    return null;
  }
  const [publicId, posterUrl, trailerUrl, detailsJson] = row;
  return {publicId, posterUrl, trailerUrl, detailsJson};
}

export function createCatalog(database: Database): Catalog {
  const selectByKeys = database.prepare<object, TitleRow>(SELECT_BY_KEYS).raw();
  const selectByPublicId = database
    .prepare<[string], TitleRow>(SELECT_BY_PUBLIC_ID)
    .raw();
  const countTitles = database.prepare('SELECT count(*) FROM titles').pluck();

  function findByKeys({title, year, kind}: MetadataQuery): CatalogMatch | null {
    const {strictKey, looseKey} = createTitleKeys(title);
    return convertRow(
      selectByKeys.get({strictKey, looseKey, kind, year: year ?? null}),
    );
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
    findById: publicId => convertRow(selectByPublicId.get(publicId)),
    close: () => database.close(),
  };
}

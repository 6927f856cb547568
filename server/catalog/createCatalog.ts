import type {Database} from 'better-sqlite3';
import type {MetadataQuery, MetadataRecord} from '../../src/types/metadata';
import {MAX_YEAR_DIFFERENCE} from './catalogTitle';
import {createTitleKeys} from './titleKeys';
import {LOOSE_KEY_WEIGHT} from './writeCatalog';

interface CatalogMatch {
  publicId: string;
  /** posterUrl and trailerUrl are the upstream addresses. */
  record: MetadataRecord;
}

export interface Catalog {
  titleCount: number;
  findByQuery(query: MetadataQuery): CatalogMatch | null;
  findById(publicId: string): CatalogMatch | null;
  close(): void;
}

type TitleRow = [publicId: string, recordJson: string];

const SELECT_BY_KEYS = `
  SELECT public_id, record FROM titles WHERE id = (
    SELECT title_id FROM title_keys
    WHERE key IN (:strictKey, :looseKey) AND kind = :kind
      AND (:year IS NULL OR abs(year - :year) <= ${MAX_YEAR_DIFFERENCE})
    ORDER BY
      abs(year - :year),
      score * iif(key = :strictKey, 1, ${LOOSE_KEY_WEIGHT}) DESC,
      title_id
    LIMIT 1
  )`;

const SELECT_BY_ID = `
  SELECT public_id, record FROM titles
  WHERE id = (SELECT title_id FROM public_ids WHERE public_id = ?)`;

function parseRow(row: TitleRow | undefined): CatalogMatch | null {
  if (!row) {
    return null;
  }
  const [publicId, recordJson] = row;
  return {publicId, record: JSON.parse(recordJson) as MetadataRecord};
}

export function createCatalog(database: Database): Catalog {
  const selectByKeys = database.prepare<object, TitleRow>(SELECT_BY_KEYS).raw();
  const selectById = database.prepare<[string], TitleRow>(SELECT_BY_ID).raw();
  const countTitles = database.prepare('SELECT count(*) FROM titles').pluck();

  function findByKeys({title, year, kind}: MetadataQuery): CatalogMatch | null {
    const {strictKey, looseKey} = createTitleKeys(title);
    return parseRow(
      selectByKeys.get({strictKey, looseKey, kind, year: year ?? null}),
    );
  }

  function findByQuery(query: MetadataQuery): CatalogMatch | null {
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
    findById: publicId => parseRow(selectById.get(publicId)),
    close: () => database.close(),
  };
}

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
    close() {
      preferred.close();
      fallback.close();
    },
  };
}

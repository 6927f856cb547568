import type {Database} from 'better-sqlite3';
import type {TitleKind} from '../../src/types/library';
import {appendToList} from '../appendToList';

export interface IndexedTitle {
  id: number;
  publicId: string;
  year: number | null;
  countryCode: string | null;
  /** The upstream address. */
  posterUrl: string | null;
  /** The upstream address. */
  trailerUrl: string | null;
  /** MetadataRecord without the two addresses, serialized by the build. */
  detailsJson: string;
}

export interface CatalogIndex {
  titleCount: number;
  /** Each list is in descending order of score. */
  titlesByKey: Record<TitleKind, Map<string, IndexedTitle[]>>;
  titleByPublicId: Map<string, IndexedTitle>;
}

type KeyRow = {kind: TitleKind; key: string; titleId: number};
type PublicIdRow = {publicId: string; titleId: number};

const SELECT_TITLES = `
  SELECT id, public_id AS publicId, year, country_code AS countryCode,
    poster_url AS posterUrl, trailer_url AS trailerUrl,
    details_json AS detailsJson
  FROM titles`;
const SELECT_KEYS = `
  SELECT kind, key, title_id AS titleId FROM title_keys
  ORDER BY key, kind, score DESC, title_id`;
const SELECT_PUBLIC_IDS =
  'SELECT public_id AS publicId, title_id AS titleId FROM public_ids';

/** Reads the whole catalog into memory, so that a lookup runs no SQL. */
export function readCatalogIndex(database: Database): CatalogIndex {
  function selectRows<Row>(sql: string): Iterable<Row> {
    return database.prepare<[], Row>(sql).iterate();
  }

  const titleById = new Map<number, IndexedTitle>();
  for (const title of selectRows<IndexedTitle>(SELECT_TITLES)) {
    titleById.set(title.id, title);
  }

  function getTitle(titleId: number): IndexedTitle {
    const title = titleById.get(titleId);
    if (!title) {
      throw new Error(`title_id ${titleId} is not in the titles table`);
    }
    return title;
  }

  const index: CatalogIndex = {
    titleCount: titleById.size,
    titlesByKey: {movie: new Map(), show: new Map()},
    titleByPublicId: new Map(),
  };
  for (const {kind, key, titleId} of selectRows<KeyRow>(SELECT_KEYS)) {
    appendToList(index.titlesByKey[kind], key, getTitle(titleId));
  }
  for (const {publicId, titleId} of selectRows<PublicIdRow>(
    SELECT_PUBLIC_IDS,
  )) {
    index.titleByPublicId.set(publicId, getTitle(titleId));
  }
  return index;
}

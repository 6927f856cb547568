import type {Database} from 'better-sqlite3';
import type {TitleKind} from '../../src/types/library';
import {appendToList} from '../appendToList';

export interface IndexedTitle {
  publicId: string;
  year: number | null;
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

type TitleRow = [
  id: number,
  publicId: string,
  year: number | null,
  posterUrl: string | null,
  trailerUrl: string | null,
  detailsJson: string,
];
type KeyRow = [kind: TitleKind, key: string, titleId: number];
type PublicIdRow = [publicId: string, titleId: number];

const SELECT_TITLES =
  'SELECT id, public_id, year, poster_url, trailer_url, details_json FROM titles';
const SELECT_KEYS =
  'SELECT kind, key, title_id FROM title_keys ORDER BY key, kind, score DESC, title_id';
const SELECT_PUBLIC_IDS = 'SELECT public_id, title_id FROM public_ids';

/** Reads the whole catalog into memory, so that a lookup runs no SQL. */
export function readCatalogIndex(database: Database): CatalogIndex {
  function selectRows<Row>(sql: string): Iterable<Row> {
    return database.prepare<[], Row>(sql).raw().iterate();
  }

  const titleById = new Map<number, IndexedTitle>();
  for (const row of selectRows<TitleRow>(SELECT_TITLES)) {
    const [id, publicId, year, posterUrl, trailerUrl, detailsJson] = row;
    titleById.set(id, {publicId, year, posterUrl, trailerUrl, detailsJson});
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
  for (const [kind, key, titleId] of selectRows<KeyRow>(SELECT_KEYS)) {
    appendToList(index.titlesByKey[kind], key, getTitle(titleId));
  }
  for (const [publicId, titleId] of selectRows<PublicIdRow>(
    SELECT_PUBLIC_IDS,
  )) {
    index.titleByPublicId.set(publicId, getTitle(titleId));
  }
  return index;
}

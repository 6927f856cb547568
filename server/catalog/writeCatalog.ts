import type {Database} from 'better-sqlite3';
import type {CatalogTitle} from './catalogTitle';
import {
  createLooseKey,
  createStrictKey,
  transliterateUmlauts,
} from './titleKeys';

/** Increase when the tables or the title keys change. */
export const CATALOG_VERSION = 2;

// A key's score is the title's popularity times these weights. "Godfather" then
// selects "The Godfather" over an obscure movie with exactly that name, while
// "Suicide Squad" does not select "The Suicide Squad".
const LOOSE_KEY_WEIGHT = 0.1;
const ALIAS_WEIGHT = 0.2;

const SCHEMA = `
  CREATE TABLE titles (
    id INTEGER PRIMARY KEY,
    public_id TEXT NOT NULL,
    year INTEGER,
    country_code TEXT,
    poster_url TEXT,
    trailer_url TEXT,
    details_json TEXT NOT NULL
  );
  CREATE TABLE public_ids (
    public_id TEXT PRIMARY KEY,
    title_id INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE title_keys (
    key TEXT NOT NULL,
    kind TEXT NOT NULL,
    title_id INTEGER NOT NULL,
    score REAL NOT NULL,
    PRIMARY KEY (key, kind, score DESC, title_id)
  ) WITHOUT ROWID;
  PRAGMA user_version = ${CATALOG_VERSION};
`;

function getKeyWeights({names, aliases}: CatalogTitle): Map<string, number> {
  const weights = new Map<string, number>();
  function addKey(key: string, weight: number): void {
    if (key !== '' && weight > (weights.get(key) ?? 0)) {
      weights.set(key, weight);
    }
  }
  const spellings = [...names, ...aliases].flatMap(name => [
    name,
    transliterateUmlauts(name),
  ]);
  for (const name of new Set(spellings)) {
    const weight = names.includes(name) ? 1 : ALIAS_WEIGHT;
    addKey(createStrictKey(name), weight);
    addKey(createLooseKey(name), weight * LOOSE_KEY_WEIGHT);
  }
  return weights;
}

/** Creates and fills the catalog tables in an empty database. */
export function writeCatalog(database: Database, titles: CatalogTitle[]): void {
  database.exec(SCHEMA);
  const insertTitle = database.prepare(
    'INSERT INTO titles VALUES (?, ?, ?, ?, ?, ?, ?)',
  );
  const insertPublicId = database.prepare(
    'INSERT OR IGNORE INTO public_ids VALUES (?, ?)',
  );
  const insertKey = database.prepare(
    'INSERT INTO title_keys VALUES (?, ?, ?, ?)',
  );
  database.transaction(() => {
    for (const [titleId, title] of titles.entries()) {
      const {publicIds, kind, countryCode, popularity, record} = title;
      const {posterUrl, trailerUrl, ...details} = record;
      insertTitle.run(
        titleId,
        publicIds[0],
        record.year,
        countryCode,
        posterUrl && new URL(posterUrl).href,
        trailerUrl,
        JSON.stringify(details),
      );
      for (const publicId of publicIds) {
        insertPublicId.run(publicId, titleId);
      }
      for (const [key, weight] of getKeyWeights(title)) {
        insertKey.run(key, kind, titleId, popularity * weight);
      }
    }
  })();
}

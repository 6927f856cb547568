/**
 * An item is a channel, movie or show, shared by all playlists that have its
 * content_key. It outlives a refresh, so its id is its first-added order.
 *
 * Everything else that a parse produces belongs to an import_id. A refresh
 * writes a new import, points the playlist at it and deletes the previous one.
 */
const CREATE_LIBRARY = [
  `CREATE TABLE playlists (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    import_id INTEGER NOT NULL,
    name TEXT NOT NULL,
    source_url TEXT,
    base_url TEXT,
    display_file_name TEXT,
    stored_file_name TEXT NOT NULL,
    added_at INTEGER NOT NULL,
    refreshed_at INTEGER NOT NULL,
    report TEXT NOT NULL,
    last_failure TEXT
  )`,
  `CREATE TABLE items (
    id INTEGER PRIMARY KEY,
    content_key TEXT NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    folded_name TEXT NOT NULL,
    lookup_title TEXT, -- NULL when metadata is requested by name
    channel_group TEXT,
    year INTEGER,
    language TEXT,
    meta_status TEXT NOT NULL DEFAULT 'pending',
    meta_expires_at INTEGER NOT NULL DEFAULT 0,
    poster_url TEXT,
    rating REAL,
    genres TEXT NOT NULL DEFAULT '[]',
    release_year INTEGER,
    genre_mask INTEGER NOT NULL DEFAULT 0, -- getGenreMask(genres)
    filter_year INTEGER, -- coalesce(release_year, year)
    rating_order REAL NOT NULL DEFAULT 1 -- coalesce(-rating, 1)
  )`,
  'CREATE UNIQUE INDEX items_by_content_key ON items (content_key)',
  // One index per sort order. Each covers the columns of a TitleFilter.
  `CREATE INDEX items_by_name
    ON items (kind, folded_name, id, filter_year, rating_order, genre_mask, genres)`,
  `CREATE INDEX items_by_rating
    ON items (kind, rating_order, folded_name, id, filter_year, genre_mask, genres)`,
  `CREATE INDEX items_by_id
    ON items (kind, id, filter_year, rating_order, genre_mask, genres, meta_status)`,
  `CREATE INDEX items_by_genre
    ON items (kind, genre_mask, filter_year, rating_order, genres)`,
  // folded_name is already tokenized, and 'ascii' splits it at spaces only.
  `CREATE VIRTUAL TABLE item_search USING fts5 (
    folded_name, content = items, content_rowid = id,
    tokenize = ascii, prefix = '1 2', columnsize = 0
  )`,
  // An import appends one contiguous range of ids, in file order.
  `CREATE TABLE entries (
    id INTEGER PRIMARY KEY,
    episode_key TEXT,
    season INTEGER,
    episode INTEGER,
    episode_name TEXT,
    quality TEXT,
    stream_url TEXT NOT NULL,
    http_headers TEXT
  )`,
  // A run is a range of entries of one item, so entries needs no index.
  // logo_url is not in items because it can hold credentials.
  `CREATE TABLE entry_runs (
    import_id INTEGER NOT NULL,
    item_id INTEGER NOT NULL,
    first_entry_id INTEGER NOT NULL,
    last_entry_id INTEGER NOT NULL,
    language TEXT,
    logo_url TEXT,
    PRIMARY KEY (import_id, item_id, first_entry_id)
  ) WITHOUT ROWID`,
  `CREATE VIEW item_entries AS
    SELECT import_id, item_id, language, entries.*
    FROM entry_runs
    CROSS JOIN entries ON id BETWEEN first_entry_id AND last_entry_id`,
  // The group whose name is NULL holds every channel of the import.
  `CREATE TABLE item_groups (
    id INTEGER PRIMARY KEY,
    import_id INTEGER NOT NULL,
    kind TEXT NOT NULL,
    name TEXT,
    item_count INTEGER NOT NULL DEFAULT 0,
    UNIQUE (import_id, kind, name)
  )`,
  `CREATE TABLE group_members (
    group_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    item_id INTEGER NOT NULL,
    PRIMARY KEY (group_id, position)
  ) WITHOUT ROWID`,
  'CREATE TABLE installation (id TEXT NOT NULL)',
];

/** MIGRATIONS[n] upgrades schema version n to n + 1. Append; never edit. */
export const MIGRATIONS: readonly (readonly string[])[] = [CREATE_LIBRARY];

import {createReadStream} from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {parse} from 'csv-parse';
import unbzip2 from 'unbzip2-stream';

/** The tables that a build reads, with the columns that it requires. */
export const OMDB_TABLES = {
  all_casts: ['movie_id', 'person_id', 'job_id', 'position'],
  all_categories: ['id', 'parent_id'],
  all_episodes: ['id', 'date', 'series_id'],
  all_movie_aliases_iso: [
    'movie_id',
    'name',
    'language_iso_639_1',
    'official_translation',
  ],
  all_movies: ['id', 'name', 'date'],
  all_people: ['id', 'name'],
  all_seasons: ['id', 'date', 'parent_id'],
  all_series: ['id', 'name', 'date'],
  all_votes: ['movie_id', 'vote_average', 'votes_count'],
  image_ids: ['image_id', 'object_id', 'object_type', 'image_version'],
  movie_abstracts_en: ['movie_id', 'abstract'],
  movie_categories: ['movie_id', 'category_id'],
  movie_links: ['source', 'key', 'movie_id', 'language_iso_639_1'],
  trailers: ['key', 'movie_id', 'language_iso_639_1', 'source'],
} as const;

const NULL_MARKER = '\\N';

type TableName = keyof typeof OMDB_TABLES;

/** A null value is an empty string. */
export type TableRow<Name extends TableName> = Record<
  (typeof OMDB_TABLES)[Name][number],
  string
>;

export async function readTable<Name extends TableName>(
  directory: string,
  tableName: Name,
  onRow: (row: TableRow<Name>) => void,
): Promise<void> {
  async function consumeRows(
    rows: AsyncIterable<Record<string, string>>,
  ): Promise<void> {
    let rowCount = 0;
    for await (const row of rows) {
      for (const column of OMDB_TABLES[tableName]) {
        if (row[column] === undefined) {
          throw new Error(`Column ${column} is missing`);
        }
        if (row[column] === NULL_MARKER) {
          row[column] = '';
        }
      }
      onRow(row as TableRow<Name>);
      rowCount++;
    }
    if (rowCount === 0) {
      throw new Error('The table has no rows');
    }
  }

  const filePath = path.join(directory, `${tableName}.csv.bz2`);
  try {
    await pipeline(
      createReadStream(filePath),
      unbzip2(),
      parse({columns: true, escape: '\\'}),
      consumeRows,
    );
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}`, {cause});
  }
}

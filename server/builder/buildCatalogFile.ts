import {existsSync} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import type {CatalogTitle} from '../catalog/catalogTitle';
import {writeCatalog} from '../catalog/writeCatalog';
import {readCuratedRecords} from '../sources/curated';
import {readOmdbTitles} from '../sources/omdb/readOmdbTitles';
import type {SourceTitle} from '../sources/sourceTitle';
import {readTvmazeTitles} from '../sources/tvmaze';
import {readWikipediaTitles} from '../sources/wikipedia/readWikipediaTitles';
import {writeAtomically} from '../writeAtomically';
import {mergeSources} from './mergeSources';

/** By subdirectory of the source directory. */
const SOURCE_READERS = {
  wikipedia: readWikipediaTitles,
  tvmaze: readTvmazeTitles,
  omdb: readOmdbTitles,
};

interface BuildOptions {
  sourceDirectory: string;
  /** A later directory's fields replace an earlier one's. */
  curatedDirectories: string[];
  outputPath: string;
  log: (message: string) => void;
}

async function readOpenTitles({
  sourceDirectory,
  log,
}: BuildOptions): Promise<SourceTitle[]> {
  const titleLists: SourceTitle[][] = [];
  for (const [sourceName, readTitles] of Object.entries(SOURCE_READERS)) {
    const directory = path.join(sourceDirectory, sourceName);
    log(`Reading ${directory}`);
    const titles = existsSync(directory) ? await readTitles(directory) : [];
    if (titles.length === 0) {
      throw new Error(
        `No titles in ${directory} (run "npm run catalog:download")`,
      );
    }
    log(`  ${titles.length} titles`);
    titleLists.push(titles);
  }
  return titleLists.flat();
}

/** Returns the titles that it wrote. */
export async function buildCatalogFile(
  options: BuildOptions,
): Promise<CatalogTitle[]> {
  const {curatedDirectories, outputPath, log} = options;
  const curatedRecords = (
    await Promise.all(curatedDirectories.map(readCuratedRecords))
  ).flat();
  const openTitles = await readOpenTitles(options);

  log(`Merging with ${curatedRecords.length} curated records`);
  const titles = mergeSources(curatedRecords, openTitles);

  log(`Writing ${outputPath}`);
  await writeAtomically(outputPath, temporaryPath => {
    const database = new Database(temporaryPath);
    try {
      writeCatalog(database, titles);
    } finally {
      database.close();
    }
  });
  return titles;
}

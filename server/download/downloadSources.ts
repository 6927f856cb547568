import {mkdir, readdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {OMDB_TABLES} from '../sources/omdb/readTable';
import {readTvmazeIndex} from '../sources/tvmaze';
import {
  createDownloader,
  type DownloadContext,
  type Downloader,
} from './createDownloader';

const STAGING_DIRECTORY_NAME = '.incomplete';
const FIRST_WIKIPEDIA_DECADE = 1900;
const LAST_WIKIPEDIA_DECADE = 2020;

interface DownloadOptions extends DownloadContext {
  outputDirectory: string;
  baseUrls: {omdb: string; wikipedia: string; tvmaze: string};
  /** TVmaze's index has no cast, which costs one request per show. */
  castShowCount: number;
}

async function downloadOmdb(downloader: Downloader): Promise<void> {
  for (const tableName of Object.keys(OMDB_TABLES)) {
    await downloader.downloadFile(`${tableName}.csv.bz2`);
  }
}

async function downloadWikipedia(downloader: Downloader): Promise<void> {
  for (
    let decade = FIRST_WIKIPEDIA_DECADE;
    decade <= LAST_WIKIPEDIA_DECADE;
    decade += 10
  ) {
    await downloader.downloadFile(`movies-${decade}s.json`);
  }
}

async function downloadTvmaze(
  downloader: Downloader,
  castShowCount: number,
): Promise<void> {
  await downloader.downloadFile('shows?page=0', 'shows-page-0.json');
  // The first 404 marks the end of the index.
  let pageIndex = 1;
  while (
    await downloader.downloadOptionalFile(
      `shows?page=${pageIndex}`,
      `shows-page-${pageIndex}.json`,
    )
  ) {
    pageIndex++;
  }

  const shows = await readTvmazeIndex(downloader.directory);
  shows.sort((first, second) => second.weight - first.weight);
  for (const {id} of shows.slice(0, castShowCount)) {
    await downloader.downloadOptionalFile(
      `shows/${id}?embed=cast`,
      `show-${id}.json`,
    );
  }
}

async function moveFiles(
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  await mkdir(targetDirectory, {recursive: true});
  for (const fileName of await readdir(sourceDirectory)) {
    await rename(
      path.join(sourceDirectory, fileName),
      path.join(targetDirectory, fileName),
    );
  }
}

/**
 * Files stay in a staging directory until all have arrived, so a build never
 * reads a partial index. After an interruption, the next call requests only the
 * missing files; after a success, it downloads current copies of all.
 */
export async function downloadSources(options: DownloadOptions): Promise<void> {
  const {outputDirectory, baseUrls, castShowCount} = options;
  const stagingDirectory = path.join(outputDirectory, STAGING_DIRECTORY_NAME);

  function createSourceDownloader(name: keyof typeof baseUrls): Downloader {
    return createDownloader(
      baseUrls[name],
      path.join(stagingDirectory, name),
      options,
    );
  }

  await downloadOmdb(createSourceDownloader('omdb'));
  await downloadWikipedia(createSourceDownloader('wikipedia'));
  await downloadTvmaze(createSourceDownloader('tvmaze'), castShowCount);

  for (const name of Object.keys(baseUrls)) {
    await moveFiles(
      path.join(stagingDirectory, name),
      path.join(outputDirectory, name),
    );
  }
  await rm(stagingDirectory, {recursive: true});
}

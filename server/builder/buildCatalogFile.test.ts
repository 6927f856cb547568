import {cpSync, readdirSync, readFileSync, rmSync, truncateSync} from 'node:fs';
import path from 'node:path';
import {
  OMDB_FIXTURE_DIRECTORY,
  TVMAZE_SHOW,
  WIKIPEDIA_MOVIE,
  writeJsonFile,
} from '../../test/support/catalogSources';
import {createTemporaryDirectory} from '../../test/support/createTemporaryDirectory';
import {startTestBackend} from '../../test/support/startTestBackend';
import {buildCatalogFile} from './buildCatalogFile';
import {formatCoverage} from './formatCoverage';

const SHOW_PATH = '/meta?title=night+ferry&kind=show';

function createBuildOptions() {
  const sourceDirectory = createTemporaryDirectory();
  cpSync(OMDB_FIXTURE_DIRECTORY, path.join(sourceDirectory, 'omdb'), {
    recursive: true,
  });
  writeJsonFile(
    'movies-2010s.json',
    [WIKIPEDIA_MOVIE],
    path.join(sourceDirectory, 'wikipedia'),
  );
  writeJsonFile(
    'shows-page-0.json',
    [TVMAZE_SHOW],
    path.join(sourceDirectory, 'tvmaze'),
  );
  return {
    sourceDirectory,
    curatedDirectories: [],
    outputPath: path.join(createTemporaryDirectory(), 'new', 'catalog.sqlite'),
    log: jest.fn(),
  };
}

test('the server answers from a built file with merged fields', async () => {
  const options = createBuildOptions();
  await buildCatalogFile(options);
  const backend = await startTestBackend({catalogPath: options.outputPath});

  expect(await backend.fetchRecord(SHOW_PATH)).toMatchObject({
    year: 2015,
    rating: 8.2,
    cast: ['Ben Support', 'Ada Lead'],
    sources: [
      {name: 'TVmaze', license: 'CC BY-SA 4.0'},
      {name: 'omdb.org', license: 'CC BY 2.0 DE'},
    ],
  });
});

test('extra records are served together with a built file', async () => {
  const options = createBuildOptions();
  await buildCatalogFile(options);
  const backend = await startTestBackend({catalogPath: options.outputPath});

  expect(await backend.fetchRecord()).toMatchObject({title: 'Example Film'});
});

test('a running server keeps its catalog during a rebuild', async () => {
  const options = createBuildOptions();
  await buildCatalogFile(options);
  const backend = await startTestBackend({catalogPath: options.outputPath});
  const record = {kind: 'show', title: 'Night Ferry', year: 2015, rating: 1};

  await buildCatalogFile({
    ...options,
    curatedDirectories: [writeJsonFile('own.json', [record])],
  });

  const restartedBackend = await startTestBackend({
    catalogPath: options.outputPath,
  });
  expect(await backend.fetchRecord(SHOW_PATH)).toMatchObject({rating: 8.2});
  expect(await restartedBackend.fetchRecord(SHOW_PATH)).toMatchObject({
    rating: 1,
  });
});

test('a build leaves no temporary file', async () => {
  const options = createBuildOptions();

  await buildCatalogFile(options);

  expect(readdirSync(path.dirname(options.outputPath))).toEqual([
    'catalog.sqlite',
  ]);
});

test.each([
  ['omdb/all_votes.csv.bz2', 60],
  ['omdb/all_votes.csv.bz2', 0],
  ['tvmaze/shows-page-0.json', 60],
])(
  '%s truncated to %i bytes fails and keeps the previous catalog',
  async (fileName, byteCount) => {
    const options = createBuildOptions();
    await buildCatalogFile(options);
    const expectedBytes = readFileSync(options.outputPath);
    const filePath = path.join(options.sourceDirectory, fileName);
    truncateSync(filePath, byteCount);

    await expect(buildCatalogFile(options)).rejects.toThrow(filePath);

    expect(readFileSync(options.outputPath).equals(expectedBytes)).toBe(true);
  },
);

test('a missing source names the download command', async () => {
  const options = createBuildOptions();
  rmSync(path.join(options.sourceDirectory, 'tvmaze'), {recursive: true});

  await expect(buildCatalogFile(options)).rejects.toThrow('catalog:download');
});

test.each([
  ['tvmaze', 'shows-page-2.json', 1],
  ['wikipedia', 'movies-1990s.json', 2000],
])(
  'a gap in the %s files fails the build',
  async (sourceName, fileName, missingNumber) => {
    const options = createBuildOptions();
    writeJsonFile(fileName, [], path.join(options.sourceDirectory, sourceName));

    await expect(buildCatalogFile(options)).rejects.toThrow(
      `numbered ${missingNumber} is missing`,
    );
  },
);

test.each(['Sex Film Subgenre', 'Unrated Erotica'])(
  'the adult movie "%s" is omitted',
  async title => {
    const titles = await buildCatalogFile(createBuildOptions());

    expect(titles.map(({record}) => record.title)).not.toContain(title);
  },
);

test('coverage is reported per field', async () => {
  const table = formatCoverage(await buildCatalogFile(createBuildOptions()));

  expect(table.replace(/ +/g, ' ')).toContain(
    'titles year plot genres cast posterUrl rating trailerUrl\nAll movies 5 80.0% 40.0% 40.0% 40.0% 40.0% 20.0% 20.0%',
  );
});

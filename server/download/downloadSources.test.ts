import {readdirSync, readFileSync} from 'node:fs';
import type {ServerResponse} from 'node:http';
import path from 'node:path';
import {
  OMDB_FIXTURE_DIRECTORY,
  TVMAZE_SHOW,
  WIKIPEDIA_MOVIE,
} from '../../test/support/catalogSources';
import {createTemporaryDirectory} from '../../test/support/createTemporaryDirectory';
import {startLoopbackServer} from '../../test/support/startLoopbackServer';
import {buildCatalogFile} from '../builder/buildCatalogFile';
import {downloadSources} from './downloadSources';

const LAST_PAGE_PATH = '/shows?page=2';
const TVMAZE_BODIES: Record<string, unknown> = {
  '/shows?page=0': [TVMAZE_SHOW],
  '/shows?page=1': [],
  [LAST_PAGE_PATH]: [{...TVMAZE_SHOW, id: 8, name: 'Day Ferry', weight: 99}],
  '/shows/8?embed=cast': {
    id: 8,
    _embedded: {cast: [{person: {name: 'Di Star'}}]},
  },
};

type Failure = (response: ServerResponse) => void;

/** Fails the first attempt and all 4 retries. */
function createPersistentFailure() {
  return Array<Failure>(5).fill(response => response.writeHead(500).end());
}

function getSourceBody(urlPath: string) {
  if (urlPath.endsWith('.bz2')) {
    return readFileSync(path.join(OMDB_FIXTURE_DIRECTORY, urlPath));
  }
  return JSON.stringify(
    urlPath.endsWith('.json') ? [WIKIPEDIA_MOVIE] : TVMAZE_BODIES[urlPath],
  );
}

/** Each of `failures` replaces one response to failingPath. Time is simulated. */
async function startSourceServer(
  failures: Failure[] = [],
  failingPath = LAST_PAGE_PATH,
) {
  let nowMs = 0;
  const requests: {urlPath: string; timeMs: number}[] = [];
  const {origin} = await startLoopbackServer(
    ({url: urlPath = ''}, response) => {
      requests.push({urlPath, timeMs: nowMs});
      const sendFailure = urlPath === failingPath && failures.shift();
      if (sendFailure) {
        sendFailure(response);
        return;
      }
      const body = getSourceBody(urlPath);
      response.writeHead(body ? 200 : 404).end(body);
    },
  );
  const outputDirectory = createTemporaryDirectory();

  function runDownload() {
    return downloadSources({
      outputDirectory,
      baseUrls: {omdb: origin, wikipedia: `${origin}/`, tvmaze: origin},
      castShowCount: 1,
      sleep: async durationMs => {
        nowMs += durationMs;
      },
      log: jest.fn(),
    });
  }
  return {runDownload, requests, outputDirectory};
}

test('the downloaded files build a catalog, with cast for the most popular show', async () => {
  const {runDownload, outputDirectory} = await startSourceServer();

  await runDownload();

  const titles = await buildCatalogFile({
    sourceDirectory: outputDirectory,
    curatedDirectories: [],
    outputPath: path.join(outputDirectory, 'catalog.sqlite'),
    log: jest.fn(),
  });
  expect(titles.map(title => title.record)).toContainEqual(
    expect.objectContaining({title: 'Day Ferry', cast: ['Di Star']}),
  );
});

test('no 10 s window has more than 20 requests', async () => {
  const {runDownload, requests} = await startSourceServer();

  await runDownload();

  const windowCounts = requests.map(
    first =>
      requests.filter(
        ({timeMs}) => timeMs >= first.timeMs && timeMs <= first.timeMs + 10_000,
      ).length,
  );
  expect(requests.length).toBeGreaterThan(20);
  expect(Math.max(...windowCounts)).toBeLessThanOrEqual(20);
});

test('a 429 is retried after its Retry-After', async () => {
  const {runDownload, requests} = await startSourceServer([
    response => response.writeHead(429, {'retry-after': 45}).end(),
  ]);

  await runDownload();

  const [first, second] = requests.filter(
    ({urlPath}) => urlPath === LAST_PAGE_PATH,
  );
  expect(Number(second?.timeMs) - Number(first?.timeMs)).toBe(45_000);
});

test.each<[string, Failure]>([
  ['a server error', response => response.writeHead(503).end()],
  [
    'an HTML page',
    response =>
      response.writeHead(200, {'content-type': 'text/html'}).end('<p>'),
  ],
  [
    'a truncated body',
    response => response.write('[{', () => response.destroy()),
  ],
])('%s is retried and not saved', async (_name, failure) => {
  const {runDownload, outputDirectory} = await startSourceServer([failure]);

  await runDownload();

  const filePath = path.join(outputDirectory, 'tvmaze', 'shows-page-2.json');
  expect(readFileSync(filePath, 'utf8')).toBe(getSourceBody(LAST_PAGE_PATH));
});

test('a failed download leaves only the staging directory', async () => {
  const {runDownload, outputDirectory} = await startSourceServer(
    createPersistentFailure(),
  );

  await expect(runDownload()).rejects.toThrow(LAST_PAGE_PATH);

  expect(readdirSync(outputDirectory)).toEqual(['.incomplete']);
});

test('a run after a failed download resumes at the missing file', async () => {
  const {runDownload, requests, outputDirectory} = await startSourceServer(
    createPersistentFailure(),
  );
  await expect(runDownload()).rejects.toThrow(LAST_PAGE_PATH);
  requests.length = 0;

  await runDownload();

  expect(requests.map(({urlPath}) => urlPath)).toEqual([
    LAST_PAGE_PATH,
    '/shows?page=3',
    '/shows/8?embed=cast',
  ]);
  expect(readdirSync(outputDirectory)).toEqual(['omdb', 'tvmaze', 'wikipedia']);
});

test('a run after a complete download requests every file again', async () => {
  const {runDownload, requests} = await startSourceServer();
  await runDownload();
  const requestCount = requests.length;

  await runDownload();

  expect(requests).toHaveLength(2 * requestCount);
});

test('a required file that does not exist fails with its URL', async () => {
  const {runDownload} = await startSourceServer(
    [response => response.writeHead(404).end()],
    '/all_votes.csv.bz2',
  );
  await expect(runDownload()).rejects.toThrow(
    'all_votes.csv.bz2: HTTP status 404',
  );
});

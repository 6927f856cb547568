import {spawnSync} from 'node:child_process';
import {truncateSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {MAX_PLAYLIST_BYTES} from '../src/services/playlist/limits';
import {createTemporaryDirectory} from '../test/support/createTemporaryDirectory';

const FILE_NAME = 'home.m3u';

let directory: string;

beforeEach(() => {
  directory = createTemporaryDirectory();
  writeFileSync(
    path.join(directory, FILE_NAME),
    '#EXTM3U\n#EXTINF:-1,Heat (1995)\nheat.mkv',
  );
});

/** Runs the script as npm does when it is called in `directory`. */
function runInspector(...commandArguments: string[]) {
  const scriptPath = require.resolve('./inspectPlaylist');
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...commandArguments],
    {encoding: 'utf8', env: {...process.env, INIT_CWD: directory}},
  );
}

test('prints entries with resolved URLs', () => {
  const {status, stdout} = runInspector(
    FILE_NAME,
    '--source-url',
    'http://example.com/all.m3u',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    skippedLines: 0,
    entries: [
      {
        kind: 'movie',
        title: 'Heat',
        year: 1995,
        streamUrl: 'http://example.com/heat.mkv',
      },
    ],
  });
});

test('prints the reason for a refused playlist', () => {
  truncateSync(path.join(directory, FILE_NAME), MAX_PLAYLIST_BYTES + 1);
  const {status, stdout} = runInspector(FILE_NAME);
  expect(status).toBe(1);
  expect(JSON.parse(stdout).error).toBe('tooLarge');
});

test.each([
  ['Expected 1 FILE argument', []],
  ['no such file', ['missing.m3u']],
  ['not a regular file', ['.']],
  ['Unknown option', [FILE_NAME, '--url']],
  ['--source-url must be', [FILE_NAME, '--source-url', 'example']],
])('reports "%s" with the usage', (message, commandArguments) => {
  const {status, stderr} = runInspector(...commandArguments);
  expect(status).toBe(2);
  expect(stderr).toContain(message);
  expect(stderr).toContain('Usage:');
});

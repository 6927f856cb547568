import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MAX_PLAYLIST_BYTES} from '../src/services/playlist/limits';

const directory = mkdtempSync(path.join(tmpdir(), 'cueshelf-inspect-'));
const filePath = path.join(directory, 'home.m3u');

function runInspector(...commandArguments: string[]) {
  const scriptPath = require.resolve('./inspectPlaylist');
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...commandArguments],
    {encoding: 'utf8'},
  );
}

beforeEach(() =>
  writeFileSync(filePath, '#EXTM3U\n#EXTINF:-1,Heat (1995)\nheat.mkv'),
);
afterAll(() => rmSync(directory, {recursive: true}));

describe('playlist:inspect', () => {
  it('prints entries with resolved URLs', () => {
    const {status, stdout} = runInspector(
      filePath,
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

  it('prints the reason for a refused playlist', () => {
    truncateSync(filePath, MAX_PLAYLIST_BYTES + 1);
    const {status, stdout} = runInspector(filePath);
    expect(status).toBe(1);
    expect(JSON.parse(stdout).error).toBe('tooLarge');
  });

  it.each([
    ['Expected 1 FILE argument', []],
    ['no such file', [path.join(directory, 'missing.m3u')]],
    ['not a regular file', [directory]],
    ['Unknown option', [filePath, '--url']],
    ['--source-url must be', [filePath, '--source-url', 'example']],
  ])('reports "%s" with the usage', (message, commandArguments) => {
    const {status, stderr} = runInspector(...commandArguments);
    expect(status).toBe(2);
    expect(stderr).toContain(message);
    expect(stderr).toContain('Usage:');
  });
});

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {createTemporaryDirectory} from '../test/support/createTemporaryDirectory';
import {registerCleanup} from '../test/support/registerCleanup';

function spawnMain(environment: Record<string, string> = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'main.ts')],
    {
      env: {PORT: '0', ...environment},
    },
  );
  registerCleanup(() => child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const exitPromise = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));
  return {child, exitPromise};
}

async function waitForUrl(stdout: Readable) {
  return /http:\S+/.exec(String(await once(stdout, 'data')))?.[0];
}

test('the process exits with code 0 on SIGTERM', async () => {
  const {child, exitPromise} = spawnMain();
  await fetch(`${await waitForUrl(child.stdout)}/health`);

  child.kill('SIGTERM');

  expect(await exitPromise).toMatchObject({exitCode: 0});
});

test('the process logs no request', async () => {
  const {child, exitPromise} = spawnMain();
  const url = await waitForUrl(child.stdout);

  const response = await fetch(`${url}/meta?title=Casablanca&kind=movie`);
  await fetch(`${url}/meta?title=Casablanca`);
  await fetch(`${url}/t/Casablanca`);
  child.kill('SIGTERM');

  expect(response.status).toBe(200);
  expect((await exitPromise).output).not.toContain('Casablanca');
});

test('a CATALOG_PATH that does not exist stops the process', async () => {
  const catalogPath = path.join(createTemporaryDirectory(), 'missing.sqlite');
  const {exitPromise} = spawnMain({CATALOG_PATH: catalogPath});
  expect(await exitPromise).toEqual({
    exitCode: 1,
    output: expect.stringContaining(catalogPath),
  });
});

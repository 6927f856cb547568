import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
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

test('the process logs no request and exits cleanly on SIGTERM', async () => {
  const {child, exitPromise} = spawnMain();
  const [url] = /http:\S+/.exec(String(await once(child.stdout, 'data'))) ?? [];

  const response = await fetch(`${url}/meta?title=Casablanca&kind=movie`);
  await fetch(`${url}/meta?title=Casablanca`);
  await fetch(`${url}/t/Casablanca`);
  child.kill('SIGTERM');

  expect(response.status).toBe(200);
  expect(await exitPromise).toEqual({
    exitCode: 0,
    output: expect.not.stringContaining('Casablanca'),
  });
});

test('a CATALOG_PATH that does not exist stops the process', async () => {
  const catalogPath = path.join(createTemporaryDirectory(), 'missing.sqlite');
  const {exitPromise} = spawnMain({CATALOG_PATH: catalogPath});
  expect(await exitPromise).toEqual({
    exitCode: 1,
    output: expect.stringContaining(catalogPath),
  });
});

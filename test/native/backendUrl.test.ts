import {execFileSync} from 'node:child_process';
import {transformFileSync} from '@babel/core';
import {resolveProjectPath} from './projectFiles';

function compileAdapter(envName: string, backendUrl: string | undefined) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    CUESHELF_BACKEND_URL: backendUrl,
  });
  return transformFileSync(
    resolveProjectPath('src/adapters/getBackendUrl.ts'),
    {envName},
  )?.code;
}

function readMetroCacheVersion(backendUrl: string) {
  return execFileSync(
    process.execPath,
    ['--print', 'require("./metro.config").cacheVersion'],
    {
      cwd: resolveProjectPath('.'),
      encoding: 'utf8',
      env: {...process.env, CUESHELF_BACKEND_URL: backendUrl},
    },
  );
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['https://backend.test', 'https://backend.test'],
  [' https://backend.test/api/ ', 'https://backend.test/api'],
])('a release inlines %j as %j', (backendUrl, expectedUrl) => {
  expect(compileAdapter('production', backendUrl)).toContain(
    `"${expectedUrl}"`,
  );
});

test.each([undefined, ''])(
  'a release with the address %j fails',
  backendUrl => {
    expect(() => compileAdapter('production', backendUrl)).toThrow(
      'CUESHELF_BACKEND_URL is not set',
    );
  },
);

test.each([
  'backend.test',
  'backend.test:8787',
  'https://user:secret@backend.test',
  'https://backend.test/?key=1',
])('the invalid address %s fails', backendUrl => {
  expect(() => compileAdapter('production', backendUrl)).toThrow(
    'must be an http or https URL',
  );
});

test('a debug build needs no address', () => {
  expect(compileAdapter('development', undefined)).not.toContain(
    '__BACKEND_URL__',
  );
});

test("another address invalidates Metro's transform cache", () => {
  expect(readMetroCacheVersion('https://first.test')).not.toBe(
    readMetroCacheVersion('https://second.test'),
  );
});

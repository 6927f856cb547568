import {resolve} from 'node:path';
import {findExcludedSources} from './checkBundles';

test.each([
  'dev/preview/main.tsx',
  'test/fakes/FakeClock.ts',
  'server/main.ts',
  'src/App.test.tsx',
])('reports %s', path => {
  expect(findExcludedSources([resolve(path)])).toEqual([path]);
});

test.each([
  'src/App.tsx',
  'modules/device/src/NativeCueshelfDevice.ts',
  'node_modules/library/dev/index.js',
])('accepts %s', path => {
  expect(findExcludedSources([resolve(path)])).toEqual([]);
});

import path from 'node:path';
import {findExcludedSources} from './checkBundles';

test.each([
  'dev/preview/main.tsx',
  'test/fakes/FakeClock.ts',
  'server/main.ts',
  'src/App.test.tsx',
])('reports %s', filePath => {
  expect(findExcludedSources([path.resolve(filePath)])).toEqual([filePath]);
});

test.each([
  'src/App.tsx',
  'modules/device/src/NativeCueshelfDevice.ts',
  'node_modules/library/dev/index.js',
])('accepts %s', filePath => {
  expect(findExcludedSources([path.resolve(filePath)])).toEqual([]);
});

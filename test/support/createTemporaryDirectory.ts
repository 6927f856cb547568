import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {registerCleanup} from './registerCleanup';

/** Returns an empty directory that is deleted after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'cueshelf-'));
  registerCleanup(() => rmSync(directory, {recursive: true, force: true}));
  return directory;
}

import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Passes `task` an empty directory, which is deleted when `task` settles. */
export async function runInTemporaryDirectory<Result>(
  task: (directory: string) => Result | Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'cueshelf-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, {recursive: true});
  }
}

import {randomUUID} from 'node:crypto';
import {mkdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';

/** `outputPath` keeps its previous content unless `writeFile` succeeds. */
export async function writeAtomically(
  outputPath: string,
  writeFile: (temporaryPath: string) => Promise<void> | void,
): Promise<void> {
  const temporaryPath = `${outputPath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(outputPath), {recursive: true});
  try {
    await writeFile(temporaryPath);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, {force: true});
  }
}

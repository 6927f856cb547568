import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import type {z} from 'zod';

export async function readJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  try {
    // TextDecoder drops the byte order mark that some editors write.
    const decoder = new TextDecoder('utf-8', {fatal: true});
    return schema.parse(JSON.parse(decoder.decode(await readFile(filePath))));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}`, {cause});
  }
}

/** Reads the files that match `fileNamePattern`, in file name order. */
export async function readJsonFiles<Value>(
  directory: string,
  fileNamePattern: RegExp,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const values: Value[] = [];
  for (const fileName of (await readdir(directory)).sort()) {
    if (fileNamePattern.test(fileName)) {
      values.push(await readJsonFile(path.join(directory, fileName), schema));
    }
  }
  return values;
}

/**
 * Like readJsonFiles, but refuses a sequence with a gap. `fileNamePattern`
 * captures a number, which increases by `step` from one file to the next.
 */
export async function readJsonFileSequence<Value>(
  directory: string,
  fileNamePattern: RegExp,
  step: number,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const fileNumbers = (await readdir(directory))
    .flatMap(fileName => fileNamePattern.exec(fileName)?.[1] ?? [])
    .map(Number);
  const lastNumber = Math.max(...fileNumbers);
  const missingNumber = fileNumbers
    .map(fileNumber => fileNumber + step)
    .find(
      nextNumber =>
        nextNumber < lastNumber && !fileNumbers.includes(nextNumber),
    );
  if (missingNumber !== undefined) {
    throw new Error(
      `The file numbered ${missingNumber} is missing from ${directory} (run "npm run catalog:download")`,
    );
  }
  return readJsonFiles(directory, fileNamePattern, schema);
}

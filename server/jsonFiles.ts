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

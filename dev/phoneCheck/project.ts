import {execFile} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const GENERATED_DIRECTORY_NAMES = ['build', 'node_modules'];

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns stdout. On failure, the error's message contains stderr. */
export async function runCommand(
  executable: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const {stdout} = await promisify(execFile)(executable, commandArguments, {
    env: {...process.env, ...environment},
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function listModuleDirectories(): string[] {
  return readdirSync('modules', {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => join('modules', entry.name));
}

/** An app-local module supports each platform that it has a directory for. */
export function listModulePlatforms(moduleDirectory: string): Platform[] {
  return PLATFORMS.filter(platform =>
    existsSync(join(moduleDirectory, platform)),
  );
}

/** Lists files recursively, without build output. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, {withFileTypes: true}).flatMap(entry => {
    const path = join(directory, entry.name);
    if (entry.isDirectory()) {
      return GENERATED_DIRECTORY_NAMES.includes(entry.name)
        ? []
        : listFiles(path, extension);
    }
    return entry.name.endsWith(extension) ? [path] : [];
  });
}

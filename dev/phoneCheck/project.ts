import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORY_NAMES = ['build', 'node_modules'];

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export function listModuleDirectories(): string[] {
  return readdirSync('modules', {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => path.join('modules', entry.name));
}

/** An app-local module supports each platform that it has a directory for. */
export function listModulePlatforms(moduleDirectory: string): Platform[] {
  return PLATFORMS.filter(platform =>
    existsSync(path.join(moduleDirectory, platform)),
  );
}

/** Lists files recursively, without build output. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, {withFileTypes: true}).flatMap(entry => {
    const filePath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      return GENERATED_DIRECTORY_NAMES.includes(entry.name)
        ? []
        : listFiles(filePath, extension);
    }
    return entry.name.endsWith(extension) ? [filePath] : [];
  });
}

import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import {
  listModulePlatforms,
  PLATFORMS,
  runCommand,
  type Platform,
} from './project';

const LOCAL_VERSION_PREFIX = 'file:';

const packageSchema = z.object({
  dependencies: z.record(z.string(), z.string()),
});
const configSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({platforms: z.record(z.string(), z.unknown())}),
  ),
});

function listExpectedPlatforms(
  name: string,
  version: string,
): readonly Platform[] {
  if (version.startsWith(LOCAL_VERSION_PREFIX)) {
    return listModulePlatforms(version.slice(LOCAL_VERSION_PREFIX.length));
  }
  const hasNativeCode = readdirSync(join('node_modules', name)).some(fileName =>
    fileName.endsWith('.podspec'),
  );
  return hasNativeCode && name !== 'react-native' ? PLATFORMS : [];
}

export async function checkAutolinking(): Promise<string[]> {
  const {dependencies} = packageSchema.parse(
    JSON.parse(readFileSync('package.json', 'utf8')),
  );
  const config = configSchema.parse(
    JSON.parse(await runCommand('react-native', ['config'])),
  );
  return Object.entries(dependencies).flatMap(([name, version]) =>
    listExpectedPlatforms(name, version)
      .filter(platform => !config.dependencies[name]?.platforms[platform])
      .map(platform => `${name} is not autolinked on ${platform}`),
  );
}

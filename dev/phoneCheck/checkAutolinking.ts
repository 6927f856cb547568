import {readdirSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {dependencies} from '../../package.json';
import {runProcess} from '../node/runProcess';
import {listModulePlatforms, PLATFORMS, type Platform} from './project';

const LOCAL_VERSION_PREFIX = 'file:';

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
  const hasNativeCode = readdirSync(path.join('node_modules', name)).some(
    fileName => fileName.endsWith('.podspec'),
  );
  return hasNativeCode && name !== 'react-native' ? PLATFORMS : [];
}

export async function checkAutolinking(): Promise<string[]> {
  const config = configSchema.parse(
    JSON.parse(await runProcess('react-native', ['config'])),
  );
  return Object.entries(dependencies).flatMap(([name, version]) =>
    listExpectedPlatforms(name, version)
      .filter(platform => !config.dependencies[name]?.platforms[platform])
      .map(platform => `${name} is not autolinked on ${platform}`),
  );
}

import {readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {readJsonFile} from '../../server/jsonFiles';
import {runProcess} from '../node/runProcess';
import {PLATFORMS, type Platform} from './project';

const ENTRY_FILE = 'index.js';
const BACKEND_URL = 'https://backend.invalid';
const EXCLUDED_SOURCE_PATTERN = /^(bench|dev|server|test)\/|^src\/.*\.test\./;
const HERMESC_DIRECTORIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

const sourceMapSchema = z.object({
  sources: z
    .array(z.string())
    .refine(
      paths => paths.includes(path.resolve(ENTRY_FILE)),
      `sources lacks the absolute path of ${ENTRY_FILE}`,
    ),
});

/** Returns the project-relative paths that a release must not contain. */
export function findExcludedSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .map(filePath => path.relative('.', filePath))
    .filter(filePath => EXCLUDED_SOURCE_PATTERN.test(filePath));
}

async function compileBytecode(bundlePath: string): Promise<void> {
  const host = `${process.platform}-${process.arch}`;
  const binaryDirectory = HERMESC_DIRECTORIES[host];
  if (!binaryDirectory) {
    console.warn(`hermesc was not run: hermes-compiler has no ${host} binary`);
    return;
  }
  const packageDirectory = path.dirname(require.resolve('hermes-compiler'));
  await runProcess(
    path.join(packageDirectory, 'hermesc', binaryDirectory, 'hermesc'),
    ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath],
  );
}

async function checkBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<string[]> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  await runProcess(
    'react-native',
    [
      'bundle',
      `--entry-file=${ENTRY_FILE}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {CUESHELF_BACKEND_URL: BACKEND_URL},
  );
  await compileBytecode(bundlePath);

  const {sources} = await readJsonFile(sourceMapPath, sourceMapSchema);
  const errors = findExcludedSources(sources).map(
    filePath => `The ${platform} bundle contains ${filePath}`,
  );
  if (!readFileSync(bundlePath, 'utf8').includes(BACKEND_URL)) {
    errors.push(`The ${platform} bundle lacks CUESHELF_BACKEND_URL`);
  }
  return errors;
}

export async function checkBundles(outputDirectory: string): Promise<string[]> {
  const errors: string[] = [];
  // Sequential, because Metro already uses every core.
  for (const platform of PLATFORMS) {
    errors.push(...(await checkBundle(platform, outputDirectory)));
  }
  return errors;
}

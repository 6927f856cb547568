import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import {findMissingMethods} from './methodSignatures';
import {
  listFiles,
  listModuleDirectories,
  listModulePlatforms,
  runCommand,
  type Platform,
} from './project';

const LAYOUTS = {
  ios: {
    generatedDirectory: 'build/generated/ios',
    generatedExtension: '.h',
    handwrittenExtension: '.mm',
  },
  android: {
    generatedDirectory: 'android/app/build/generated',
    generatedExtension: '.java',
    handwrittenExtension: '.kt',
  },
};

const classNamesSchema = z.record(z.string(), z.string()).optional();
const packageSchema = z.object({
  codegenConfig: z.object({
    android: z.object({javaPackageName: z.string()}).optional(),
    ios: z
      .object({
        modulesProvider: classNamesSchema,
        componentProvider: classNamesSchema,
      })
      .optional(),
  }),
});

function readSources(directory: string, extension: string): string {
  return listFiles(directory, extension)
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
}

/** Returns the declarations that codegenConfig refers to by name. */
function listConfiguredDeclarations(
  moduleDirectory: string,
  platform: Platform,
): string[] {
  const {android, ios} = packageSchema.parse(
    JSON.parse(readFileSync(join(moduleDirectory, 'package.json'), 'utf8')),
  ).codegenConfig;
  if (platform === 'android') {
    return android ? [`package ${android.javaPackageName}`] : [];
  }
  return Object.values({
    ...ios?.modulesProvider,
    ...ios?.componentProvider,
  }).map(className => `@implementation ${className}`);
}

async function checkModule(
  moduleDirectory: string,
  platform: Platform,
  outputDirectory: string,
): Promise<string[]> {
  await runCommand('react-native', [
    'codegen',
    `--path=${moduleDirectory}`,
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--source=library',
  ]);
  const layout = LAYOUTS[platform];
  const sourceDirectory = join(moduleDirectory, platform);
  const generatedSource = readSources(
    join(outputDirectory, layout.generatedDirectory),
    layout.generatedExtension,
  );
  const handwrittenSource = readSources(
    sourceDirectory,
    layout.handwrittenExtension,
  );
  return [
    ...findMissingMethods(platform, generatedSource, handwrittenSource),
    ...listConfiguredDeclarations(moduleDirectory, platform).filter(
      declaration => !handwrittenSource.includes(declaration),
    ),
  ].map(declaration => `${sourceDirectory} lacks ${declaration}`);
}

export async function checkCodegen(outputDirectory: string): Promise<string[]> {
  const errors: string[] = [];
  for (const moduleDirectory of listModuleDirectories()) {
    for (const platform of listModulePlatforms(moduleDirectory)) {
      errors.push(
        ...(await checkModule(
          moduleDirectory,
          platform,
          join(outputDirectory, moduleDirectory),
        )),
      );
    }
  }
  return errors;
}

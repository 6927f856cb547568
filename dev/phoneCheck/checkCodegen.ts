import {readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {readJsonFile} from '../../server/jsonFiles';
import {runProcess} from '../node/runProcess';
import {findMissingMethods} from './methodSignatures';
import {
  listFiles,
  listModuleDirectories,
  listModulePlatforms,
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
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join('\n');
}

/** Returns the declarations that codegenConfig refers to by name. */
async function listConfiguredDeclarations(
  moduleDirectory: string,
  platform: Platform,
): Promise<string[]> {
  const {codegenConfig} = await readJsonFile(
    path.join(moduleDirectory, 'package.json'),
    packageSchema,
  );
  const {android, ios} = codegenConfig;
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
  await runProcess('react-native', [
    'codegen',
    `--path=${moduleDirectory}`,
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--source=library',
  ]);
  const layout = LAYOUTS[platform];
  const sourceDirectory = path.join(moduleDirectory, platform);
  const generatedSource = readSources(
    path.join(outputDirectory, layout.generatedDirectory),
    layout.generatedExtension,
  );
  const handwrittenSource = readSources(
    sourceDirectory,
    layout.handwrittenExtension,
  );
  const declarations = await listConfiguredDeclarations(
    moduleDirectory,
    platform,
  );
  return [
    ...findMissingMethods(platform, generatedSource, handwrittenSource),
    ...declarations.filter(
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
          path.join(outputDirectory, moduleDirectory),
        )),
      );
    }
  }
  return errors;
}

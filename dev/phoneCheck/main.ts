import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAutolinking} from './checkAutolinking';
import {checkBundles} from './checkBundles';
import {checkCodegen} from './checkCodegen';
import {checkSyntax} from './checkSyntax';

/** Returns one message per error. */
type Check = (outputDirectory: string) => string[] | Promise<string[]>;

const CHECKS = new Map<string, Check>([
  ['syntax', checkSyntax],
  ['autolinking', checkAutolinking],
  ['codegen', checkCodegen],
  ['bundles', checkBundles],
]);
const CHECK_NAMES = [...CHECKS.keys()];

async function runCheck(name: string): Promise<string[]> {
  const check = CHECKS.get(name);
  if (!check) {
    return [`Unknown check. Expected one of: ${CHECK_NAMES.join(', ')}`];
  }
  const outputDirectory = mkdtempSync(join(tmpdir(), 'cueshelf-phone-check-'));
  try {
    return await check(outputDirectory);
  } catch (error) {
    return [String(error)];
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

async function runChecks(names: string[]): Promise<void> {
  for (const name of names) {
    console.log(`Checking ${name}`);
    const errors = await runCheck(name);
    if (errors.length > 0) {
      console.error(errors.map(error => `  ${error}`).join('\n'));
      process.exitCode = 1;
    } else {
      console.log('  passed');
    }
  }
}

const requestedNames = process.argv.slice(2);
void runChecks(requestedNames.length > 0 ? requestedNames : CHECK_NAMES);

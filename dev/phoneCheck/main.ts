import {describeError} from '../../server/describeError';
import {runCommand} from '../../server/runCommand';
import {runInTemporaryDirectory} from '../node/runInTemporaryDirectory';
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
  try {
    return await runInTemporaryDirectory(check);
  } catch (error) {
    return [describeError(error)];
  }
}

runCommand(async () => {
  const requestedNames = process.argv.slice(2);
  for (const name of requestedNames.length > 0 ? requestedNames : CHECK_NAMES) {
    console.log(`Checking ${name}`);
    const errors = await runCheck(name);
    if (errors.length > 0) {
      console.error(errors.map(error => `  ${error}`).join('\n'));
      process.exitCode = 1;
    } else {
      console.log('  passed');
    }
  }
});

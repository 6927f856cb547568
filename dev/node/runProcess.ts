import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns stdout. On failure, the error's message contains stderr. */
export async function runProcess(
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

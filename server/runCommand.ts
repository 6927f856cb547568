import {describeError} from './describeError';

/** Reports a failure as a message and exit code 1, without a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    // Setting exitCode would wait for any server that `command` has started.
    process.exit(1);
  });
}

import {z} from 'zod';

/** Joins the messages of an error and its causes. */
export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return `\n${z.prettifyError(error)}`;
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause
    ? `${error.message}: ${describeError(error.cause)}`
    : error.message;
}

/** Reports a failure as a message and exit code 1, without a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
}

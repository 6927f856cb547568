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

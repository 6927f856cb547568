import {existsSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {secondsToMilliseconds} from 'date-fns/secondsToMilliseconds';
import {describeError} from '../describeError';
import {USER_AGENT} from '../userAgent';
import {writeAtomically} from '../writeAtomically';

/** TVmaze allows 20 requests in 10 s; the other sources use the same interval. */
const REQUEST_INTERVAL_MS = 550;
const REQUEST_TIMEOUT_MS = 300_000;
const RETRY_DELAYS_MS = [2000, 10_000, 30_000, 60_000];

export interface DownloadContext {
  sleep: (durationMs: number) => Promise<void>;
  log: (message: string) => void;
}

export interface Downloader {
  directory: string;
  /** Resolves to false when the server answers 404. */
  downloadOptionalFile(urlPath: string, fileName: string): Promise<boolean>;
  downloadFile(urlPath: string, fileName?: string): Promise<void>;
}

class StatusError extends Error {
  readonly isRetryable: boolean;
  readonly retryAfterMs: number;

  constructor({status, headers}: Response) {
    super(`HTTP status ${status}`);
    this.isRetryable = status === 429 || status >= 500;
    this.retryAfterMs = secondsToMilliseconds(
      Number(headers.get('retry-after')) || 0,
    );
  }
}

/** Resolves to null for a 404. Source files are about 10 MB at most. */
async function fetchBytes(url: string): Promise<Buffer | null> {
  const response = await fetch(url, {
    headers: {'user-agent': USER_AGENT},
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  if (response.status === 404) {
    return null;
  }
  if (response.status !== 200) {
    throw new StatusError(response);
  }
  if (response.headers.get('content-type')?.startsWith('text/html')) {
    throw new Error('The response is an HTML page, not a data file');
  }
  return bytes;
}

async function fetchWithRetries(
  url: string,
  {sleep, log}: DownloadContext,
): Promise<Buffer | null> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await fetchBytes(url);
    } catch (error) {
      const {isRetryable, retryAfterMs} =
        error instanceof StatusError
          ? error
          : {isRetryable: true, retryAfterMs: 0};
      const backoffMs = RETRY_DELAYS_MS[retryCount];
      if (!isRetryable || backoffMs === undefined) {
        throw new Error(`Cannot download ${url}`, {cause: error});
      }
      const delayMs = Math.max(backoffMs, retryAfterMs);
      log(`  ${describeError(error)}; retrying in ${delayMs} ms`);
      await sleep(delayMs);
    }
  }
}

/** Skips files that already exist in `directory`; those are always complete. */
export function createDownloader(
  baseUrl: string,
  directory: string,
  context: DownloadContext,
): Downloader {
  function resolveUrl(urlPath: string): string {
    return `${baseUrl.replace(/\/$/, '')}/${urlPath}`;
  }

  async function downloadOptionalFile(
    urlPath: string,
    fileName: string,
  ): Promise<boolean> {
    const outputPath = path.join(directory, fileName);
    if (existsSync(outputPath)) {
      return true;
    }
    context.log(`Downloading ${resolveUrl(urlPath)}`);
    await context.sleep(REQUEST_INTERVAL_MS);
    const bytes = await fetchWithRetries(resolveUrl(urlPath), context);
    if (bytes) {
      await writeAtomically(outputPath, filePath => writeFile(filePath, bytes));
    }
    return bytes !== null;
  }

  async function downloadFile(
    urlPath: string,
    fileName = urlPath,
  ): Promise<void> {
    if (!(await downloadOptionalFile(urlPath, fileName))) {
      throw new Error(
        `Cannot download ${resolveUrl(urlPath)}: HTTP status 404`,
      );
    }
  }

  return {directory, downloadOptionalFile, downloadFile};
}

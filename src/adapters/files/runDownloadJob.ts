import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';
import type {DownloadRequest} from '../../types/device';
import {deleteIfExists} from './privateDirectory';

/** Longer than the caller's timeout, which reports the cause to the user. */
const NATIVE_TIMEOUT_MS = 300_000;
const PROGRESS_INTERVAL_MS = 100;

type Headers = Record<string, string> | undefined;

export type DownloadJob = Omit<DownloadRequest, 'fileName'> & {path: string};

interface JobResponse {
  statusCode: number;
  expectedBytes: number | null;
  location: string | undefined;
}

function getHeader(headers: Headers, name: string): string | undefined {
  return Object.entries(headers ?? {}).find(
    ([key]) => key.toLowerCase() === name,
  )?.[1];
}

/** The Content-Length of an encoded body differs from the decoded file's size. */
function getExpectedBytes(headers: Headers): number | null {
  const encoding = getHeader(headers, 'content-encoding') ?? 'identity';
  const length = getHeader(headers, 'content-length') ?? '';
  return encoding === 'identity' && /^\d+$/.test(length)
    ? Number(length)
    : null;
}

/** Sends one request. With the patch in patches/, the library follows no redirect. */
export function runDownloadJob({
  url,
  headers,
  path,
  signal,
  onProgress,
}: DownloadJob): Promise<JobResponse> {
  return new Promise((resolve, reject) => {
    const abortError = new Error('signal aborted the download');
    if (signal.aborted) {
      reject(abortError);
      return;
    }

    let expectedBytes: number | null = null;
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: NATIVE_TIMEOUT_MS,
      readTimeout: NATIVE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: event => {
        expectedBytes = getExpectedBytes(event.headers);
        onProgress(0, expectedBytes);
      },
      progress: event => onProgress(event.bytesWritten, expectedBytes),
      // When iOS can resume a lost connection, `promise` never settles.
      resumable: () => reject(new Error('The connection was lost')),
    });

    // `promise` settles only after the next read on Android, or never on iOS.
    function abortJob(): void {
      stopDownload(jobId);
      reject(abortError);
    }

    async function cleanUpJob(): Promise<void> {
      signal.removeEventListener('abort', abortJob);
      // Android can create the file after the caller has deleted it.
      if (signal.aborted) {
        await deleteIfExists(path);
      }
    }

    signal.addEventListener('abort', abortJob);
    promise
      .then(result =>
        resolve({
          statusCode: result.statusCode,
          expectedBytes: getExpectedBytes(result.headers),
          location: getHeader(result.headers, 'location'),
        }),
      )
      .finally(cleanUpJob)
      .catch(reject);
  });
}

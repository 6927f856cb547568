import type {DownloadResponse, Unsubscribe} from '../../types/device';
import {EMPTY_ENTRY_COUNTS, type PlaylistFailure} from '../../types/playlist';
import type {SourceUrl} from '../urls/sourceUrl';
import {MAX_PLAYLIST_BYTES} from './limits';
import type {ImportControls, PlaylistContext} from './playlistContext';
import {PlaylistError, throwIfCanceled} from './PlaylistError';

/** Providers build a large playlist on request, which delays the first byte. */
export const DOWNLOAD_IDLE_TIMEOUT_MS = 60_000;

/** The wording of ENOSPC in Node, Android and Foundation. */
const DISK_FULL_MESSAGE = /ENOSPC|no space left|out of space|enough space/i;

type AbortCode = 'canceled' | 'timeout' | 'tooManyBytes';

interface TransferState {
  abortCode: AbortCode | null;
  hasBodyStarted: boolean;
}

interface DownloadOptions extends ImportControls {
  sourceUrl: SourceUrl;
  fileName: string;
}

/**
 * Resolves to the URL after redirects, or rejects with a PlaylistError. The
 * caller deletes a partial file.
 */
export async function downloadPlaylist(
  context: PlaylistContext,
  options: DownloadOptions,
): Promise<string> {
  throwIfCanceled(options.signal);
  const {statusCode, expectedBytes, finalUrl} = await transferFile(
    context,
    options,
  );
  if (statusCode < 200 || statusCode >= 300) {
    throw new PlaylistError(
      {code: 'httpStatus', statusCode},
      `statusCode is ${statusCode}`,
    );
  }
  const byteCount = await context.files.getSize(options.fileName);
  if (expectedBytes !== null && byteCount < expectedBytes) {
    throw new PlaylistError(
      {code: 'truncated'},
      `byteCount ${byteCount} is below expectedBytes (${expectedBytes})`,
    );
  }
  return finalUrl;
}

/** Sends the request even when offline, since the server can be on the LAN. */
async function transferFile(
  {files, clock, connectivity}: PlaylistContext,
  {sourceUrl, fileName, signal, onProgress}: DownloadOptions,
): Promise<DownloadResponse> {
  const controller = new AbortController();
  const state: TransferState = {abortCode: null, hasBodyStarted: false};

  function abortTransfer(code: AbortCode): void {
    state.abortCode ??= code;
    controller.abort();
  }
  const cancelTransfer = (): void => abortTransfer('canceled');
  const startIdleTimer = (): Unsubscribe =>
    clock.startTimer(() => abortTransfer('timeout'), DOWNLOAD_IDLE_TIMEOUT_MS);
  let cancelIdleTimer = startIdleTimer();

  function handleProgress(
    byteCount: number,
    expectedBytes: number | null,
  ): void {
    if (controller.signal.aborted) {
      return;
    }
    cancelIdleTimer();
    cancelIdleTimer = startIdleTimer();
    state.hasBodyStarted = true;
    if (Math.max(byteCount, expectedBytes ?? 0) > MAX_PLAYLIST_BYTES) {
      abortTransfer('tooManyBytes');
      return;
    }
    const fraction = expectedBytes
      ? Math.min(byteCount / expectedBytes, 1)
      : null;
    onProgress?.({
      ...EMPTY_ENTRY_COUNTS,
      phase: 'download',
      fraction,
      byteCount,
    });
  }

  signal?.addEventListener('abort', cancelTransfer);
  try {
    return await files.download({
      url: sourceUrl.requestUrl,
      headers: sourceUrl.headers,
      fileName,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    // The platform's message is dropped because it can contain the URL.
    throw new PlaylistError(
      classifyTransferError(error, state, connectivity.isConnected()),
    );
  } finally {
    cancelIdleTimer();
    signal?.removeEventListener('abort', cancelTransfer);
  }
}

function classifyTransferError(
  error: unknown,
  {abortCode, hasBodyStarted}: TransferState,
  isConnected: boolean,
): PlaylistFailure {
  if (abortCode === 'canceled' || abortCode === 'tooManyBytes') {
    return {code: abortCode};
  }
  if (DISK_FULL_MESSAGE.test(String(error))) {
    return {code: 'storage'};
  }
  if (!isConnected) {
    return {code: 'offline'};
  }
  return {code: abortCode ?? (hasBodyStarted ? 'truncated' : 'network')};
}

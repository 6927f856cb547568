import {closeSync, mkdirSync, openSync, readSync} from 'node:fs';
import {copyFile, open, readdir, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import type {
  DownloadRequest,
  DownloadResponse,
  Files,
} from '../../src/types/device';

/**
 * Real files in `directory`/files, and real HTTP. Node has no file dialogs, so
 * pickFile reports a cancellation and saveBackup writes into `directory`.
 */
export function createNodeFiles(directory: string): Files {
  const filesDirectory = path.join(directory, 'files');
  mkdirSync(filesDirectory, {recursive: true});

  function getPath(fileName: string): string {
    return path.join(filesDirectory, fileName);
  }

  return {
    download: request => downloadFile(request, getPath(request.fileName)),
    pickFile: () => Promise.resolve({status: 'canceled'}),
    copyFromUri: async (uri, {fileName, maxBytes}) => {
      const sourcePath = fileURLToPath(uri);
      if ((await stat(sourcePath)).size > maxBytes) {
        return {status: 'tooLarge'};
      }
      await copyFile(sourcePath, getPath(fileName));
      return {status: 'copied', displayName: path.basename(sourcePath)};
    },
    getSize: async fileName => (await stat(getPath(fileName))).size,
    readBytes: (fileName, offset, length) =>
      readRange(getPath(fileName), offset, length),
    listFileNames: () => readdir(filesDirectory),
    deleteFile: fileName => rm(getPath(fileName), {force: true}),
    saveBackup: async (suggestedName, text) => {
      await writeFile(path.join(directory, suggestedName), text);
      return 'saved';
    },
  };
}

async function readRange(
  filePath: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  // Resumes in a later task, as a native read does, without a thread switch.
  await setImmediate();
  const descriptor = openSync(filePath, 'r');
  try {
    const bytes = new Uint8Array(length);
    const bytesRead = readSync(descriptor, bytes, 0, length, offset);
    return bytes.subarray(0, bytesRead);
  } finally {
    closeSync(descriptor);
  }
}

async function downloadFile(
  {url, headers, signal, onProgress}: DownloadRequest,
  filePath: string,
): Promise<DownloadResponse> {
  // fetch removes Authorization when a redirect leaves the origin.
  const response = await fetch(url, {headers, signal});
  const contentLength = response.headers.get('content-length');
  const expectedBytes =
    contentLength === null || response.headers.has('content-encoding')
      ? null
      : Number(contentLength);
  const result = {
    statusCode: response.status,
    expectedBytes,
    finalUrl: response.url,
  };
  if (!response.ok) {
    await response.body?.cancel();
    return result;
  }

  onProgress(0, expectedBytes);
  const file = await open(filePath, 'w');
  try {
    let receivedBytes = 0;
    for await (const chunk of response.body ?? []) {
      await file.appendFile(chunk);
      receivedBytes += chunk.length;
      onProgress(receivedBytes, expectedBytes);
    }
  } finally {
    await file.close();
  }
  return result;
}

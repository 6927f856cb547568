import type {
  CopyDestination,
  CopyResult,
  DownloadRequest,
  DownloadResponse,
  Files,
} from '../../src/types/device';

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('playlists', {create: true});
}

async function openFile(fileName: string): Promise<File> {
  const directory = await openDirectory();
  const handle = await directory.getFileHandle(fileName);
  return handle.getFile();
}

async function writeFile(
  fileName: string,
  content: ReadableStream,
): Promise<void> {
  const directory = await openDirectory();
  const handle = await directory.getFileHandle(fileName, {create: true});
  await content.pipeTo(await handle.createWritable());
}

async function listFileNames(): Promise<string[]> {
  const fileNames: string[] = [];
  for await (const fileName of (await openDirectory()).keys()) {
    fileNames.push(fileName);
  }
  return fileNames;
}

/** A phone has no CORS, so the request goes through the preview server. */
async function downloadFile({
  url,
  headers,
  fileName,
  signal,
  onProgress,
}: DownloadRequest): Promise<DownloadResponse> {
  const response = await fetch('/download', {
    method: 'POST',
    body: JSON.stringify({url, headers}),
    signal,
  });
  const sizeHeader = response.headers.get('X-Expected-Bytes');
  const expectedBytes = sizeHeader === null ? null : Number(sizeHeader);
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, controller) => {
      receivedBytes += chunk.length;
      onProgress(receivedBytes, expectedBytes);
      controller.enqueue(chunk);
    },
  });
  if (response.ok && response.body) {
    await writeFile(fileName, response.body.pipeThrough(byteCounter));
  }
  const finalUrl = response.headers.get('X-Final-Url') ?? url;
  return {statusCode: response.status, expectedBytes, finalUrl};
}

function selectFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function pickFile({
  fileName,
  maxBytes,
}: CopyDestination): Promise<CopyResult> {
  const file = await selectFile();
  if (!file) {
    return {status: 'canceled'};
  }
  if (file.size > maxBytes) {
    return {status: 'tooLarge'};
  }
  await writeFile(fileName, file.stream());
  return {status: 'copied', displayName: file.name};
}

/** Files in the browser's origin private file system. */
export function createPreviewFiles(): Files {
  return {
    download: downloadFile,
    pickFile,
    copyFromUri: () =>
      Promise.reject(new Error('A browser receives no "Open with" URIs')),
    getSize: async fileName => (await openFile(fileName)).size,
    readBytes: async (fileName, offset, length) => {
      const file = await openFile(fileName);
      return new Uint8Array(
        await file.slice(offset, offset + length).arrayBuffer(),
      );
    },
    listFileNames,
    deleteFile: async fileName => {
      if ((await listFileNames()).includes(fileName)) {
        await (await openDirectory()).removeEntry(fileName);
      }
    },
    saveBackup: (suggestedName, text) => {
      const link = document.createElement('a');
      link.download = suggestedName;
      link.href = URL.createObjectURL(new Blob([text]));
      link.click();
      return Promise.resolve('saved');
    },
  };
}

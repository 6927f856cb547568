import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {errorCodes, pick, saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {phoneFiles} from './phoneFiles';
import {ensurePrivateDirectory} from './privateDirectory';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest
    .requireActual('../../../test/fakes/fakeReactNativeFs')
    .createFakeReactNativeFs(),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: {allFiles: '*/*'},
}));
jest.mock('cueshelf-device', () => ({
  getDocumentInfo: async () => ({name: 'Home.m3u'}),
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text: string) => Uint8Array.from(Buffer.from(text, 'base64')),
}));

const DESTINATION = {fileName: 'list.m3u', maxBytes: 100};

async function downloadBytes(bytes: number[]) {
  jest.mocked(downloadFile).mockImplementation(({toFile}) => {
    writeFileSync(toFile, Uint8Array.from(bytes));
    const result = {jobId: 1, statusCode: 200, bytesWritten: bytes.length};
    return {jobId: 1, promise: Promise.resolve(result)};
  });
  await phoneFiles.download({
    url: 'http://nas.test/list.m3u',
    headers: {},
    fileName: 'list.m3u',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

describe('stored files', () => {
  test('are in a directory that backups exclude', async () => {
    await downloadBytes([1]);
    const directory = `${DocumentDirectoryPath}/playlists`;
    expect(existsSync(`${directory}/list.m3u`)).toBe(true);
    expect(mkdir).toHaveBeenCalledWith(directory, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('are read by range, without text decoding', async () => {
    await downloadBytes([0x23, 0xc3, 0xff, 0x00]);
    expect(await phoneFiles.readBytes('list.m3u', 1, 2)).toEqual(
      Uint8Array.of(0xc3, 0xff),
    );
  });

  test('report their size in bytes', async () => {
    await downloadBytes([1, 2, 3]);
    expect(await phoneFiles.getSize('list.m3u')).toBe(3);
  });

  test('are listed without the database', async () => {
    writeFileSync(`${await ensurePrivateDirectory('database')}/a.sqlite`, '');
    await downloadBytes([1]);
    expect(await phoneFiles.listFileNames()).toEqual(['list.m3u']);
  });

  test('can be deleted twice', async () => {
    await downloadBytes([1]);
    await phoneFiles.deleteFile('list.m3u');
    await phoneFiles.deleteFile('list.m3u');
    expect(await phoneFiles.listFileNames()).toEqual([]);
  });
});

describe('pickFile', () => {
  test('stores the selection under fileName', async () => {
    const uri =
      Platform.OS === 'ios'
        ? `file://${DocumentDirectoryPath}/Inbox/Home.m3u`
        : 'content://documents/1';
    (pick as jest.Mock).mockResolvedValue([{uri}]);
    jest
      .mocked(copyFile)
      .mockImplementation(async (_, path) => writeFileSync(path, '#'));
    expect(await phoneFiles.pickFile(DESTINATION)).toEqual({
      status: 'copied',
      displayName: 'Home.m3u',
    });
    expect(await phoneFiles.listFileNames()).toEqual(['list.m3u']);
  });

  test.each(Object.values(errorCodes))('reports %s as canceled', async code => {
    jest.mocked(pick).mockRejectedValue({code});
    expect(await phoneFiles.pickFile(DESTINATION)).toEqual({
      status: 'canceled',
    });
  });

  test('rejects with any other picker error', async () => {
    const error = {code: 'NULL_PRESENTER'};
    jest.mocked(pick).mockRejectedValue(error);
    await expect(phoneFiles.pickFile(DESTINATION)).rejects.toBe(error);
  });
});

describe('saveBackup', () => {
  const saveMock = saveDocuments as jest.Mock;

  test('passes the text to the system as a UTF-8 file', async () => {
    let savedText = '';
    saveMock.mockImplementation(async ({sourceUris}) => {
      savedText = readFileSync(fileURLToPath(sourceUris[0]), 'utf8');
      return [{error: null}];
    });
    expect(await phoneFiles.saveBackup('a #1.json', '"巨人"')).toBe('saved');
    expect(savedText).toBe('"巨人"');
  });

  test('deletes its temporary file after a cancellation', async () => {
    saveMock.mockRejectedValue({code: errorCodes.OPERATION_CANCELED});
    expect(await phoneFiles.saveBackup('a.json', '{}')).toBe('canceled');
    expect(existsSync(`${DocumentDirectoryPath}/exports`)).toBe(false);
  });

  test('rejects when the result contains a write error', async () => {
    saveMock.mockResolvedValue([{error: 'No data was copied'}]);
    await expect(phoneFiles.saveBackup('a.json', '{}')).rejects.toThrow(
      'No data was copied',
    );
  });
});

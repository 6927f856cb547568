import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import {dirname} from 'node:path';
import {copyFile, DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import CueshelfDevice from 'cueshelf-device';
import {Platform} from 'react-native';
import {copyDocument} from './copyDocument';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest
    .requireActual('../../../test/fakes/fakeReactNativeFs')
    .createFakeReactNativeFs(),
);
jest.mock('cueshelf-device', () => ({getDocumentInfo: jest.fn()}));

const CONTENT = '#EXTM3U\n';
const SOURCE_PATH = `${DocumentDirectoryPath}/Inbox/Télé 100%.m3u`;
const DESTINATION_PATH = `${DocumentDirectoryPath}/copy.m3u`;
const FILE_URI = `file://${encodeURI(SOURCE_PATH)}`;
const CONTENT_URI = 'content://documents/primary%3Alist.m3u';
const DOCUMENT_URI = Platform.OS === 'ios' ? FILE_URI : CONTENT_URI;

function copySource({uri = DOCUMENT_URI, maxBytes = CONTENT.length} = {}) {
  return copyDocument({uri, destinationPath: DESTINATION_PATH, maxBytes});
}

beforeEach(async () => {
  await fs.mkdir(dirname(SOURCE_PATH), {recursive: true});
  await fs.writeFile(SOURCE_PATH, CONTENT);
  jest
    .mocked(CueshelfDevice.getDocumentInfo)
    .mockResolvedValue({name: 'Télé 100%.m3u', byteCount: CONTENT.length});
  jest
    .mocked(copyFile)
    .mockReset()
    .mockImplementation((source, destination) =>
      fs.copyFile(source === CONTENT_URI ? SOURCE_PATH : source, destination),
    );
});

test('copies a document whose URI is percent-encoded', async () => {
  expect(await copySource()).toEqual({
    status: 'copied',
    displayName: 'Télé 100%.m3u',
  });
  expect(await fs.readFile(DESTINATION_PATH, 'utf8')).toBe(CONTENT);
});

test('refuses a document over maxBytes without copying it', async () => {
  expect(await copySource({maxBytes: 1})).toEqual({status: 'tooLarge'});
  expect(copyFile).not.toHaveBeenCalled();
});

test('deletes an oversized copy whose size was not reported', async () => {
  jest.mocked(CueshelfDevice.getDocumentInfo).mockResolvedValue({});
  expect(await copySource({maxBytes: 1})).toEqual({status: 'tooLarge'});
  expect(existsSync(DESTINATION_PATH)).toBe(false);
});

test('deletes a partial copy after a write error', async () => {
  jest.mocked(copyFile).mockImplementation(async () => {
    await fs.writeFile(DESTINATION_PATH, '#EXT');
    throw new Error('ENOSPC');
  });
  await expect(copySource()).rejects.toThrow('ENOSPC');
  expect(existsSync(DESTINATION_PATH)).toBe(false);
});

test('refuses a URI scheme that the system does not use for documents', async () => {
  const uri = Platform.OS === 'ios' ? CONTENT_URI : FILE_URI;
  await expect(copySource({uri})).rejects.toThrow('uri must start with');
});

test.each([CONTENT.length, 1])(
  'with maxBytes %i, deletes the source only on iOS, where it is a copy',
  async maxBytes => {
    await copySource({maxBytes});
    expect(existsSync(SOURCE_PATH)).toBe(Platform.OS !== 'ios');
  },
);

if (Platform.OS === 'ios') {
  test('keeps a source outside the app container', async () => {
    const externalPath = `${dirname(DocumentDirectoryPath)}-original.m3u`;
    await fs.writeFile(externalPath, CONTENT);
    await copySource({uri: `file://${externalPath}`});
    expect(existsSync(externalPath)).toBe(true);
    await fs.rm(externalPath);
  });
}

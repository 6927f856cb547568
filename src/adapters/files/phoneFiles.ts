import {read, readdir, stat} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'react-native-quick-base64';
import type {CopyDestination, CopyResult, Files} from '../../types/device';
import {copyDocument} from './copyDocument';
import {pickDocumentUri, saveBackup} from './documentPicker';
import {downloadWithRedirects} from './downloadWithRedirects';
import {deleteIfExists, ensurePrivateDirectory} from './privateDirectory';

async function resolvePath(fileName: string): Promise<string> {
  return `${await ensurePrivateDirectory('playlists')}/${fileName}`;
}

async function copyFromUri(
  uri: string,
  {fileName, maxBytes}: CopyDestination,
): Promise<CopyResult> {
  const destinationPath = await resolvePath(fileName);
  return copyDocument({uri, destinationPath, maxBytes});
}

export const phoneFiles: Files = {
  download: async ({fileName, ...request}) =>
    downloadWithRedirects({...request, path: await resolvePath(fileName)}),
  pickFile: async destination => {
    const uri = await pickDocumentUri();
    return uri === null ? {status: 'canceled'} : copyFromUri(uri, destination);
  },
  copyFromUri,
  getSize: async fileName => (await stat(await resolvePath(fileName))).size,
  readBytes: async (fileName, offset, length) =>
    toByteArray(
      await read(await resolvePath(fileName), length, offset, 'base64'),
    ),
  listFileNames: async () => readdir(await ensurePrivateDirectory('playlists')),
  deleteFile: async fileName => deleteIfExists(await resolvePath(fileName)),
  saveBackup,
};

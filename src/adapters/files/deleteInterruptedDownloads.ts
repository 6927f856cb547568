import {
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

const FILE_NAME_PREFIX = 'CFNetworkDownload_';

/**
 * iOS keeps the partial file of a canceled or failed download, and a playlist
 * holds credentials. Call this only while no download is running.
 */
export async function deleteInterruptedDownloads(): Promise<void> {
  for (const fileName of await readdir(TemporaryDirectoryPath)) {
    if (fileName.startsWith(FILE_NAME_PREFIX)) {
      await unlink(`${TemporaryDirectoryPath}/${fileName}`);
    }
  }
}

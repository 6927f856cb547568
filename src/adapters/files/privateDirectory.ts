import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

/**
 * Creates a directory that system backups exclude, and returns its path. On iOS
 * the path changes with each app update, so it must not be stored.
 */
export async function ensurePrivateDirectory(
  name: 'database' | 'exports' | 'playlists',
): Promise<string> {
  const path = `${DocumentDirectoryPath}/${name}`;
  // The option applies to iOS. On Android, the manifest excludes all app data.
  await mkdir(path, {NSURLIsExcludedFromBackupKey: true});
  return path;
}

export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

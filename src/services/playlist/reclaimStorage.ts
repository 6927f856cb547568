import type {StorageContext} from './playlistContext';

/**
 * Frees what a finished transaction no longer needs. It never rejects, because
 * the outcome is already decided; deleteUnreferencedFiles retries at launch.
 */
export async function reclaimStorage(
  {database, files}: StorageContext,
  unreferencedFileNames: string[],
): Promise<void> {
  await Promise.allSettled([
    ...unreferencedFileNames.map(fileName => files.deleteFile(fileName)),
    database.truncateLog(),
  ]);
}

import {utf8ToBytes} from '@noble/hashes/utils.js';
import {lightFormat} from 'date-fns/lightFormat';
import {listPlaylists} from '../../database/playlists';
import type {BackupStores} from '../../types/storeAccess';
import type {PlaylistContext} from '../playlist/playlistContext';
import {BackupError} from './BackupError';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
} from './backupFormat';

interface ExportOptions {
  /** A playlist URL often contains a password. */
  includesPlaylistUrls: boolean;
}

/** Saves a backup file at a location that the user chooses. */
export async function exportBackup(
  {database, files, clock}: PlaylistContext,
  stores: BackupStores,
  {includesPlaylistUrls}: ExportOptions,
): Promise<'saved' | 'canceled'> {
  const playlists = includesPlaylistUrls ? await listPlaylists(database) : [];
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: clock.now(),
    preferences: stores.preferences.getState().value,
    playlists: playlists.flatMap(({name, sourceUrl}) =>
      sourceUrl === null ? [] : [{name, url: sourceUrl}],
    ),
    favorites: [...stores.favorites.getState().records.values()],
    recents: [...stores.recents.getState().records.values()],
    progress: [...stores.progress.getState().records.values()],
    corrections: [...stores.corrections.getState().records.values()],
  };
  const text = JSON.stringify(backup);
  const byteCount = utf8ToBytes(text).length;
  // A file that restore would refuse must not be reported as saved.
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `byteCount ${byteCount} exceeds MAX_BACKUP_BYTES (${MAX_BACKUP_BYTES})`,
    );
  }
  const date = lightFormat(backup.createdAt, 'yyyy-MM-dd');
  return files.saveBackup(`${BACKUP_FORMAT}-${date}.json`, text);
}

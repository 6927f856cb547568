import {listPlaylists} from '../../database/playlists';
import type {Playlist, PlaylistFailure} from '../../types/playlist';
import type {UserRecord} from '../../types/records';
import type {BackupStores, RecordAccess} from '../../types/storeAccess';
import {addPlaylistFromSource} from '../playlist/addPlaylistFromSource';
import type {
  ImportControls,
  PlaylistContext,
} from '../playlist/playlistContext';
import {toPlaylistError} from '../playlist/PlaylistError';
import type {Backup} from './backupFormat';

/** Supplies cancellation and progress reporting to one playlist import. */
type RunImport = (
  importPlaylist: (controls: ImportControls) => Promise<Playlist>,
) => Promise<Playlist>;

export interface PlaylistRestoreResult {
  name: string;
  outcome: 'added' | 'alreadyPresent' | 'canceled' | PlaylistFailure;
}

export interface RestoreReport {
  /** The number of values that were added, replaced or removed. */
  changeCounts: Record<Exclude<keyof BackupStores, 'preferences'>, number>;
  playlists: PlaylistRestoreResult[];
}

async function restoreRecords<Value>(
  store: RecordAccess<Value>,
  records: UserRecord<Value>[],
): Promise<number> {
  const oldRecords = store.getState().records;
  await store.getState().importRecords(records);
  return [...store.getState().records.values()].filter(
    ({hashedKey, value}) =>
      value !== (oldRecords.get(hashedKey)?.value ?? null),
  ).length;
}

async function restorePlaylist(
  context: PlaylistContext,
  {name, url}: Backup['playlists'][number],
  runImport: RunImport,
): Promise<PlaylistRestoreResult['outcome']> {
  try {
    const playlists = await listPlaylists(context.database);
    if (playlists.some(playlist => playlist.sourceUrl === url)) {
      return 'alreadyPresent';
    }
    await runImport(controls =>
      addPlaylistFromSource(context, {
        ...controls,
        name,
        source: {type: 'url', url},
      }),
    );
    return 'added';
  } catch (error) {
    const {failure} = toPlaylistError(error);
    return failure.code === 'canceled' ? 'canceled' : failure;
  }
}

/**
 * Merges a validated backup, newest wins, so repeating it is harmless. Records
 * come first: an unreachable playlist does not affect them or other playlists.
 */
export async function restoreBackup(
  context: PlaylistContext,
  stores: BackupStores,
  backup: Backup,
  runImport: RunImport = importPlaylist => importPlaylist({}),
): Promise<RestoreReport> {
  const changeCounts = {
    favorites: await restoreRecords(stores.favorites, backup.favorites),
    recents: await restoreRecords(stores.recents, backup.recents),
    progress: await restoreRecords(stores.progress, backup.progress),
    corrections: await restoreRecords(stores.corrections, backup.corrections),
  };

  // Before the playlists, so that no title is sent when enrichEnabled is false.
  const preferences = stores.preferences.getState();
  if (backup.preferences.updatedAt > preferences.value.updatedAt) {
    // Only the user's toggle turns Enrich on.
    const enrichEnabled =
      backup.preferences.enrichEnabled && preferences.value.enrichEnabled;
    preferences.setValue({...backup.preferences, enrichEnabled});
  }

  const playlists: PlaylistRestoreResult[] = [];
  for (const playlist of backup.playlists) {
    const isCanceled = playlists.at(-1)?.outcome === 'canceled';
    const outcome = isCanceled
      ? 'canceled'
      : await restorePlaylist(context, playlist, runImport);
    playlists.push({name: playlist.name, outcome});
  }
  return {changeCounts, playlists};
}

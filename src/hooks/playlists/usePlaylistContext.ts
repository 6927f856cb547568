import type {PlaylistContext} from '../../services/playlist/playlistContext';
import {useDatabase, useDependencies} from '../appContexts';

export function usePlaylistContext(): PlaylistContext {
  const {files, clock, connectivity, generateId} = useDependencies();
  return {database: useDatabase(), files, clock, connectivity, generateId};
}

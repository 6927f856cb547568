import type {UseQueryResult} from '@tanstack/react-query';
import {listPlaylists} from '../../database/playlists';
import type {Playlist} from '../../types/playlist';
import {useLibraryQuery} from '../libraryQueries';

export function usePlaylists(): UseQueryResult<Playlist[]> {
  return useLibraryQuery(['playlists'], listPlaylists);
}

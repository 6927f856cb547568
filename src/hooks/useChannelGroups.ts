import type {UseQueryResult} from '@tanstack/react-query';
import {countChannelRows, listChannelGroups} from '../database/channels';
import type {ChannelGroup} from '../types/library';
import {useLibraryQuery} from './libraryQueries';

export interface ChannelGroups {
  groups: ChannelGroup[];
  /** Can be less than the sum over groups: a channel can be in several. */
  channelCount: number;
}

export function useChannelGroups(): UseQueryResult<ChannelGroups> {
  return useLibraryQuery(['channelGroups'], async database => ({
    groups: await listChannelGroups(database),
    channelCount: await countChannelRows(database),
  }));
}

import type {ReactElement} from 'react';
import {ChannelListItem} from '../../components/media/ChannelListItem';
import {usePlaylists} from '../../hooks/playlists/usePlaylists';
import {useFormatters} from '../../hooks/useFormatters';
import {joinDetails} from '../../i18n/formatText';
import type {ChannelRow} from '../../types/library';

interface Props {
  channel: ChannelRow;
  onPress: (channel: ChannelRow) => void;
}

/** Channels of one name differ by group or by playlist, so the row names both. */
export function ChannelResult({channel, onPress}: Props): ReactElement {
  const {formatGroupName} = useFormatters();
  const {data: playlists = []} = usePlaylists();
  const playlistName =
    playlists.length > 1 &&
    playlists.find(({id}) => id === channel.playlistId)?.name;
  return (
    <ChannelListItem
      channel={channel}
      detail={joinDetails(formatGroupName(channel.group), playlistName)}
      isCacheOnly
      onPress={onPress}
    />
  );
}

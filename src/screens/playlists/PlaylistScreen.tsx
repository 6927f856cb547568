import type {ReactElement} from 'react';
import {ScrollScreen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {usePlaylists} from '../../hooks/playlists/usePlaylists';
import type {Playlist} from '../../types/playlist';

interface Props {
  title: string;
  playlistId: string;
  renderContent: (playlist: Playlist) => ReactElement;
}

/** The content is absent while the screen of a deleted playlist animates out. */
export function PlaylistScreen({
  title,
  playlistId,
  renderContent,
}: Props): ReactElement {
  const playlist = usePlaylists().data?.find(({id}) => id === playlistId);
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {playlist && renderContent(playlist)}
    </ScrollScreen>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/base/Icon';
import {ListRow} from '../../components/controls/ListRow';
import {ListCard} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {usePlaylists} from '../../hooks/playlists/usePlaylists';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {joinDetails} from '../../i18n/formatText';
import type {Playlist} from '../../types/playlist';

export function PlaylistsSection(): ReactElement {
  const {t} = useTranslation(['settings', 'playlists', 'common']);
  const navigation = useRootNavigation();
  const {formatTimestamp} = useFormatters();
  const {data: playlists = []} = usePlaylists();

  function formatStatus(playlist: Playlist): string {
    if (playlist.lastFailure) {
      return t('playlistFailed');
    }
    return playlist.sourceType === 'file'
      ? t('playlistFile')
      : t('playlistRefreshed', {time: formatTimestamp(playlist.refreshedAt)});
  }

  return (
    <Section title={t('playlists')}>
      <ListCard>
        {playlists.map(playlist => (
          <ListRow
            key={playlist.id}
            icon={
              playlist.sourceType === 'url' ? 'playlist-play' : 'file-document'
            }
            iconColor="blue"
            label={playlist.name}
            description={joinDetails(
              t('playlists:entryCount', {count: playlist.entryCount}),
              formatStatus(playlist),
            )}
            accessory={
              playlist.lastFailure ? (
                <Icon name="alert-circle" color="error" />
              ) : undefined
            }
            onPress={() =>
              navigation.navigate('PlaylistDetail', {playlistId: playlist.id})
            }
          />
        ))}
        <ListRow
          icon="plus"
          iconColor="accent"
          labelColor="accent"
          label={t('common:actions.addPlaylist')}
          accessory={null}
          onPress={() =>
            navigation.navigate('AddPlaylist', {sourceType: 'url'})
          }
        />
      </ListCard>
    </Section>
  );
}

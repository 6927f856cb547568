import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListCard} from '../../components/layout/Card';
import {InfoRow} from '../../components/layout/InfoRow';
import {PlaylistFailureNotice} from '../../components/playlists/PlaylistFailureNotice';
import {usePlaylists} from '../../hooks/playlists/usePlaylists';
import {joinDetails} from '../../i18n/formatText';
import type {
  PlaylistRestoreResult,
  RestoreReport,
} from '../../services/backup/restoreBackup';
import {spacing} from '../../themes/theme';

const COUNT_NAMES = [
  'favorites',
  'recents',
  'progress',
  'corrections',
] as const;

function PlaylistResultRow({
  name,
  outcome,
}: PlaylistRestoreResult): ReactElement {
  const {t} = useTranslation('privacy');
  if (typeof outcome === 'string') {
    return (
      <InfoRow
        icon="playlist-play"
        iconColor={outcome === 'canceled' ? 'warning' : 'success'}
        title={name}
        detail={t(`restore.playlist.${outcome}`)}
      />
    );
  }
  return (
    <View>
      <InfoRow
        icon="playlist-remove"
        iconColor="error"
        title={name}
        detail={t('restore.playlist.failed')}
      />
      <View style={styles.failure}>
        <PlaylistFailureNotice failure={outcome} />
      </View>
    </View>
  );
}

export function RestoreReportCard({
  report,
}: {
  report: RestoreReport;
}): ReactElement {
  const {t} = useTranslation('privacy');
  const {changeCounts, playlists} = report;
  const hasNoPlaylist =
    usePlaylists().data?.length === 0 && playlists.length === 0;
  const changes = COUNT_NAMES.filter(name => changeCounts[name] > 0).map(name =>
    t(`restore.counts.${name}`, {count: changeCounts[name]}),
  );
  return (
    <ListCard>
      <InfoRow
        icon="check-circle"
        iconColor="success"
        title={t('restore.reportTitle')}
        detail={joinDetails(...changes) || t('restore.noChanges')}
      />
      {playlists.map((playlist, index) => (
        <PlaylistResultRow key={index} {...playlist} />
      ))}
      {hasNoPlaylist && (
        <InfoRow
          icon="playlist-plus"
          title={t('restore.addPlaylistsTitle')}
          detail={t('restore.addPlaylistsHint')}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  failure: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
});

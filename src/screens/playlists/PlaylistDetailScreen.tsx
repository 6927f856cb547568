import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {ImportProgressCard} from '../../components/playlists/ImportProgressCard';
import {PlaylistFailureNotice} from '../../components/playlists/PlaylistFailureNotice';
import {useShowToast} from '../../hooks/appContexts';
import {useCopyPlaylistFile} from '../../hooks/playlists/useCopyPlaylistFile';
import {usePlaylistChanges} from '../../hooks/playlists/usePlaylistChanges';
import {useRefreshPlaylist} from '../../hooks/playlists/useRefreshPlaylist';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {RootScreenProps} from '../../types/navigation';
import type {Playlist} from '../../types/playlist';
import {PlaylistScreen} from './PlaylistScreen';
import {PlaylistSummaryCard} from './PlaylistSummaryCard';
import {ReportCounts} from './ReportCounts';
import {ReportProblems} from './ReportProblems';

function PlaylistDetails({playlist}: {playlist: Playlist}): ReactElement {
  const {t} = useTranslation('playlists');
  const {id, name, report} = playlist;
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const {startRefresh, task, failure} = useRefreshPlaylist(playlist);
  const replaceFile = useCopyPlaylistFile(file =>
    startRefresh({type: 'file', file}),
  );
  const {startDelete, isSaving} = usePlaylistChanges(id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    startDelete(() => {
      navigation.goBack();
      showToast({status: 'success', message: t('deleted', {name})});
    });
  }

  if (task) {
    return (
      <>
        <PlaylistSummaryCard playlist={playlist} />
        <ImportProgressCard task={task} />
      </>
    );
  }
  const lastFailure = failure ?? playlist.lastFailure;
  const isUrl = playlist.sourceType === 'url';
  return (
    <>
      <PlaylistSummaryCard playlist={playlist} />
      <PlaylistFailureNotice failure={lastFailure} />
      {!lastFailure && <ReportCounts report={report} />}
      <Button
        icon={isUrl ? 'refresh' : 'file-replace-outline'}
        label={t(isUrl ? 'detail.refresh' : 'detail.replaceFile')}
        isDisabled={isSaving}
        onPress={isUrl ? startRefresh : replaceFile}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="pencil"
          label={t('detail.edit')}
          isDisabled={isSaving}
          onPress={() => navigation.navigate('EditPlaylist', {playlistId: id})}
        />
        <Button
          variant="danger"
          icon="delete"
          label={t('detail.delete')}
          isBusy={isSaving}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ButtonRow>
      {/* After a failure, the buttons that resolve it come first. */}
      {lastFailure && <ReportCounts report={report} />}
      <ReportProblems report={report} />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        icon="delete-outline"
        title={t('detail.deleteTitle', {name})}
        message={t('detail.deleteMessage')}
        confirmLabel={t('detail.deleteConfirm')}
        onConfirm={confirmDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}

export function PlaylistDetailScreen({
  route,
}: RootScreenProps<'PlaylistDetail'>): ReactElement {
  const {t} = useTranslation('playlists');
  return (
    <PlaylistScreen
      title={t('detail.title')}
      playlistId={route.params.playlistId}
      renderContent={playlist => (
        // The key clears a failure after Edit Playlist has refreshed successfully.
        <PlaylistDetails key={playlist.sourceUrl} playlist={playlist} />
      )}
    />
  );
}

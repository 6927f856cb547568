import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../components/controls/Button';
import {ListRow} from '../../components/controls/ListRow';
import {Card, ListCard} from '../../components/layout/Card';
import {ImportProgressCard} from '../../components/playlists/ImportProgressCard';
import {PlaylistFailureNotice} from '../../components/playlists/PlaylistFailureNotice';
import {usePlaylistChanges} from '../../hooks/playlists/usePlaylistChanges';
import {usePlaylistValidation} from '../../hooks/playlists/usePlaylistValidation';
import {useRefreshPlaylist} from '../../hooks/playlists/useRefreshPlaylist';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {maskCredentials} from '../../services/urls/maskCredentials';
import type {RootScreenProps} from '../../types/navigation';
import type {Playlist, PlaylistSource} from '../../types/playlist';
import {DiscardDialog} from './DiscardDialog';
import {NameField, UrlField} from './PlaylistFields';
import {PlaylistScreen} from './PlaylistScreen';

function PlaylistForm({playlist}: {playlist: Playlist}): ReactElement {
  const {t} = useTranslation(['playlists', 'common']);
  const navigation = useRootNavigation();
  const savedUrl = playlist.sourceUrl ?? '';
  const [name, setName] = useState(playlist.name);
  const [url, setUrl] = useState(savedUrl);
  const [isUrlRevealed, setIsUrlRevealed] = useState(false);
  const {startRename, isSaving} = usePlaylistChanges(playlist.id);
  const {startRefresh, task, failure} = useRefreshPlaylist(playlist);
  const {validateName, validateSource} = usePlaylistValidation(playlist.id);

  const newSource: PlaylistSource | null =
    url === savedUrl ? null : {type: 'url', url};
  const nameError = validateName(name);
  const urlError = newSource && validateSource(newSource);

  function closeForm(): void {
    navigation.popTo('PlaylistDetail', {playlistId: playlist.id});
  }

  function submitForm(): void {
    Keyboard.dismiss();
    startRename(name.trim(), () =>
      newSource ? startRefresh(newSource, closeForm) : closeForm(),
    );
  }

  return (
    <>
      {task ? (
        <ImportProgressCard task={task} />
      ) : (
        <>
          <PlaylistFailureNotice failure={failure} />
          <Card>
            <NameField
              value={name}
              errorMessage={nameError}
              onChangeText={setName}
            />
            {isUrlRevealed && (
              <UrlField
                value={url}
                errorMessage={urlError}
                onChangeText={setUrl}
              />
            )}
            {!isUrlRevealed && playlist.sourceType === 'url' && (
              <ListCard>
                <ListRow
                  icon="link-variant"
                  iconColor="blue"
                  label={t('form.changeUrl')}
                  description={maskCredentials(savedUrl)}
                  onPress={() => setIsUrlRevealed(true)}
                />
              </ListCard>
            )}
          </Card>
          <Button
            label={t('common:actions.save')}
            isDisabled={nameError !== null || urlError !== null}
            isBusy={isSaving}
            onPress={submitForm}
          />
        </>
      )}
      <DiscardDialog
        hasChanges={newSource !== null || name !== playlist.name}
        onDiscard={task?.cancel}
      />
    </>
  );
}

export function EditPlaylistScreen({
  route,
}: RootScreenProps<'EditPlaylist'>): ReactElement {
  const {t} = useTranslation('playlists');
  return (
    <PlaylistScreen
      title={t('form.editTitle')}
      playlistId={route.params.playlistId}
      renderContent={playlist => <PlaylistForm playlist={playlist} />}
    />
  );
}

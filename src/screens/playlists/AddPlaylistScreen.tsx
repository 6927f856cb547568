import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView} from 'react-native';
import {Button} from '../../components/controls/Button';
import {EnrichSwitchRow} from '../../components/controls/EnrichSwitchRow';
import {Card, ListCard} from '../../components/layout/Card';
import {ScrollScreen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {ImportProgressCard} from '../../components/playlists/ImportProgressCard';
import {PlaylistFailureNotice} from '../../components/playlists/PlaylistFailureNotice';
import {useAddPlaylist} from '../../hooks/playlists/useAddPlaylist';
import {usePickedFile} from '../../hooks/playlists/usePickedFile';
import {usePlaylistValidation} from '../../hooks/playlists/usePlaylistValidation';
import {selectFirstContentTab} from '../../services/playlist/selectFirstContentTab';
import {suggestPlaylistName} from '../../services/playlist/suggestPlaylistName';
import type {RootScreenProps} from '../../types/navigation';
import type {PlaylistSource} from '../../types/playlist';
import {DiscardDialog} from './DiscardDialog';
import {FileField, NameField, StorageNote, UrlField} from './PlaylistFields';
import {ScrollTarget} from './ScrollTarget';
import {SourceTypeTabs} from './SourceTypeTabs';

export function AddPlaylistScreen({
  navigation,
  route,
}: RootScreenProps<'AddPlaylist'>): ReactElement {
  const {t} = useTranslation('playlists');
  const scrollRef = useRef<ScrollView>(null);
  const initialUrl = route.params.url ?? '';
  const [sourceType, setSourceType] = useState(route.params.sourceType);
  const [url, setUrl] = useState(initialUrl);
  const {
    file: pickedFile,
    pickFile,
    releaseFile,
  } = usePickedFile(route.params.file);
  const [typedName, setTypedName] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [lastSource, setLastSource] = useState<PlaylistSource>();
  const {addPlaylist, task, failure} = useAddPlaylist(({report}) =>
    navigation.popTo('Home', {screen: selectFirstContentTab([report])}),
  );

  const file =
    task && lastSource?.type === 'file' ? lastSource.file : pickedFile;
  const source: PlaylistSource | undefined =
    sourceType === 'url' ? {type: 'url', url} : file && {type: 'file', file};
  const name = typedName ?? (source ? suggestPlaylistName(source) : '');
  const {validateName, validateSource} = usePlaylistValidation();
  const nameError = validateName(name);
  const sourceError = validateSource(source);
  // Editing the URL keeps the failure, whose hint says what to correct.
  const isSourceUnchanged =
    sourceType === lastSource?.type && source?.type !== 'file';

  function submitForm(): void {
    Keyboard.dismiss();
    if (!source || nameError || sourceError) {
      setIsSubmitted(true);
      scrollRef.current?.scrollTo({y: 0, animated: false});
      return;
    }
    setIsSubmitted(false);
    setLastSource(source);
    if (source.type === 'file') {
      releaseFile();
    }
    addPlaylist({name: name.trim(), source});
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<StackHeader title={t('form.addTitle')} />}>
      <Card>
        <SourceTypeTabs
          value={sourceType}
          editable={!task}
          onChange={setSourceType}
        />
        {sourceType === 'url' ? (
          <UrlField
            value={url}
            editable={!task}
            errorMessage={isSubmitted ? sourceError : null}
            onChangeText={setUrl}
          />
        ) : (
          <FileField
            file={file}
            editable={!task}
            errorMessage={isSubmitted ? sourceError : null}
            onPress={pickFile}
          />
        )}
        <NameField
          value={name}
          editable={!task}
          errorMessage={isSubmitted ? nameError : null}
          onChangeText={setTypedName}
        />
        <StorageNote />
      </Card>
      <ListCard>
        <EnrichSwitchRow />
      </ListCard>
      {isSourceUnchanged && failure && failure.code !== 'canceled' && (
        <ScrollTarget scrollRef={scrollRef}>
          <PlaylistFailureNotice failure={failure} />
        </ScrollTarget>
      )}
      {task ? (
        <ScrollTarget scrollRef={scrollRef}>
          <ImportProgressCard task={task} />
        </ScrollTarget>
      ) : (
        <Button label={t('form.submit')} onPress={submitForm} />
      )}
      <DiscardDialog
        hasChanges={
          task !== undefined || url !== initialUrl || Boolean(typedName)
        }
        onDiscard={task?.cancel}
      />
    </ScrollScreen>
  );
}

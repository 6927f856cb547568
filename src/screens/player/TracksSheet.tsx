import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {OptionRow} from '../../components/controls/OptionRow';
import {Section} from '../../components/layout/Section';
import type {ModalProps} from '../../components/overlays/ModalSurface';
import {Sheet} from '../../components/overlays/Sheet';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {spacing} from '../../themes/theme';
import type {Track} from '../../types/playback';
import {DecoderSection} from './DecoderSection';

interface Props extends ModalProps {
  session: PlaybackSession;
}

function getDefaultTrackId(tracks: Track[]): number | null {
  return tracks.find(track => track.isDefault)?.id ?? null;
}

export function TracksSheet({session, ...modalProps}: Props): ReactElement {
  const {t} = useTranslation('player');
  const {audio, subtitles} = useStore(session.store, state => state.tracks);
  const {
    audioId = getDefaultTrackId(audio),
    subtitleId = getDefaultTrackId(subtitles),
  } = useStore(session.store, state => state.trackSelection);
  return (
    <Sheet title={t('tracks.title')} {...modalProps}>
      <View style={styles.sections}>
        <Section
          title={t('tracks.audio')}
          footnote={audio.length === 0 ? t('tracks.noAudio') : undefined}>
          <TrackOptions
            tracks={audio}
            selectedId={audioId}
            onSelect={id => session.selectTracks({audioId: id})}
          />
        </Section>
        <Section
          title={t('tracks.subtitles')}
          footnote={
            subtitles.length === 0 ? t('tracks.noSubtitles') : undefined
          }>
          {subtitles.length > 0 && (
            <OptionRow
              label={t('tracks.off')}
              isSelected={subtitleId === null}
              onPress={() => session.selectTracks({subtitleId: null})}
            />
          )}
          <TrackOptions
            tracks={subtitles}
            selectedId={subtitleId}
            onSelect={id => session.selectTracks({subtitleId: id})}
          />
        </Section>
        <DecoderSection session={session} onSelected={modalProps.onClose} />
      </View>
    </Sheet>
  );
}

interface TrackOptionsProps {
  tracks: Track[];
  selectedId: number | null;
  onSelect: (trackId: number) => void;
}

function TrackOptions({
  tracks,
  selectedId,
  onSelect,
}: TrackOptionsProps): ReactElement[] {
  const {t} = useTranslation('player');
  return tracks.map(({id, title, language}, index) => (
    <OptionRow
      key={id}
      tag={language?.toUpperCase()}
      label={title ?? t('tracks.numbered', {trackNumber: index + 1})}
      isSelected={id === selectedId}
      onPress={() => onSelect(id)}
    />
  ));
}

const styles = StyleSheet.create({
  sections: {gap: spacing.lg},
});

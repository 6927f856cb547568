import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Chip} from '../../components/controls/Chip';
import {IconButton} from '../../components/controls/IconButton';
import {joinDetails} from '../../i18n/formatText';
import type {Playable} from '../../services/playback/loadPlayable';
import type {PlaybackSession} from '../../services/playback/playbackSession';
import {colors, spacing} from '../../themes/theme';
import {LiveIndicator} from './LiveIndicator';
import {SeekBar} from './SeekBar';

interface Props {
  session: PlaybackSession;
  playable: Playable;
  onScrubbingChange: (isScrubbing: boolean) => void;
  onOpenQuality: () => void;
  onOpenTracks: () => void;
  onRotate: () => void;
}

export function BottomBar({
  session,
  playable: {content, entries},
  onScrubbingChange,
  onOpenQuality,
  onOpenTracks,
  onRotate,
}: Props): ReactElement {
  const {t} = useTranslation('player');
  const {entry, isLive, isCasting} = useStore(session.store);
  const hasSeekBar = useStore(
    session.retryStore,
    retry => !isLive && retry.phase !== 'unavailable',
  );
  return (
    <View style={styles.wrappingRow}>
      <View style={[styles.statusRow, hasSeekBar && styles.fullWidth]}>
        <View style={hasSeekBar ? styles.seekStatus : styles.liveStatus}>
          {content.kind === 'channel' && isLive && (
            <LiveIndicator logoUrl={content.logoUrl} />
          )}
          {hasSeekBar && (
            <SeekBar session={session} onScrubbingChange={onScrubbingChange} />
          )}
        </View>
        <IconButton
          icon="screen-rotation"
          label={t('controls.rotate')}
          background="overlay"
          onPress={onRotate}
        />
      </View>
      <View style={styles.wrappingRow}>
        {entries.length > 1 && (
          <Chip
            icon="tune-variant"
            label={joinDetails(t('controls.quality'), entry.quality)}
            onPress={onOpenQuality}
            style={styles.chip}
          />
        )}
        {!isCasting && (
          <Chip
            icon="subtitles-outline"
            label={t('tracks.title')}
            onPress={onOpenTracks}
            style={styles.chip}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  statusRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fullWidth: {width: '100%'},
  liveStatus: {flexGrow: 1},
  seekStatus: {flex: 1},
  chip: {
    borderColor: colors.line.border,
    backgroundColor: colors.player.button,
  },
});

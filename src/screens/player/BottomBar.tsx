import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {IconName} from '../../components/base/Icon';
import {Chip} from '../../components/controls/Chip';
import {IconButton} from '../../components/controls/IconButton';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {joinDetails} from '../../i18n/formatText';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import type {Playable} from '../../services/playback/loadPlayable';
import {colors, spacing} from '../../themes/theme';
import {LiveIndicator} from './LiveIndicator';
import {SeekBar} from './SeekBar';

interface Props {
  session: PlaybackSession;
  playable: Playable;
  onScrubbingChange: (isScrubbing: boolean) => void;
  onOpenVariants: () => void;
  onOpenTracks: () => void;
  onRotate: () => void;
}

interface MenuButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** With large text, labeled chips would cover the video. */
function MenuButton(props: MenuButtonProps): ReactElement {
  return useIsTextLarge() ? (
    <IconButton {...props} background="overlay" />
  ) : (
    <Chip {...props} style={styles.chip} />
  );
}

export function BottomBar({
  session,
  playable: {content, entries},
  onScrubbingChange,
  onOpenVariants,
  onOpenTracks,
  onRotate,
}: Props): ReactElement {
  const {t} = useTranslation('player');
  const {entry, isLive, isCasting} = useStore(session.store);
  const hasSeekBar = useStore(
    session.retryStore,
    retry => !isLive && retry.phase !== 'unavailable',
  );
  const isTextLarge = useIsTextLarge();
  const rotateButton = (
    <IconButton
      icon="screen-rotation"
      label={t('controls.rotate')}
      background="overlay"
      onPress={onRotate}
    />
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
        {!isTextLarge && rotateButton}
      </View>
      <View style={styles.wrappingRow}>
        {entries.length > 1 && (
          <MenuButton
            icon="tune-variant"
            label={joinDetails(t('controls.quality'), entry.quality)}
            onPress={onOpenVariants}
          />
        )}
        {!isCasting && (
          <MenuButton
            icon="subtitles-outline"
            label={t('tracks.title')}
            onPress={onOpenTracks}
          />
        )}
        {isTextLarge && rotateButton}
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

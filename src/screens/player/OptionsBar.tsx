import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Icon} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {Chip} from '../../components/controls/Chip';
import {IconButton} from '../../components/controls/IconButton';
import {ChannelLogo} from '../../components/media/ChannelLogo';
import {joinDetails} from '../../i18n/formatText';
import type {Playable} from '../../services/playback/loadPlayable';
import type {PlaybackSession} from '../../services/playback/playbackSession';
import {colors, sizes, spacing} from '../../themes/theme';

interface Props {
  session: PlaybackSession;
  playable: Playable;
  onOpenQuality: () => void;
  onOpenTracks: () => void;
  onRotate: () => void;
}

export function OptionsBar({
  session,
  playable: {content, entries},
  onOpenQuality,
  onOpenTracks,
  onRotate,
}: Props): ReactElement {
  const {t} = useTranslation('player');
  const {entry, isLive, isCasting} = useStore(session.store);
  return (
    <View style={styles.row}>
      {content.kind === 'channel' && isLive && (
        <View style={styles.channel}>
          <ChannelLogo
            url={content.logoUrl}
            size={sizes.touchTarget}
            isCacheOnly
          />
          <View style={styles.liveBadge}>
            <Icon name="circle" size={8} />
            <Text variant="badge">{t('controls.live')}</Text>
          </View>
        </View>
      )}
      <View style={[styles.row, styles.options]}>
        {entries.length > 1 && (
          <Chip
            icon="tune-variant"
            label={joinDetails(t('controls.quality'), entry.quality)}
            onPress={onOpenQuality}
          />
        )}
        {!isCasting && (
          <Chip
            icon="subtitles-outline"
            label={t('tracks.title')}
            onPress={onOpenTracks}
          />
        )}
        <IconButton
          icon="screen-rotation"
          label={t('controls.rotate')}
          onPress={onRotate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  options: {flexGrow: 1, maxWidth: '100%', justifyContent: 'flex-end'},
  channel: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  liveBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.accent.danger,
  },
});

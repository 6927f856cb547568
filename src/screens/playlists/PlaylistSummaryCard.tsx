import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {IconButton} from '../../components/controls/IconButton';
import {ListCard} from '../../components/layout/Card';
import {useDependencies} from '../../hooks/appContexts';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {maskCredentials} from '../../services/urls/maskCredentials';
import {colors, radii, spacing, tiles} from '../../themes/theme';
import type {Playlist} from '../../types/playlist';

interface PropertyRowProps {
  icon: IconName;
  label: string;
  value: string;
  action?: ReactNode;
}

function PropertyRow({
  icon,
  label,
  value,
  action,
}: PropertyRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="tertiary" />
      <View accessible style={styles.texts}>
        <Text variant="caption" color="tertiary">
          {label}
        </Text>
        <Text variant="smallLabel" selectable>
          {value}
        </Text>
      </View>
      {action}
    </View>
  );
}

function SourceUrlRow({url}: {url: string}): ReactElement {
  const {t} = useTranslation('playlists');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <PropertyRow
      icon="link-variant"
      label={t('detail.sourceUrl')}
      value={isRevealed ? url : maskCredentials(url)}
      action={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="secondary"
          background="none"
          label={t(isRevealed ? 'detail.hideUrl' : 'detail.showUrl')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

export function PlaylistSummaryCard({
  playlist,
}: {
  playlist: Playlist;
}): ReactElement {
  const {t} = useTranslation('playlists');
  const {Gradient} = useDependencies();
  const isTextLarge = useIsTextLarge();
  const refreshTime = useFormatters().formatTimestamp(playlist.refreshedAt);
  return (
    <ListCard>
      <Gradient
        colors={tiles.blue.gradient}
        direction="diagonal"
        style={[styles.row, styles.header]}>
        {!isTextLarge && (
          <View style={styles.icon}>
            <Icon name="playlist-play" size={32} />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="title">{playlist.name}</Text>
          <Text variant="smallBody">
            {t('entryCount', {count: playlist.entryCount})}
          </Text>
        </View>
      </Gradient>
      {playlist.sourceUrl !== null && <SourceUrlRow url={playlist.sourceUrl} />}
      {playlist.fileName !== null && (
        <PropertyRow
          icon="file-outline"
          label={t('detail.sourceFile')}
          value={playlist.fileName}
        />
      )}
      <PropertyRow
        icon="clock-outline"
        label={t('detail.lastRefresh')}
        value={refreshTime.charAt(0).toUpperCase() + refreshTime.slice(1)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  header: {paddingVertical: spacing.lg},
  icon: {
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface.raised,
  },
  texts: {flex: 1},
});

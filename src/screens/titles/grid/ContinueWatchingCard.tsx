import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ClampedText} from '../../../components/base/ClampedText';
import {Icon} from '../../../components/base/Icon';
import {Touchable} from '../../../components/controls/Touchable';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {cardStyles} from '../../../components/layout/Card';
import {Artwork} from '../../../components/media/Artwork';
import {useStartPlayback} from '../../../hooks/billing/useStartPlayback';
import {usePosterSource} from '../../../hooks/metadata/usePosterSource';
import {useFormatters} from '../../../hooks/useFormatters';
import {useProgress} from '../../../hooks/useProgress';
import {joinDetails, joinLabels} from '../../../i18n/formatText';
import {
  canResume,
  getProgressFraction,
} from '../../../services/playback/progressRules';
import {colors, radii, spacing} from '../../../themes/theme';
import type {Episode, Title} from '../../../types/library';

export function ContinueWatchingCard({
  item,
}: {
  item: Title | Episode;
}): ReactElement {
  const {t} = useTranslation('titles');
  const {formatEpisodeNumber, formatRemainingTime} = useFormatters();
  const startPlayback = useStartPlayback();
  const progress = useProgress(item.contentKey);
  const title = item.kind === 'episode' ? item.show : item;
  const {url} = usePosterSource(title, true);
  const details = [
    item.kind === 'episode' && (formatEpisodeNumber(item) ?? item.name),
    progress && canResume(progress)
      ? formatRemainingTime(progress)
      : t('continueWatching.upNext'),
  ];
  return (
    <Touchable
      aria-label={joinLabels(
        t('continueWatching.label', {title: title.displayTitle}),
        ...details,
      )}
      onPress={() => startPlayback({contentKey: item.contentKey})}
      style={[cardStyles.card, styles.card]}>
      <View style={styles.artwork}>
        <Artwork
          url={url}
          isCacheOnly
          resizeMode="cover"
          placeholder={null}
          style={styles.poster}
        />
        <View style={styles.playIcon}>
          <Icon name="play" />
        </View>
      </View>
      <View style={styles.texts}>
        <ClampedText variant="label" numberOfLines={1}>
          {title.displayTitle}
        </ClampedText>
        <ClampedText
          variant="caption"
          color="tertiary"
          numberOfLines={2}
          style={styles.details}>
          {joinDetails(...details)}
        </ClampedText>
        <ProgressBar fraction={getProgressFraction(progress)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {width: 272, flexDirection: 'row', borderRadius: radii.md},
  artwork: {width: 76, alignItems: 'center', justifyContent: 'center'},
  // Crops the lower part of the poster, which usually holds its lettering.
  poster: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '145%',
    backgroundColor: colors.surface.raised,
  },
  playIcon: {
    padding: 5,
    borderRadius: radii.lg,
    backgroundColor: colors.background.primary,
  },
  texts: {flex: 1, padding: spacing.md},
  details: {marginBottom: spacing.sm},
});

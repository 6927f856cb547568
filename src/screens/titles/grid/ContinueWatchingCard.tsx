import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {cardStyles} from '../../../components/layout/Card';
import {Poster} from '../../../components/media/Poster';
import {useStartPlayback} from '../../../hooks/billing/useStartPlayback';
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
        <Poster title={title} isThumbnail isCacheOnly style={styles.poster} />
        <View style={styles.playIcon}>
          <Icon name="play" />
        </View>
      </View>
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {title.displayTitle}
        </Text>
        <Text
          variant="caption"
          color="tertiary"
          numberOfLines={2}
          style={styles.details}>
          {joinDetails(...details)}
        </Text>
        <ProgressBar fraction={getProgressFraction(progress)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {width: 272, flexDirection: 'row', borderRadius: radii.md},
  artwork: {width: 76, alignItems: 'center', justifyContent: 'center'},
  poster: {position: 'absolute', top: 0, width: '100%', borderRadius: 0},
  playIcon: {
    padding: 5,
    borderRadius: radii.lg,
    backgroundColor: colors.background.primary,
  },
  texts: {flex: 1, padding: spacing.md},
  details: {marginBottom: spacing.sm},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ClampedText} from '../../../components/base/ClampedText';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {Poster} from '../../../components/media/Poster';
import {useLiveTitle} from '../../../hooks/metadata/useLiveTitle';
import {useOpenTitle} from '../../../hooks/useOpenTitle';
import {useProgress} from '../../../hooks/useProgress';
import {joinDetails, joinLabels} from '../../../i18n/formatText';
import {
  canResume,
  getProgressFraction,
} from '../../../services/playback/progressRules';
import {getDisplayYear} from '../../../services/titles/getDisplayYear';
import {colors, radii, spacing} from '../../../themes/theme';
import type {Title} from '../../../types/library';
import {formatRating} from '../formatRating';
import {CELL_PADDING_DP} from './gridLayout';

/** Reserves the line, so an arriving year does not change the row height. */
const NO_BREAK_SPACE = '\u00a0';

export function PosterCard({title}: {title: Title}): ReactElement {
  const {t} = useTranslation('titles');
  const openTitle = useOpenTitle();
  const liveTitle = useLiveTitle(title);
  const {contentKey, displayTitle, language, rating} = liveTitle;
  const progress = useProgress(contentKey);
  const year = getDisplayYear(liveTitle);
  const ratingText = rating !== null && formatRating(rating);
  return (
    <Touchable
      testID="poster-card"
      aria-label={joinLabels(
        displayTitle,
        year,
        language,
        ratingText && t('rated', {rating: ratingText}),
        progress?.isWatched && t('watched'),
      )}
      onPress={() => openTitle(title)}
      style={styles.card}>
      <View style={styles.poster}>
        <Poster title={title} />
        {ratingText && (
          <View style={styles.rating}>
            <Icon name="star" size={12} color="inverse" />
            <Text variant="badge" color="inverse">
              {ratingText}
            </Text>
          </View>
        )}
        {progress?.isWatched && (
          <View style={styles.watched}>
            <Icon name="check-bold" size={14} color="inverse" />
          </View>
        )}
        {canResume(progress) && (
          <View style={styles.progress}>
            <ProgressBar fraction={getProgressFraction(progress)} />
          </View>
        )}
      </View>
      <ClampedText variant="caption" numberOfLines={2} style={styles.name}>
        {displayTitle}
      </ClampedText>
      <ClampedText variant="caption" color="tertiary" numberOfLines={1}>
        {joinDetails(year, language) || NO_BREAK_SPACE}
      </ClampedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: CELL_PADDING_DP, paddingBottom: spacing.md},
  poster: {marginBottom: 6, borderRadius: radii.sm, overflow: 'hidden'},
  name: {fontWeight: '600'},
  rating: {
    position: 'absolute',
    top: 6,
    left: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: 4,
    backgroundColor: colors.accent.rating,
  },
  watched: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.text.success,
  },
  progress: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    backgroundColor: colors.player.button,
  },
});

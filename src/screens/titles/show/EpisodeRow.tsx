import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ClampedText} from '../../../components/base/ClampedText';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {IconButton} from '../../../components/controls/IconButton';
import {Touchable} from '../../../components/controls/Touchable';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {cardStyles} from '../../../components/layout/Card';
import {useStartPlayback} from '../../../hooks/billing/useStartPlayback';
import {useEpisodeName} from '../../../hooks/titles/useEpisodeName';
import {useFormatters} from '../../../hooks/useFormatters';
import {useProgress} from '../../../hooks/useProgress';
import {joinDetails, joinLabels} from '../../../i18n/formatText';
import {
  canResume,
  getProgressFraction,
} from '../../../services/playback/progressRules';
import {getEpisodeNumber} from '../../../services/playlist/contentKey';
import {colors, radii, spacing} from '../../../themes/theme';
import type {Episode} from '../../../types/library';

interface Props {
  episode: Episode;
  isNext: boolean;
  onOpenOptions: (episode: Episode) => void;
}

export function EpisodeRow({
  episode,
  isNext,
  onOpenOptions,
}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const {formatDuration, formatRemainingTime} = useFormatters();
  const startPlayback = useStartPlayback();
  const {name, label} = useEpisodeName(episode);
  const progress = useProgress(episode.contentKey);
  const statusParts =
    progress && canResume(progress)
      ? [formatRemainingTime(progress)]
      : [
          progress?.durationSec && formatDuration(progress.durationSec),
          progress?.isWatched && t('watched'),
        ];
  return (
    <View style={[cardStyles.card, styles.row, isNext && cardStyles.selected]}>
      <Touchable
        aria-label={joinLabels(label, ...statusParts)}
        onPress={() => startPlayback({contentKey: episode.contentKey})}
        style={styles.playTarget}>
        {episode.episode !== null && (
          <View style={[styles.number, isNext && styles.nextNumber]}>
            <Text variant="badge">
              {t('episodes.number', {episode: getEpisodeNumber(episode)})}
            </Text>
          </View>
        )}
        <View style={styles.texts}>
          <ClampedText variant="label" numberOfLines={2}>
            {name}
          </ClampedText>
          {progress && (
            <>
              <Text variant="caption" color="secondary" style={styles.status}>
                {joinDetails(...statusParts)}
              </Text>
              <ProgressBar fraction={getProgressFraction(progress)} />
            </>
          )}
        </View>
        {progress?.isWatched ? (
          <Icon name="check-circle" size={26} color="success" />
        ) : (
          <Icon
            name={isNext ? 'play-circle' : 'play-circle-outline'}
            size={26}
            color={isNext ? 'primary' : 'secondary'}
          />
        )}
      </Touchable>
      <IconButton
        icon="dots-vertical"
        background="none"
        color="secondary"
        label={t('episodes.options', {name})}
        onPress={() => onOpenOptions(episode)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm},
  playTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  number: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface.primary,
  },
  nextNumber: {backgroundColor: colors.accent.button},
  texts: {flex: 1},
  status: {marginBottom: spacing.xs},
});

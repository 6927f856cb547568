import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/base/Text';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {useProgress} from '../../../hooks/useProgress';
import {formatTimecode} from '../../../i18n/formatText';
import {
  canResume,
  getProgressFraction,
} from '../../../services/playback/progressRules';
import {spacing} from '../../../themes/theme';

export function ResumePosition({
  contentKey,
}: {
  contentKey: string;
}): ReactElement | null {
  const {t} = useTranslation('titles');
  const progress = useProgress(contentKey);
  if (!progress || !canResume(progress)) {
    return null;
  }
  const position = formatTimecode(progress.positionSec);
  const duration = formatTimecode(progress.durationSec);
  return (
    <View
      accessible
      aria-label={t('detail.position', {position, duration})}
      style={styles.row}>
      <Text variant="caption" color="secondary">
        {position}
      </Text>
      <View style={styles.bar}>
        <ProgressBar fraction={getProgressFraction(progress)} />
      </View>
      <Text variant="caption" color="secondary">
        {duration}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  bar: {flex: 1},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, Divider} from 'react-native-paper';
import {Circle} from 'react-native-progress';
import {countEntries} from '../../database/playlists';
import {useAnnouncement} from '../../hooks/accessibility';
import {useDependencies} from '../../hooks/appContexts';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {BYTES_PER_MEGABYTE} from '../../services/byteUnits';
import type {ImportTask} from '../../stores/importStore';
import {colors, gradients, spacing, typography} from '../../themes/theme';
import {Text} from '../base/Text';
import {Button} from '../controls/Button';
import {cardStyles} from '../layout/Card';

const COUNT_NAMES = ['channelCount', 'movieCount', 'episodeCount'] as const;
const RING_SIZE_DP = 68;

function ProgressRing({fraction}: {fraction: number | null}): ReactElement {
  if (fraction === null) {
    return (
      <ActivityIndicator
        size={RING_SIZE_DP}
        color={colors.text.accent}
        aria-hidden
      />
    );
  }
  return (
    <Circle
      progress={fraction}
      animated={false}
      showsText
      allowFontScaling={false}
      size={RING_SIZE_DP}
      thickness={6}
      borderWidth={0}
      fill="none"
      color={colors.text.accent}
      unfilledColor={colors.surface.raised}
      textStyle={styles.percent}
    />
  );
}

export function ImportProgressCard({task}: {task: ImportTask}): ReactElement {
  const {t} = useTranslation(['playlists', 'common']);
  const {Gradient} = useDependencies();
  const {formatNumber} = useFormatters();
  const isTextLarge = useIsTextLarge();
  const {progress, cancel} = task;
  const phaseLabel = t(`progress.${progress.phase}`);
  useAnnouncement(phaseLabel);

  return (
    <View style={[cardStyles.card, cardStyles.padded]}>
      <Gradient colors={gradients.progress} style={StyleSheet.absoluteFill} />
      <View style={styles.row}>
        <ProgressRing fraction={progress.fraction} />
        <View style={isTextLarge ? styles.fullRow : styles.cell}>
          <Text color="secondary">{phaseLabel}</Text>
          <Text variant="title">
            {progress.phase === 'download'
              ? t('progress.megabytes', {
                  megabytes: progress.byteCount / BYTES_PER_MEGABYTE,
                })
              : t('entryCount', {count: countEntries(progress)})}
          </Text>
        </View>
      </View>
      <Divider bold />
      <View style={styles.row}>
        {COUNT_NAMES.map(countName => (
          <View key={countName} accessible style={styles.count}>
            <Text variant="heading">{formatNumber(progress[countName])}</Text>
            <Text variant="caption" color="secondary">
              {t(`counts.${countName}`)}
            </Text>
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        label={t('common:actions.cancel')}
        onPress={cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
  },
  cell: {flex: 1},
  fullRow: {width: '100%'},
  count: {flexGrow: 1, alignItems: 'center'},
  percent: {...typography.label, color: colors.text.primary},
});

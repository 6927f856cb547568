import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {GradientCard} from '../../components/layout/GradientCard';
import {Section} from '../../components/layout/Section';
import {useFormatters} from '../../hooks/useFormatters';
import {joinLabels} from '../../i18n/formatText';
import {spacing, tiles} from '../../themes/theme';
import type {ParseReport} from '../../types/playlist';

const COUNT_TILES = [
  {countName: 'channelCount', icon: 'television-classic', color: 'blue'},
  {countName: 'movieCount', icon: 'movie-open', color: 'orange'},
  {countName: 'episodeCount', icon: 'play-box-multiple', color: 'violet'},
  {countName: 'skippedLineCount', icon: 'alert-outline', color: 'gray'},
] as const;

const MIN_TILE_WIDTH_DP = 112;

export function ReportCounts({report}: {report: ParseReport}): ReactElement {
  const {t} = useTranslation('playlists');
  const {formatNumber} = useFormatters();
  const minWidth = MIN_TILE_WIDTH_DP * useWindowDimensions().fontScale;
  return (
    <Section title={t('report.title')}>
      <View style={styles.grid}>
        {COUNT_TILES.map(({countName, icon, color}) => {
          const {textColor} = tiles[color];
          const label = t(`counts.${countName}`);
          const count = formatNumber(report[countName]);
          return (
            <View
              key={countName}
              accessible
              aria-label={joinLabels(label, count)}
              style={[styles.cell, {minWidth}]}>
              <GradientCard color={color}>
                <Icon name={icon} size={28} color={textColor} />
                <Text
                  variant="largeTitle"
                  color={textColor}
                  style={styles.count}>
                  {count}
                </Text>
                <Text variant="smallLabel" color={textColor}>
                  {label}
                </Text>
              </GradientCard>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexGrow: 1, flexBasis: '40%'},
  count: {marginTop: spacing.sm},
});

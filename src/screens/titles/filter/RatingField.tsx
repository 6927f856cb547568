import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {Slider} from '../../../components/controls/Slider';
import {MAX_RATING} from '../../../services/metadata/metadataRecord';
import {spacing} from '../../../themes/theme';
import {formatRating} from '../formatRating';
import type {FilterFieldProps} from './filterFieldProps';

const RATING_STEP = 0.5;
const SCALE_MARKS = [0, MAX_RATING / 2, MAX_RATING];

export function RatingField({
  filter,
  onChange,
}: Omit<FilterFieldProps, 'facets'>): ReactElement {
  const {t} = useTranslation('titles');
  const valueText =
    filter.minRating > 0
      ? t('filter.ratingAndUp', {rating: formatRating(filter.minRating)})
      : t('filter.ratingOff');

  function setMinRating(rating: number): void {
    onChange({...filter, minRating: Math.min(Math.max(rating, 0), MAX_RATING)});
  }

  return (
    <View>
      <View style={styles.row}>
        <Text variant="label" role="heading">
          {t('filter.minRating')}
        </Text>
        <View style={styles.value}>
          <Icon name="star" size={18} color="star" />
          <Text variant="label">{valueText}</Text>
        </View>
      </View>
      <Slider
        label={t('filter.minRating')}
        valueText={valueText}
        maximumValue={MAX_RATING}
        step={RATING_STEP}
        value={filter.minRating}
        onValueChange={setMinRating}
        onAdjust={direction =>
          setMinRating(filter.minRating + direction * RATING_STEP)
        }
      />
      <View aria-hidden style={styles.row}>
        {SCALE_MARKS.map(mark => (
          <Text key={mark} variant="caption" color="secondary">
            {mark}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  value: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});

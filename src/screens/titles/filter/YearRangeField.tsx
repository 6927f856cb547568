import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/base/Text';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {
  setYearBound,
  type YearBound,
} from '../../../services/titles/titleFilter';
import {spacing} from '../../../themes/theme';
import type {FilterFieldProps} from './filterFieldProps';
import {OptionList} from './OptionList';
import {SelectField} from './SelectField';

const YEAR_BOUNDS: YearBound[] = ['minYear', 'maxYear'];

export function YearRangeField({
  facets: {minYear, maxYear},
  filter,
  onChange,
}: FilterFieldProps): ReactElement | null {
  const {t} = useTranslation('titles');
  const isTextLarge = useIsTextLarge();
  const [expandedBound, setExpandedBound] = useState<YearBound | null>(null);
  if (minYear === null || maxYear === null) {
    return null;
  }
  const years = Array.from(
    {length: maxYear - minYear + 1},
    (_, index) => maxYear - index,
  );

  function formatYear(year: number | null): string {
    return year === null ? t('filter.anyYear') : String(year);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" role="heading">
        {t('filter.year')}
      </Text>
      <ButtonRow>
        {YEAR_BOUNDS.map(bound => (
          <SelectField
            key={bound}
            label={t(`filter.${bound}`)}
            value={formatYear(filter[bound])}
            isExpanded={bound === expandedBound}
            onPress={() =>
              setExpandedBound(bound === expandedBound ? null : bound)
            }
          />
        ))}
      </ButtonRow>
      {expandedBound && (
        <OptionList
          options={[null, ...years]}
          selectedOption={filter[expandedBound]}
          columnCount={isTextLarge ? 2 : 5}
          formatOption={formatYear}
          onSelect={year => {
            setExpandedBound(null);
            onChange(setYearBound(filter, expandedBound, year));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});

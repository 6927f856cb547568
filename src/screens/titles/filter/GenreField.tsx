import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/base/Text';
import {Chip} from '../../../components/controls/Chip';
import {ChipGroup} from '../../../components/controls/ChipGroup';
import {toggleGenre} from '../../../services/titles/titleFilter';
import {spacing} from '../../../themes/theme';
import type {FilterFieldProps} from './filterFieldProps';

/** Keeps the other fields within the first screen of the sheet. */
const COLLAPSED_GENRE_COUNT = 8;

export function GenreField({
  facets,
  filter,
  onChange,
}: FilterFieldProps): ReactElement {
  const {t} = useTranslation('titles');
  const collapsedGenres = facets.genres.slice(0, COLLAPSED_GENRE_COUNT);
  const [isExpanded, setIsExpanded] = useState(false);
  const allGenres = [...new Set([...facets.genres, ...filter.genres])];
  const genres = allGenres.filter(
    genre =>
      isExpanded ||
      collapsedGenres.includes(genre) ||
      filter.genres.includes(genre),
  );
  return (
    <View style={styles.field}>
      <Text variant="label" role="heading">
        {t('filter.genre')}
      </Text>
      <ChipGroup>
        {genres.map(genre => {
          const isSelected = filter.genres.includes(genre);
          return (
            <Chip
              key={genre}
              label={genre}
              icon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              onPress={() => onChange(toggleGenre(filter, genre))}
            />
          );
        })}
        {genres.length < allGenres.length && (
          <Chip
            label={t('filter.moreGenres')}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {genres.length === 0 && (
          <Text variant="smallBody" color="secondary">
            {t('filter.noGenres')}
          </Text>
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});

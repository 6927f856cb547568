import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ClampedText} from '../../../components/base/ClampedText';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {joinDetails} from '../../../i18n/formatText';
import {getDisplayYear} from '../../../services/titles/getDisplayYear';
import {colors, radii, spacing} from '../../../themes/theme';
import type {Title} from '../../../types/library';
import {formatRating} from '../formatRating';

/** A longer name uses a smaller font. */
const MAX_LARGE_TITLE_LENGTH = 28;

interface Props {
  title: Title;
  lengthText: string | null;
}

export function TitleFacts({title, lengthText}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const {displayTitle, rating, genres} = title;
  return (
    <View style={styles.facts}>
      <ClampedText
        variant={
          displayTitle.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'
        }
        role="heading"
        numberOfLines={8}>
        {displayTitle}
      </ClampedText>
      <View style={styles.row}>
        {rating !== null && (
          <View
            accessible
            aria-label={t('rated', {rating: formatRating(rating)})}
            style={styles.rating}>
            <Icon name="star" size={18} color="star" />
            <Text variant="label">{formatRating(rating)}</Text>
          </View>
        )}
        <Text variant="smallBody" color="secondary">
          {joinDetails(getDisplayYear(title), title.language, lengthText)}
        </Text>
      </View>
      {genres.length > 0 && (
        <View style={styles.row}>
          {genres.map(genre => (
            <View key={genre} style={styles.genre}>
              <Text variant="badge" color="genre">
                {genre}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {gap: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  genre: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line.genre,
    backgroundColor: colors.surface.genre,
  },
});

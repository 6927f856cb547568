import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Text} from '../../../components/base/Text';
import {useContinueWatching} from '../../../hooks/titles/useContinueWatching';
import {spacing} from '../../../themes/theme';
import type {TitleKind} from '../../../types/library';
import {ContinueWatchingCard} from './ContinueWatchingCard';

export function ContinueWatchingShelf({
  kind,
}: {
  kind: TitleKind;
}): ReactElement | null {
  const {t} = useTranslation('titles');
  const items = useContinueWatching(kind);
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.shelf}>
      <Text variant="heading" role="heading" style={styles.heading}>
        {t('continueWatching.heading')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}>
        {items.map(item => (
          <ContinueWatchingCard key={item.contentKey} item={item} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: {gap: spacing.sm, paddingBottom: spacing.md},
  heading: {paddingHorizontal: spacing.lg},
  cards: {gap: 10, paddingHorizontal: spacing.lg},
});

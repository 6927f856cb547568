import {keepPreviousData} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {ListCard} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ContentRow, getItemName} from '../../components/media/ContentRow';
import {useLibraryQuery} from '../../hooks/libraryQueries';
import {listSuggestions} from '../../services/search/searchLibrary';
import {spacing} from '../../themes/theme';
import type {LibraryItem} from '../../types/library';
import {NoResults} from './NoResults';

interface Props {
  query: string;
  onOpen: (item: LibraryItem) => void;
  /** Puts a suggestion's name in the search field. */
  onComplete: (name: string) => void;
  onSubmit: () => void;
}

export function SuggestionList({
  query,
  onOpen,
  onComplete,
  onSubmit,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  const suggestions = useLibraryQuery(
    ['suggestions', query],
    database => listSuggestions(database, query),
    {
      placeholderData: keepPreviousData,
    },
  );

  if (!suggestions.data) {
    return <QueryFallback query={suggestions} />;
  }
  if (suggestions.data.length === 0) {
    return <NoResults query={query} />;
  }
  return (
    <View style={styles.suggestions}>
      <Section title={t('suggestions')}>
        <ListCard>
          {suggestions.data.map(item => (
            <ContentRow
              key={item.contentKey}
              testID="suggestion"
              item={item}
              searchQuery={query}
              onPress={() => onOpen(item)}
              accessory={
                <IconButton
                  icon="arrow-top-left"
                  color="tertiary"
                  background="none"
                  label={t('complete', {name: getItemName(item)})}
                  onPress={() => onComplete(getItemName(item))}
                />
              }
            />
          ))}
          <Button variant="text" label={t('allResults')} onPress={onSubmit} />
        </ListCard>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {paddingVertical: spacing.sm},
});

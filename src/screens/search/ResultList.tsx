import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {Text} from '../../components/base/Text';
import {Button} from '../../components/controls/Button';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {cardStyles} from '../../components/layout/Card';
import {SectionHeading} from '../../components/layout/Section';
import {ContentRow} from '../../components/media/ContentRow';
import {useAnnouncement} from '../../hooks/accessibility';
import {useLibraryQuery} from '../../hooks/libraryQueries';
import {useContentPadding} from '../../hooks/useContentPadding';
import {
  countResults,
  createResultGroups,
  type ResultGroup,
} from '../../services/search/resultGroups';
import {searchLibrary} from '../../services/search/searchLibrary';
import {spacing} from '../../themes/theme';
import type {LibraryItem} from '../../types/library';
import {ChannelResult} from './ChannelResult';
import {NoResults} from './NoResults';

interface Props {
  query: string;
  onOpen: (item: LibraryItem) => void;
}

export function ResultList({query, onOpen}: Props): ReactElement {
  const {t} = useTranslation('search');
  const contentPadding = useContentPadding();
  const [expandedKeys, setExpandedKeys] = useState<ResultGroup['key'][]>([]);
  const results = useLibraryQuery(['search', query], database =>
    searchLibrary(database, query),
  );
  const resultCount = results.data ? countResults(results.data) : 0;
  useAnnouncement(
    resultCount > 0 ? t('resultCount', {count: resultCount}) : null,
  );

  function renderFooter({key, status}: ResultGroup): ReactElement | null {
    switch (status) {
      case 'collapsed':
        return (
          <Button
            variant="text"
            label={t(`expand.${key}`)}
            onPress={() => setExpandedKeys([...expandedKeys, key])}
          />
        );
      case 'limitReached':
        return (
          <Text
            variant="caption"
            color="tertiary"
            isCentered
            style={styles.label}>
            {t('limitReached')}
          </Text>
        );
      case 'complete':
        return null;
    }
  }

  if (!results.data) {
    return <QueryFallback query={results} />;
  }
  if (resultCount === 0) {
    return <NoResults query={query} />;
  }
  return (
    <SectionList
      sections={createResultGroups(results.data, expandedKeys)}
      keyExtractor={item =>
        item.kind === 'channel' ? item.key : item.contentKey
      }
      renderItem={({item}) =>
        item.kind === 'channel' ? (
          <ChannelResult channel={item} onPress={onOpen} />
        ) : (
          <ContentRow
            item={item}
            onPress={() => onOpen(item)}
            style={[cardStyles.card, styles.title]}
          />
        )
      }
      renderSectionHeader={({section}) => (
        <View style={styles.label}>
          <SectionHeading title={t(`groups.${section.key}`)} />
        </View>
      )}
      renderSectionFooter={({section}) => renderFooter(section)}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  label: {paddingVertical: spacing.sm},
  title: {minHeight: 68, marginBottom: spacing.sm},
});

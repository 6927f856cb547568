import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '../../components/base/Text';
import {IconButton} from '../../components/controls/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {ChannelListItem} from '../../components/media/ChannelListItem';
import {useChannelLauncher} from '../../components/media/useChannelLauncher';
import {listChannelRows} from '../../database/channels';
import {useLibraryPages} from '../../hooks/libraryQueries';
import {useChannelGroups} from '../../hooks/useChannelGroups';
import {useContentPadding} from '../../hooks/useContentPadding';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {spacing} from '../../themes/theme';
import type {RootScreenProps} from '../../types/navigation';

export function ChannelListScreen({
  navigation,
  route,
}: RootScreenProps<'ChannelList'>): ReactElement {
  const {group} = route.params;
  const {t} = useTranslation(['channels', 'common']);
  const {formatGroupName, formatNumber} = useFormatters();
  const contentPadding = useContentPadding();
  const {launchChannel, variantSheet} = useChannelLauncher();
  const {data: counts} = useChannelGroups();
  const {query, loadNextPage} = useLibraryPages(
    ['channelRows', group],
    (database, cursor) => listChannelRows(database, {group, cursor}),
  );
  const channelCount =
    group === null
      ? counts?.channelCount
      : counts?.groups.find(({name}) => name === group)?.channelCount;
  const title = group === null ? t('allChannels') : formatGroupName(group);
  // With large text, the fixed header would truncate most group names.
  const isTitleInList = useIsTextLarge() && group !== null;

  return (
    <Screen
      header={
        <StackHeader
          title={isTitleInList ? t('common:tabs.Channels') : title}
          detail={channelCount ? formatNumber(channelCount) : undefined}
          action={
            <IconButton
              icon="magnify"
              label={t('common:actions.search')}
              onPress={() => navigation.navigate('Search')}
            />
          }
        />
      }>
      {query.data ? (
        <FlashList
          data={query.data}
          keyExtractor={channel => channel.key}
          renderItem={({item}) => (
            <ChannelListItem channel={item} onPress={launchChannel} />
          )}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={
            isTitleInList ? (
              <Text variant="label" role="heading" style={styles.title}>
                {title}
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="television-classic"
              title={t('emptyTitle')}
              message={t('emptyGroupMessage')}
            />
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
      {variantSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {paddingBottom: spacing.md},
});

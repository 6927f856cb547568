import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/controls/ListRow';
import {TileButton} from '../../components/controls/TileButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {SectionHeading} from '../../components/layout/Section';
import {TabHeader} from '../../components/layout/TabHeader';
import {
  type ChannelGroups,
  useChannelGroups,
} from '../../hooks/useChannelGroups';
import {useContentPadding} from '../../hooks/useContentPadding';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {joinLabels} from '../../i18n/formatText';
import {colors, radii, spacing} from '../../themes/theme';

const GROUP_COLORS = ['blue', 'orange', 'violet'] as const;

function GroupList({groups, channelCount}: ChannelGroups): ReactElement {
  const {t} = useTranslation(['channels', 'common']);
  const navigation = useRootNavigation();
  const contentPadding = useContentPadding();
  const {formatGroupName, formatNumber} = useFormatters();

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="television-classic"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{
          label: t('common:actions.addPlaylist'),
          onPress: () =>
            navigation.navigate('AddPlaylist', {sourceType: 'url'}),
        }}
      />
    );
  }
  return (
    <FlashList
      data={groups}
      keyExtractor={group => `group:${group.name}`}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <View style={styles.header}>
          <TileButton
            icon="television-classic"
            color="blue"
            label={t('allChannels')}
            description={t('summary', {
              channels: t('channelCount', {count: channelCount}),
              count: groups.length,
            })}
            onPress={() => navigation.navigate('ChannelList', {group: null})}
          />
          <SectionHeading title={t('groups')} />
        </View>
      }
      renderItem={({item: group, index}) => (
        <ListRow
          icon="television-play"
          iconColor={GROUP_COLORS[index % GROUP_COLORS.length]}
          label={formatGroupName(group.name)}
          value={formatNumber(group.channelCount)}
          aria-label={joinLabels(
            formatGroupName(group.name),
            t('channelCount', {count: group.channelCount}),
          )}
          onPress={() =>
            navigation.navigate('ChannelList', {group: group.name})
          }
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === groups.length - 1 && styles.lastRow,
          ]}
        />
      )}
    />
  );
}

export function ChannelsScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useChannelGroups();
  return (
    <Screen header={<TabHeader title={t('tabs.Channels')} hasSearch />}>
      {query.data ? (
        <GroupList {...query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line.divider,
    backgroundColor: colors.surface.subtle,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastRow: {
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});

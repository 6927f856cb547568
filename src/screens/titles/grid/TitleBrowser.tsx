import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {Screen} from '../../../components/layout/Screen';
import {TabHeader} from '../../../components/layout/TabHeader';
import {TITLE_ICONS} from '../../../components/media/Poster';
import {useTitleGrid} from '../../../hooks/titles/useTitleGrid';
import {usePreference} from '../../../hooks/usePreference';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {
  countActiveCriteria,
  dependsOnMetadata,
  EMPTY_FILTER,
} from '../../../services/titles/titleFilter';
import type {TitleFilter, TitleKind} from '../../../types/library';
import {ContinueWatchingShelf} from './ContinueWatchingShelf';
import {GridSkeleton} from './GridSkeleton';
import {GridToolbar} from './GridToolbar';
import {PosterGrid} from './PosterGrid';
import {UpdatePrompt} from './UpdatePrompt';

/** The content of the Movies and Shows tabs. */
export function TitleBrowser({kind}: {kind: TitleKind}): ReactElement {
  const {t} = useTranslation(['titles', 'common']);
  const navigation = useRootNavigation();
  const [sort, setSort] = usePreference(`${kind}Sort`);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const {query, titles, titleCount, loadNextPage, reloadTitles} = useTitleGrid(
    kind,
    sort,
    filter,
  );
  const [reloadCount, setReloadCount] = useState(0);

  function reloadGrid(): void {
    setReloadCount(reloadCount + 1);
    reloadTitles();
  }

  /** Reloads for an unchanged filter too, so the grid matches the sheet's count. */
  function applyFilter(newFilter: TitleFilter): void {
    setFilter(newFilter);
    reloadGrid();
  }

  const header = (
    <TabHeader
      title={t(`${kind}.heading`)}
      detail={
        titleCount ? t('grid.titleCount', {count: titleCount}) : undefined
      }
      hasSearch
    />
  );

  if (query.data?.length === 0 && countActiveCriteria(filter) === 0) {
    return (
      <Screen isFullWidth header={header}>
        <EmptyState
          icon={TITLE_ICONS[kind]}
          title={t(`${kind}.emptyTitle`)}
          message={t(`${kind}.emptyMessage`)}
          action={{
            label: t('common:actions.addPlaylist'),
            onPress: () =>
              navigation.navigate('AddPlaylist', {sourceType: 'url'}),
          }}
        />
      </Screen>
    );
  }

  const emptyContent = query.data ? (
    <EmptyState
      icon="filter-off-outline"
      title={t('grid.noMatchTitle')}
      message={t('grid.noMatchMessage')}
      action={{
        label: t('grid.resetFilter'),
        onPress: () => setFilter(EMPTY_FILTER),
      }}
    />
  ) : (
    <QueryFallback query={query} skeleton={<GridSkeleton />} />
  );

  return (
    <Screen isFullWidth header={header}>
      <PosterGrid
        titles={titles}
        emptyContent={emptyContent}
        onEndReached={loadNextPage}
        header={
          <>
            <ContinueWatchingShelf kind={kind} />
            <GridToolbar
              kind={kind}
              filter={filter}
              sort={sort}
              onFilterChange={applyFilter}
              onSortChange={setSort}
            />
          </>
        }
      />
      {query.data && (sort === 'rating' || dependsOnMetadata(filter)) && (
        <UpdatePrompt
          key={JSON.stringify([sort, filter, reloadCount])}
          kind={kind}
          onUpdate={reloadGrid}
        />
      )}
    </Screen>
  );
}

import type {ReactElement} from 'react';
import {useStores} from '../../hooks/appContexts';
import {useRecordList} from '../../hooks/lists/useRecordList';
import {RecordListScreen} from './RecordListScreen';

export function FavoritesScreen(): ReactElement {
  const list = useRecordList('Favorites', useStores().favorites);
  return (
    <RecordListScreen
      list={list}
      createSections={items => [{key: 'all', data: items}]}
    />
  );
}

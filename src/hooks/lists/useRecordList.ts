import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {createListItems, type ListItem} from '../../services/lists/listItems';
import {getContents} from '../../services/playlist/getContents';
import type {RecordStore} from '../../stores/recordStore';
import type {Favorite, Recent} from '../../types/records';
import {useShowToast} from '../appContexts';
import {useLibraryQuery} from '../libraryQueries';

export interface RecordList {
  name: 'Favorites' | 'Recents';
  /** Undefined while `query` is loading or has failed. */
  items: ListItem[] | undefined;
  query: UseQueryResult;
  /** Includes records whose content is in no playlist. */
  recordCount: number;
  /** Removes the record and offers Undo in a toast. */
  removeItem: (contentKey: string) => void;
}

export function useRecordList<Value extends Favorite | Recent>(
  name: RecordList['name'],
  store: RecordStore<Value>,
): RecordList {
  const {t} = useTranslation(['lists', 'common']);
  const showToast = useShowToast();
  const {activeRecords, setValue} = useStore(store);
  const contentKeys = [...activeRecords.keys()];
  const query = useLibraryQuery(
    ['contents', contentKeys],
    database => getContents(database, contentKeys),
    {
      placeholderData: keepPreviousData,
    },
  );
  const items =
    query.data && createListItems(activeRecords.values(), query.data);
  // Placeholder data lacks new keys, so it cannot establish that a list is empty.
  const isLoading =
    query.isPlaceholderData && items?.length === 0 && contentKeys.length > 0;

  /** The original value restores the sort position; a newer record is kept. */
  function restoreItem(contentKey: string, value: Value): void {
    if (!store.getState().activeRecords.has(contentKey)) {
      setValue(contentKey, value);
    }
  }

  function removeItem(contentKey: string): void {
    const record = activeRecords.get(contentKey);
    if (!record) {
      return;
    }
    setValue(contentKey, null);
    showToast({
      status: 'info',
      message: t(`${name}.removed`),
      action: {
        label: t('common:actions.undo'),
        onPress: () => restoreItem(contentKey, record.value),
      },
    });
  }

  return {
    name,
    items: isLoading ? undefined : items,
    query,
    recordCount: contentKeys.length,
    removeItem,
  };
}

import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStores} from '../../hooks/appContexts';
import {useCalendarTime} from '../../hooks/lists/useCalendarTime';
import {useRecordList} from '../../hooks/lists/useRecordList';
import {groupItemsByDay} from '../../services/lists/listItems';
import {RecordListScreen} from './RecordListScreen';

export function RecentsScreen(): ReactElement {
  const {t} = useTranslation('lists');
  const list = useRecordList('Recents', useStores().recents);
  const now = useCalendarTime();

  function formatDay(day: number): string {
    switch (differenceInCalendarDays(now, day)) {
      case 0:
        return t('today');
      case 1:
        return t('yesterday');
      default:
        return format(
          day,
          isSameYear(day, now) ? 'EEEE, MMMM d' : 'MMMM d, yyyy',
        );
    }
  }

  return (
    <RecordListScreen
      list={list}
      createSections={items =>
        [...groupItemsByDay(items, now)].map(([day, data]) => ({
          key: String(day),
          title: formatDay(day),
          data,
        }))
      }
    />
  );
}

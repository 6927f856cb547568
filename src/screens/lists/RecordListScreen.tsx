import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';
import type {RecordList} from '../../hooks/lists/useRecordList';
import type {ListItem} from '../../services/lists/listItems';
import {EmptyList} from './EmptyList';
import {type RecordSection, RecordSections} from './RecordSections';

interface Props {
  list: RecordList;
  createSections: (items: ListItem[]) => RecordSection[];
}

function ListContent({list, createSections}: Props): ReactElement {
  if (!list.items) {
    return <QueryFallback query={list.query} />;
  }
  if (list.items.length === 0) {
    return <EmptyList listName={list.name} hasOrphans={list.recordCount > 0} />;
  }
  return (
    <RecordSections
      sections={createSections(list.items)}
      onRemove={list.removeItem}
    />
  );
}

export function RecordListScreen(props: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<TabHeader title={t(`tabs.${props.list.name}`)} />}>
      <ListContent {...props} />
    </Screen>
  );
}

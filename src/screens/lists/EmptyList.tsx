import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import type {RecordList} from '../../hooks/lists/useRecordList';
import {usePlaylists} from '../../hooks/playlists/usePlaylists';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {selectFirstContentTab} from '../../services/playlist/selectFirstContentTab';

const LIST_ICONS = {Favorites: 'heart-outline', Recents: 'history'} as const;

interface Props {
  listName: RecordList['name'];
  /** Records exist, but no playlist has their content. */
  hasOrphans: boolean;
}

export function EmptyList({listName, hasOrphans}: Props): ReactElement {
  const {t} = useTranslation('lists');
  const navigation = useRootNavigation();
  const {data: playlists = []} = usePlaylists();
  const contentTab = selectFirstContentTab(
    playlists.map(playlist => playlist.report),
  );
  return (
    <EmptyState
      icon={LIST_ICONS[listName]}
      title={t(hasOrphans ? 'orphanTitle' : `${listName}.emptyTitle`)}
      message={t(
        hasOrphans ? `${listName}.orphanMessage` : `${listName}.emptyMessage`,
      )}
      action={{
        label: t(`browse.${contentTab}`),
        onPress: () => navigation.navigate('Home', {screen: contentTab}),
      }}
    />
  );
}

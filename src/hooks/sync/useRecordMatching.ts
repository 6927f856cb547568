import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getLibraryVersion,
  startRecordMatching,
} from '../../services/sync/startRecordMatching';
import {useDatabase, useShowToast, useStores} from '../appContexts';
import {usePlaylists} from '../playlists/usePlaylists';

/** Runs while sync is off too: a record can arrive before its playlist. */
export function useRecordMatching(): void {
  const {t} = useTranslation();
  const database = useDatabase();
  const stores = useStores();
  const showToast = useShowToast();
  const {data: playlists} = usePlaylists();
  const libraryVersion = playlists?.length
    ? getLibraryVersion(playlists)
    : null;

  useEffect(() => {
    if (libraryVersion === null) {
      return undefined;
    }
    return startRecordMatching({
      database,
      stores,
      libraryVersion,
      onError: () =>
        showToast({status: 'error', message: t('errors.saveFailed')}),
    });
  }, [database, stores, libraryVersion, showToast, t]);
}

import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {openDatabase} from '../database/openDatabase';
import {deleteUnreferencedFiles} from '../services/playlist/managePlaylists';
import {loadAppStores} from '../stores/appStores';
import {createImportStore} from '../stores/importStore';
import {createToastStore} from '../stores/toastStore';
import {type AppData, useDependencies} from './appContexts';

/** Loads the stores and opens the database, once per launch. */
export function useStartup(): UseQueryResult<AppData> {
  const dependencies = useDependencies();
  const {sqlEngine, recordStorage, clock} = dependencies;
  const {t} = useTranslation();

  async function openAppData(): Promise<AppData> {
    const toastStore = createToastStore();
    const stores = await loadAppStores({
      storage: recordStorage,
      clock,
      onWriteError: () =>
        toastStore
          .getState()
          .showToast({status: 'error', message: t('errors.saveFailed')}),
    });
    const database = await openDatabase(sqlEngine);
    await deleteUnreferencedFiles({...dependencies, database});
    return {database, stores, toastStore, importStore: createImportStore()};
  }

  return useQuery({
    queryKey: ['startup'],
    queryFn: openAppData,
    gcTime: Infinity,
    structuralSharing: false,
  });
}

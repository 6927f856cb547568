import CueshelfDriveAuth from 'cueshelf-drive-auth';
import type {SyncStore} from '../../types/sync';
import type {LoadCloudLibrary} from './cloudLibrary';
import {createDriveSyncStore} from './createDriveSyncStore';
import {createICloudSyncStore} from './createICloudSyncStore';

/** Deferred until sync is on: evaluating the library contacts iCloud. */
function loadCloudLibrary(): ReturnType<LoadCloudLibrary> {
  return import('react-native-cloud-storage');
}

export function createPhoneSyncStore(): SyncStore {
  return CueshelfDriveAuth
    ? createDriveSyncStore(loadCloudLibrary, CueshelfDriveAuth)
    : createICloudSyncStore(loadCloudLibrary);
}

import type {Spec as DriveAuth} from 'cueshelf-drive-auth';
import type {CloudStorage} from 'react-native-cloud-storage';
import {z} from 'zod';
import {SyncError} from '../../services/sync/SyncError';
import type {SyncStore} from '../../types/sync';
import {
  getSnapshotName,
  hasErrorCode,
  type LoadCloudLibrary,
  parseInstallationId,
} from './cloudLibrary';

/** The library's default of 3 s is too short for a mobile network. */
const HTTP_TIMEOUT_MS = 20_000;

/** The library does not export the class of its HTTP errors. */
const unauthorizedErrorSchema = z.union([
  z.object({status: z.literal(401)}),
  z.object({code: z.literal('ERR_AUTHENTICATION_FAILED')}),
]);
const httpErrorSchema = z.object({
  json: z.object({
    error: z.object({errors: z.array(z.object({reason: z.string()}))}),
  }),
});

type DriveOperation<Result> = (drive: CloudStorage) => Promise<Result>;

function rethrowAsSyncError(error: unknown): never {
  if (hasErrorCode(error, 'E_SIGNED_OUT')) {
    throw new SyncError('signedOut', 'No account grants drive.appdata');
  }
  const causes = httpErrorSchema.safeParse(error).data?.json.error.errors;
  throw causes?.some(({reason}) => reason === 'storageQuotaExceeded')
    ? new SyncError('quotaExceeded')
    : error;
}

async function readSnapshots(
  drive: CloudStorage,
): Promise<Map<string, string>> {
  const snapshots = new Map<string, string>();
  for (const fileName of await drive.readdir('/')) {
    const installationId = parseInstallationId(fileName);
    if (installationId !== null) {
      snapshots.set(installationId, await drive.readFile(fileName));
    }
  }
  return snapshots;
}

export function createDriveSyncStore(
  loadLibrary: LoadCloudLibrary,
  driveAuth: DriveAuth,
): SyncStore {
  async function openDrive(accessToken: string): Promise<CloudStorage> {
    const library = await loadLibrary();
    return new library.CloudStorage(library.CloudStorageProvider.GoogleDrive, {
      accessToken,
      scope: library.CloudStorageScope.AppData,
      timeout: HTTP_TIMEOUT_MS,
    });
  }

  /** Retries once with a new token when Drive rejects the cached one. */
  async function runAuthorized<Result>(
    operation: DriveOperation<Result>,
  ): Promise<Result> {
    const accessToken = await driveAuth.getAccessToken();
    try {
      return await operation(await openDrive(accessToken));
    } catch (error) {
      if (!unauthorizedErrorSchema.safeParse(error).success) {
        throw error;
      }
      await driveAuth.clearAccessToken(accessToken);
      return operation(await openDrive(await driveAuth.getAccessToken()));
    }
  }

  return {
    provider: 'googleDrive',
    requestAccess: async () => {
      const isGranted = await driveAuth
        .requestAccess()
        .catch(rethrowAsSyncError);
      return isGranted ? 'granted' : 'canceled';
    },
    readSnapshots: () => runAuthorized(readSnapshots).catch(rethrowAsSyncError),
    writeSnapshot: (installationId, text) =>
      runAuthorized(drive =>
        drive.writeFile(getSnapshotName(installationId), text),
      ).catch(rethrowAsSyncError),
    deleteSnapshot: installationId =>
      runAuthorized(drive =>
        drive.unlink(getSnapshotName(installationId)),
      ).catch(rethrowAsSyncError),
    // Drive sends change notifications to servers only.
    onChange: () => () => undefined,
  };
}

import type * as CloudLibrary from 'react-native-cloud-storage';

export type LoadCloudLibrary = () => Promise<typeof CloudLibrary>;

const SNAPSHOT_PREFIX = 'snapshot-';

/** An iCloud key (at most 64 bytes) or a Drive file name. */
export function getSnapshotName(installationId: string): string {
  return SNAPSHOT_PREFIX + installationId;
}

/** Returns null when `name` does not belong to a snapshot. */
export function parseInstallationId(name: string): string | null {
  return name.startsWith(SNAPSHOT_PREFIX)
    ? name.slice(SNAPSHOT_PREFIX.length)
    : null;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Object && 'code' in error && error.code === code;
}

import {z} from 'zod';
import {parseJson} from '../../storage/parseJson';
import {
  createRecordSchema,
  favoriteSchema,
  matchCorrectionSchema,
  preferencesSchema,
  progressSchema,
  recentSchema,
  timestampSchema,
} from '../../storage/recordSchemas';
import {splitIntoBatches} from '../../storage/splitIntoBatches';
import type {UserRecord} from '../../types/records';
import {BYTES_PER_MEGABYTE} from '../byteUnits';
import {hashContentKey} from '../records/hashContentKey';
import {BackupError} from './BackupError';

export const BACKUP_FORMAT = 'cueshelf-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

/** Verifying this many records takes at most two frames on Hermes. */
const RECORDS_PER_TASK = 250;

const headerSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
});

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  preferences: preferencesSchema,
  playlists: z.array(
    z.object({name: z.string().trim().min(1), url: z.string()}),
  ),
  favorites: z.array(createRecordSchema(favoriteSchema)),
  recents: z.array(createRecordSchema(recentSchema)),
  progress: z.array(createRecordSchema(progressSchema)),
  corrections: z.array(createRecordSchema(matchCorrectionSchema)),
});

export type Backup = z.infer<typeof backupSchema>;

/** A record stored under another hashedKey could never be updated or removed. */
function hasValidKey({contentKey, hashedKey}: UserRecord<object>): boolean {
  try {
    return contentKey === null || hashContentKey(contentKey) === hashedKey;
  } catch {
    return false;
  }
}

async function verifyKeys({
  favorites,
  recents,
  progress,
  corrections,
}: Backup): Promise<void> {
  const records = [...favorites, ...recents, ...progress, ...corrections];
  for (const batch of splitIntoBatches(records, RECORDS_PER_TASK)) {
    if (!batch.every(hasValidKey)) {
      throw new BackupError('damaged', 'hashedKey does not match contentKey');
    }
    // Yields to the event loop, so that the UI stays responsive.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
}

/** Validates the whole file, and rejects with a BackupError if any part fails. */
export async function parseBackup(text: string): Promise<Backup> {
  const content = parseJson(text, headerSchema);
  if (!content) {
    // A truncated backup is not JSON, but it still names its format.
    throw new BackupError(
      text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'notBackup',
    );
  }
  if (content.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version ${content.version} exceeds BACKUP_VERSION (${BACKUP_VERSION})`,
    );
  }
  const backup = backupSchema.safeParse(content).data;
  if (!backup) {
    throw new BackupError('damaged', 'The content does not match backupSchema');
  }
  await verifyKeys(backup);
  return backup;
}

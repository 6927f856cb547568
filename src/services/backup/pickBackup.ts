import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import type {Files} from '../../types/device';
import type {PlaylistContext} from '../playlist/playlistContext';
import {BackupError} from './BackupError';
import {type Backup, MAX_BACKUP_BYTES, parseBackup} from './backupFormat';

async function readText(files: Files, fileName: string): Promise<string> {
  const byteCount = await files.getSize(fileName);
  return byteCount === 0
    ? ''
    : new TextDecoder().decode(await files.readBytes(fileName, 0, byteCount));
}

/** Opens the file picker. Resolves to null when the user cancels. */
export async function pickBackup({
  files,
  generateId,
}: PlaylistContext): Promise<Backup | null> {
  const fileName = generateId();
  try {
    const {status} = await files.pickFile({
      fileName,
      maxBytes: MAX_BACKUP_BYTES,
    });
    if (status === 'tooLarge') {
      throw new BackupError(
        'tooLarge',
        `The file exceeds MAX_BACKUP_BYTES (${MAX_BACKUP_BYTES})`,
      );
    }
    return status === 'canceled'
      ? null
      : await parseBackup(await readText(files, fileName));
  } catch (error) {
    throw error instanceof BackupError
      ? error
      : new BackupError('unreadable', String(error));
  } finally {
    await files.deleteFile(fileName);
  }
}

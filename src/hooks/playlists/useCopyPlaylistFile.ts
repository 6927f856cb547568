import {useTranslation} from 'react-i18next';
import {MAX_PLAYLIST_BYTES} from '../../services/playlist/limits';
import type {LocalFile} from '../../types/playlist';
import {useDependencies, useShowToast} from '../appContexts';

/**
 * Copies the file at `uri`, or else a file that the user picks, into the
 * private directory. A failure is reported in a toast.
 */
export function useCopyPlaylistFile(
  onCopied: (file: LocalFile) => void,
): (uri?: string) => void {
  const {t} = useTranslation('playlists');
  const {files, generateId} = useDependencies();
  const showToast = useShowToast();

  return uri => {
    const fileName = `${generateId()}.m3u`;
    const destination = {fileName, maxBytes: MAX_PLAYLIST_BYTES};
    const copy = uri
      ? files.copyFromUri(uri, destination)
      : files.pickFile(destination);
    copy.then(
      result => {
        if (result.status === 'copied') {
          const displayName = result.displayName || t('detail.title');
          onCopied({fileName, displayName});
        } else if (result.status === 'tooLarge') {
          showToast({
            status: 'error',
            message: t('failures.tooManyBytes.title'),
          });
        }
      },
      () => showToast({status: 'error', message: t('form.fileUnreadable')}),
    );
  };
}

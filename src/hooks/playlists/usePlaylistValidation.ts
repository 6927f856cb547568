import {useTranslation} from 'react-i18next';
import {
  isAmbiguousSourceUrl,
  parseSourceUrl,
} from '../../services/urls/sourceUrl';
import type {PlaylistSource} from '../../types/playlist';
import {usePlaylists} from './usePlaylists';

/** Each function returns the message for the user, or null for a valid value. */
interface PlaylistValidation {
  validateName: (name: string) => string | null;
  validateSource: (source: PlaylistSource | undefined) => string | null;
}

/** editedPlaylistId is exempt from the check for a duplicate URL. */
export function usePlaylistValidation(
  editedPlaylistId?: string,
): PlaylistValidation {
  const {t} = useTranslation('playlists');
  const {data: playlists} = usePlaylists();

  function validateUrl(text: string): string | null {
    const sourceUrl = parseSourceUrl(text);
    if (!sourceUrl) {
      return isAmbiguousSourceUrl(text)
        ? t('failures.ambiguousUrl.hint')
        : t('form.urlInvalid');
    }
    const duplicate = playlists?.find(
      playlist =>
        playlist.sourceUrl === sourceUrl.url &&
        playlist.id !== editedPlaylistId,
    );
    return duplicate ? t('form.urlDuplicate', {name: duplicate.name}) : null;
  }

  return {
    validateName: name => (name.trim() ? null : t('form.nameRequired')),
    validateSource: source => {
      if (!source) {
        return t('form.fileRequired');
      }
      return source.type === 'url' ? validateUrl(source.url) : null;
    },
  };
}

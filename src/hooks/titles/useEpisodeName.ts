import {useTranslation} from 'react-i18next';
import {joinLabels} from '../../i18n/formatText';
import {getEpisodeNumber} from '../../services/playlist/contentKey';
import type {Episode} from '../../types/library';

interface EpisodeName {
  /** For example "Low Water", or "Episode 2" when the entry has no name. */
  name: string;
  /** For a screen reader, as in "Episode 2, Low Water". */
  label: string;
}

export function useEpisodeName(content: Episode): EpisodeName {
  const {name, show} = content;
  const episode = getEpisodeNumber(content);
  const {t} = useTranslation('titles');
  const numberedName =
    episode === null ? null : t('episodes.numberedName', {episode});
  return {
    name: name ?? numberedName ?? show.displayTitle,
    label: joinLabels(numberedName, name) || show.displayTitle,
  };
}

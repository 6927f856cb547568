import {formatRelative} from 'date-fns/formatRelative';
import {useTranslation} from 'react-i18next';
import {getEpisodeNumber} from '../services/playlist/contentKey';
import {SPECIALS_SEASON} from '../services/titles/seasons';
import type {Episode} from '../types/library';
import type {Progress} from '../types/records';
import {useDependencies} from './appContexts';

interface Formatters {
  /** For example "1 h 12 min"; at least "1 min". */
  formatDuration: (durationSec: number) => string;
  /** For example "1 h 12 min left". */
  formatRemainingTime: (progress: Progress) => string;
  /** For example "S1 E3"; null for an episode without numbers. */
  formatEpisodeNumber: (episode: Episode) => string | null;
  formatGroupName: (group: string) => string;
  formatNumber: (value: number) => string;
  /** For example "today at 7:52 AM", or a date after a week. */
  formatTimestamp: (timestamp: number) => string;
}

export function useFormatters(): Formatters {
  const {t} = useTranslation();
  const {clock} = useDependencies();

  function formatDuration(durationSec: number): string {
    const totalMinutes = Math.max(1, Math.round(durationSec / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('time.minutes', {minutes});
    }
    return minutes === 0
      ? t('time.hours', {hours})
      : t('time.hoursAndMinutes', {hours, minutes});
  }

  return {
    formatDuration,
    formatRemainingTime: ({positionSec, durationSec}) =>
      t('time.remaining', {
        duration: formatDuration(durationSec - positionSec),
      }),
    formatEpisodeNumber: content => {
      const {season} = content;
      const episode = getEpisodeNumber(content);
      if (season === null || episode === null) {
        return null;
      }
      return season === SPECIALS_SEASON
        ? t('episode.special', {episode})
        : t('episode.number', {season, episode});
    },
    formatGroupName: group => group || t('ungrouped'),
    formatNumber: value => t('number', {value}),
    formatTimestamp: timestamp => formatRelative(timestamp, clock.now()),
  };
}

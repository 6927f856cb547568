import type {Episode} from '../../types/library';
import {sortEpisodes, SPECIALS_SEASON} from '../playback/nextEpisode';

/** Null stands for the episodes without numbers. */
export type SeasonNumber = Episode['season'];

/** The keys and each list are in viewing order. */
export function groupBySeason(
  episodes: readonly Episode[],
): Map<SeasonNumber, Episode[]> {
  const episodesBySeason = new Map<SeasonNumber, Episode[]>();
  for (const episode of sortEpisodes(episodes)) {
    const seasonEpisodes = episodesBySeason.get(episode.season) ?? [];
    seasonEpisodes.push(episode);
    episodesBySeason.set(episode.season, seasonEpisodes);
  }
  return episodesBySeason;
}

export function isRegularSeason(season: SeasonNumber): boolean {
  return season !== null && season !== SPECIALS_SEASON;
}

/**
 * Specials and unnumbered episodes are listed last but have no known position in
 * the series, so the regular seasons do not precede them.
 */
export function listPreviousEpisodes(
  episodes: readonly Episode[],
  {contentKey, season}: Episode,
): Episode[] {
  const candidates = sortEpisodes(episodes).filter(
    episode => isRegularSeason(season) || episode.season === season,
  );
  const index = candidates.findIndex(
    episode => episode.contentKey === contentKey,
  );
  return candidates.slice(0, Math.max(0, index));
}

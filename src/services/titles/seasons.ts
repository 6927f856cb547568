import type {Episode} from '../../types/library';

export const SPECIALS_SEASON = 0;
const LAST_RANK = Number.MAX_SAFE_INTEGER;

/** Null stands for the episodes without numbers. */
export type SeasonNumber = Episode['season'];

function getSeasonRank({season}: Episode): number {
  return season === SPECIALS_SEASON ? LAST_RANK : season ?? LAST_RANK - 1;
}

/** Returns numbered seasons, then unnumbered episodes as given, then specials. */
export function sortEpisodes(episodes: readonly Episode[]): Episode[] {
  return [...episodes].sort(
    (first, second) =>
      getSeasonRank(first) - getSeasonRank(second) ||
      (first.episode ?? LAST_RANK) - (second.episode ?? LAST_RANK),
  );
}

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

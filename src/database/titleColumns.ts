import type {Title} from '../types/library';
import {resolveLogoUrl} from './resolveLogoUrl';

export interface TitleColumns extends Omit<Title, 'genres' | 'logoUrl'> {
  id: number;
  genres: string;
  /** JSON: [logoUrl, sourceUrl, baseUrl] of the first playlist that has a logo. */
  logo: string | null;
}

export const TITLE_COLUMNS = `items.id, kind, content_key AS contentKey,
  items.name AS displayTitle, coalesce(lookup_title, items.name) AS lookupTitle,
  year, items.language, meta_status AS metaStatus,
  poster_url AS posterUrl, rating, genres, release_year AS releaseYear,
  (SELECT json_array(logo_url, source_url, base_url)
    FROM playlists CROSS JOIN entry_runs USING (import_id)
    WHERE item_id = items.id AND logo_url IS NOT NULL
    ORDER BY playlists.position) AS logo`;

export function toTitle(row: TitleColumns): Title {
  const [logoUrl = null, sourceUrl = null, baseUrl = null] = JSON.parse(
    row.logo ?? '[]',
  ) as (string | null)[];
  return {
    kind: row.kind,
    contentKey: row.contentKey,
    displayTitle: row.displayTitle,
    lookupTitle: row.lookupTitle,
    year: row.year,
    language: row.language,
    logoUrl: resolveLogoUrl(logoUrl, {sourceUrl, baseUrl}),
    metaStatus: row.metaStatus,
    posterUrl: row.posterUrl,
    rating: row.rating,
    genres: JSON.parse(row.genres) as string[],
    releaseYear: row.releaseYear,
  };
}

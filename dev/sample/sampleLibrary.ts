import channels from './data/channels.json';
import movies from './data/movies.json';
import shows from './data/shows.json';

export interface SampleChannel {
  name: string;
  group: string;
  /** One entry per quality; an empty list gives one unlabeled entry. */
  qualities: string[];
}

export interface SampleTitle {
  title: string;
  year: number;
  group: string;
  /** Absent for a title that the metadata backend must not match. */
  details?: {
    rating: number;
    genres: string[];
    plot: string;
    cast: string[];
    hasTrailer: boolean;
  };
}

export interface SampleMovie extends SampleTitle {
  variants?: {language: string; quality: string}[];
}

export interface SampleShow extends SampleTitle {
  seasons: {season: number; episodeTitles: string[]}[];
}

export const SAMPLE_CHANNELS: SampleChannel[] = channels;
export const SAMPLE_MOVIES: SampleMovie[] = movies;
export const SAMPLE_SHOWS: SampleShow[] = shows;

/** Converts a name to the form used in URL paths and media file names. */
export function createSlug(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}

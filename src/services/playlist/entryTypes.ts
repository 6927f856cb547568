import type {EntryKind, HttpHeaders, Quality} from '../../types/playlist';

/** The fields of one `#EXTINF` line and its URL line, as written. */
export interface RawEntry {
  /** Never empty. */
  rawName: string;
  /** Empty without a group. "Animation;Kids" is not split. */
  group: string;
  /** Can be relative; see `resolveStreamUrl`. */
  streamUrl: string;
  /** Can be relative; see `resolveLogoUrl`. */
  logoUrl: string | null;
  tvgId: string | null;
  /** Null when the entry sets no header. */
  httpHeaders: HttpHeaders | null;
  hasDuration: boolean;
}

/** A raw entry with the fields that its name and URL imply. */
export interface ClassifiedEntry extends Omit<RawEntry, 'hasDuration'> {
  kind: EntryKind;
  /** A channel's name without quality, a movie's title or a show's title. */
  baseName: string;
  /** The title for metadata, when it is not baseName: "Heat" for "Heat - CD 1". */
  lookupTitle: string | null;
  quality: Quality | null;
  /** The year of the movie or show. */
  year: number | null;
  /** Uppercase code, as in "EN - Title". Null for channels. */
  language: string | null;
  /** `season` and `episode` are both numbers or both null. */
  season: number | null;
  episode: number | null;
  /**
   * Tells apart the videos that share an episode number: "a", ".5", "-6" or
   * " part 2". Usually empty.
   */
  episodeSuffix: string;
  episodeTitle: string | null;
}

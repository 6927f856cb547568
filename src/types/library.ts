import type {HttpHeaders, Quality} from './playlist';

export type TitleKind = 'movie' | 'show';

export interface ChannelGroup {
  /** Empty for channels without a group. */
  name: string;
  channelCount: number;
}

export interface ChannelRow {
  kind: 'channel';
  /** Unique among rows; rows of different playlists can share a contentKey. */
  key: string;
  contentKey: string;
  playlistId: string;
  name: string;
  group: string;
  /** Can hold credentials; see `resolveLogoUrl`. */
  logoUrl: string | null;
  /** Distinct labeled qualities, best first. */
  qualities: Quality[];
}

type MetaStatus = 'pending' | 'found' | 'notFound';

/** The part of a title's metadata that the grid displays, filters and sorts. */
export interface TitleSummary {
  metaStatus: MetaStatus;
  posterUrl: string | null;
  rating: number | null;
  genres: string[];
  /** The catalog's year. It takes precedence for display and filtering. */
  releaseYear: number | null;
}

export interface Title extends TitleSummary {
  kind: TitleKind;
  contentKey: string;
  displayTitle: string;
  /** The title for metadata: "Heat" when displayTitle is "Heat - CD 1". */
  lookupTitle: string;
  /** The year in the entry name. */
  year: number | null;
  /** The language prefix, when it is part of contentKey. */
  language: string | null;
  /** Can hold credentials; see `resolveLogoUrl`. */
  logoUrl: string | null;
}

export interface Episode {
  kind: 'episode';
  contentKey: string;
  show: Title;
  season: number | null;
  episode: number | null;
  /** The episode's own title, when the entry name has one. */
  name: string | null;
}

/** A channel, movie or show. An episode is a part of its show's item. */
export type LibraryItem = ChannelRow | Title;

export const ITEM_KINDS = ['channel', 'movie', 'show'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export type Content = LibraryItem | Episode;
export type ContentKind = Content['kind'];

export interface BasicCredentials {
  username: string;
  password: string;
}

/** One stream of a channel, movie or episode. */
export interface Entry {
  /** Hash of playlistId and the stream URL. */
  id: string;
  playlistId: string;
  playlistName: string;
  quality: Quality | null;
  language: string | null;
  /** Absolute, and without `user:password@`. */
  streamUrl: string;
  httpHeaders: HttpHeaders;
  /** Valid for the origin of streamUrl only. */
  credentials: BasicCredentials | null;
}

export const TITLE_SORTS = ['name', 'recentlyAdded', 'rating'] as const;
export type TitleSort = (typeof TITLE_SORTS)[number];

export interface TitleFilter {
  /** A title matches when it has one of these genres. Empty disables. */
  genres: string[];
  minYear: number | null;
  maxYear: number | null;
  /** Zero disables. */
  minRating: number;
  group: string | null;
}

/** The sort values of the last row of the previous page. */
export type PageCursor = readonly (string | number)[];

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}

export interface SearchResults {
  channels: ChannelRow[];
  movies: Title[];
  shows: Title[];
}

/** The values that a TitleFilter can select, and the state of enrichment. */
export interface TitleFacets {
  /** In alphabetical order. */
  genres: string[];
  minYear: number | null;
  maxYear: number | null;
  /** In playlist order. An empty name stands for titles without a group. */
  groups: string[];
  totalCount: number;
  foundCount: number;
  pendingCount: number;
}

export interface TitleSummaryUpdate {
  contentKey: string;
  summary: TitleSummary;
  /** From this time on, listTitlesToEnrich returns the title again. */
  expiresAt: number;
}

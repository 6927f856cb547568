export type EntryKind = 'channel' | 'movie' | 'episode';

/** Best first. */
export const QUALITIES = ['UHD', 'FHD', 'HD', 'SD'] as const;

export type Quality = (typeof QUALITIES)[number];

export interface HttpHeaders {
  'User-Agent'?: string;
  Referer?: string;
}

export type SkipReason =
  | 'missingUrl'
  | 'missingExtinf'
  | 'notUrl'
  | 'blockedScheme'
  | 'relativeUrl';

interface SkippedLine {
  /** One-based. */
  lineNumber: number;
  reason: SkipReason;
}

export interface EntryCounts {
  channelCount: number;
  movieCount: number;
  episodeCount: number;
}

export const EMPTY_ENTRY_COUNTS: Readonly<EntryCounts> = {
  channelCount: 0,
  movieCount: 0,
  episodeCount: 0,
};

export interface ParseReport extends EntryCounts {
  skippedLineCount: number;
  /** The first 20 skipped lines. */
  firstSkippedLines: SkippedLine[];
  /** Names that contain U+FFFD because the file is not valid UTF-8. */
  invalidNameCount: number;
}

/** A file that was already copied into the private directory of `Files`. */
export interface LocalFile {
  fileName: string;
  displayName: string;
}

export type PlaylistSource =
  | {type: 'url'; url: string}
  | {type: 'file'; file: LocalFile};

/** The cause of a failed import or refresh. It never contains a URL. */
export type PlaylistFailure =
  | {code: 'httpStatus'; statusCode: number}
  | {
      code:
        | 'invalidUrl'
        | 'ambiguousUrl'
        | 'offline'
        | 'network'
        | 'timeout'
        | 'truncated'
        | 'notM3u'
        | 'noEntries'
        | 'hlsFile'
        | 'tooManyBytes'
        | 'tooManyEntries'
        | 'storage'
        | 'canceled';
    };

export interface ImportProgress extends EntryCounts {
  phase: 'download' | 'parse';
  /** Completed part of the phase, 0 to 1; null when the size is unknown. */
  fraction: number | null;
  byteCount: number;
}

/** Timestamps in the data model are milliseconds since the Unix epoch. */
export interface Playlist {
  id: string;
  name: string;
  sourceType: 'url' | 'file';
  sourceUrl: string | null;
  /** Display name of the picked file. */
  fileName: string | null;
  addedAt: number;
  refreshedAt: number;
  /** Null when the last refresh succeeded. */
  lastFailure: PlaylistFailure | null;
  entryCount: number;
  report: ParseReport;
}

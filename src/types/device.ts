export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement with positional parameters and returns its rows. */
  execute: <Row = never>(
    sql: string,
    parameters?: readonly SqlValue[],
  ) => Promise<Row[]>;
}

export interface SqlEngine {
  /** Opens two connections to the app's one database file. */
  openConnections: () => Promise<{
    reader: SqlConnection;
    writer: SqlConnection;
  }>;
}

/** A call accepts at most 500 keys, and concurrent writes can reorder. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

export interface DownloadRequest {
  url: string;
  /** Sent to the origin of `url` only. */
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  /** expectedBytes is null when the size is unknown or the body is encoded. */
  onProgress: (receivedBytes: number, expectedBytes: number | null) => void;
}

export interface DownloadResponse {
  statusCode: number;
  expectedBytes: number | null;
  /** The URL that answered, after any redirects. */
  finalUrl: string;
}

export interface CopyDestination {
  fileName: string;
  maxBytes: number;
}

export type CopyResult =
  | {status: 'copied'; displayName: string}
  | {status: 'tooLarge'}
  | {status: 'canceled'};

/** Every fileName is relative to one private directory that backups exclude. */
export interface Files {
  /**
   * Resolves for any HTTP status; rejects on a network error or abort. The
   * caller enforces the timeout and size limit, and deletes a partial file.
   */
  download: (request: DownloadRequest) => Promise<DownloadResponse>;
  /** Opens the system file picker and copies the selection. */
  pickFile: (destination: CopyDestination) => Promise<CopyResult>;
  /** Copies a file that another app passed through "Open with". */
  copyFromUri: (
    uri: string,
    destination: CopyDestination,
  ) => Promise<CopyResult>;
  getSize: (fileName: string) => Promise<number>;
  /** The range must be non-empty and lie within the file. */
  readBytes: (
    fileName: string,
    offset: number,
    length: number,
  ) => Promise<Uint8Array>;
  /** Lists downloaded and copied files; never the database. */
  listFileNames: () => Promise<string[]>;
  /** Resolves when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  /** Saves UTF-8 text at a location that the user chooses. */
  saveBackup: (
    suggestedName: string,
    text: string,
  ) => Promise<'saved' | 'canceled'>;
}

export interface Clipboard {
  /** Does not trigger the system's paste notice. Can be a false positive. */
  hasUrl: () => Promise<boolean>;
  /** Resolves to an empty string when the user denies access. */
  readText: () => Promise<string>;
}

export interface Connectivity {
  /** True on any network, including a LAN without internet access. */
  isConnected: () => boolean;
  onChange: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
  /** Calls `callback` once after delayMs. The result cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => Unsubscribe;
}

export interface Orientation {
  /** 'browse' is portrait on phones and unlocked on tablets. */
  setMode: (mode: 'browse' | 'unlocked' | 'portrait' | 'landscape') => void;
}

export interface ImageCache {
  /** Also deletes cookies, which images, downloads and streams share. */
  clear: () => Promise<void>;
}

export interface SystemSetting {
  isEnabled: () => boolean;
  onChange: (listener: () => void) => Unsubscribe;
}

export interface AccessibilitySettings {
  reducedMotion: SystemSetting;
  screenReader: SystemSetting;
}

import type {
  EntryCounts,
  HttpHeaders,
  ParseReport,
  SkipReason,
} from '../../../types/playlist';
import {escapeFilePath, getUrlType} from '../../urls/urlSyntax';
import type {RawEntry} from '../entryTypes';
import {MAX_ENTRY_COUNT} from '../limits';
import {PlaylistError} from '../PlaylistError';
import {createExtinfParser} from './createExtinfParser';
import {createLineSplitter} from './createLineSplitter';
import {
  addJsonHeaders,
  addOptionHeader,
  addSuffixHeaders,
  removeHeaderSuffix,
} from './httpHeaders';

const MAX_REPORTED_LINE_COUNT = 20;

/**
 * An HLS tag after this many entries that are not media segments is a stray line
 * in a channel list. Entries are withheld until then.
 */
const HLS_DETECTION_ENTRY_COUNT = 100;
const SEGMENT_EXTENSION = /\.(?:ts|m4s|aac)(?:$|\?)/i;

const HEADER_TAG = /^#EXTM3U/i;
/** Captures "EXTGRP" in "#EXTGRP: News". */
const TAG = /^#([a-z-]*[a-z])[\s:]*/i;

type LineReport = Omit<ParseReport, keyof EntryCounts | 'invalidNameCount'>;

type ParserResult =
  | {type: 'playlist'; remainingEntries: RawEntry[]; lineReport: LineReport}
  | {type: 'hlsManifest'};

/** Both functions throw PlaylistError as soon as the failure is known. */
interface PlaylistParser {
  /** Takes the next decoded text, of any length; returns completed entries. */
  push: (chunk: string) => RawEntry[];
  finish: () => ParserResult;
}

export function createPlaylistParser({
  allowsRelativeUrls,
}: {
  allowsRelativeUrls: boolean;
}): PlaylistParser {
  const lineReport: LineReport = {skippedLineCount: 0, firstSkippedLines: []};
  const completedEntries: RawEntry[] = [];
  const parseExtinf = createExtinfParser();
  let format: 'unknown' | ParserResult['type'] = 'unknown';
  let lineNumber = 0;
  let entryCount = 0;
  let nonSegmentCount = 0;
  let defaultGroup = '';
  let pendingEntry: RawEntry | null = null;
  let pendingLineNumber = 0;
  let pendingHeaders: HttpHeaders | null = null;

  function skipLine(reason: SkipReason, skippedLineNumber = lineNumber): void {
    const lines = lineReport.firstSkippedLines;
    lineReport.skippedLineCount += 1;
    // A missing URL is detected after the lines that follow its #EXTINF.
    const lastLine = lines[MAX_REPORTED_LINE_COUNT - 1];
    if (lastLine === undefined || skippedLineNumber < lastLine.lineNumber) {
      lines.push({lineNumber: skippedLineNumber, reason});
      lines.sort((first, second) => first.lineNumber - second.lineNumber);
      lines.splice(MAX_REPORTED_LINE_COUNT);
    }
  }

  function skipPendingEntry(): void {
    if (pendingEntry !== null) {
      skipLine('missingUrl', pendingLineNumber);
      pendingHeaders = null;
    }
  }

  function startEntry(line: string): void {
    skipPendingEntry();
    pendingEntry = parseExtinf(line);
    pendingLineNumber = lineNumber;
  }

  function completeEntry(entry: RawEntry, streamUrl: string): void {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT) {
      throw new PlaylistError(
        {code: 'tooManyEntries'},
        `entryCount ${entryCount} exceeds MAX_ENTRY_COUNT (${MAX_ENTRY_COUNT})`,
      );
    }
    if (!entry.hasDuration || !SEGMENT_EXTENSION.test(streamUrl)) {
      nonSegmentCount += 1;
    }
    entry.streamUrl = streamUrl;
    entry.group ||= defaultGroup;
    // Never a part of the URL: names are sent to the metadata backend.
    entry.rawName ||= entry.tvgId ?? `#${entryCount}`;
    if (pendingHeaders !== null) {
      entry.httpHeaders = {...entry.httpHeaders, ...pendingHeaders};
    }
    completedEntries.push(entry);
  }

  function parseUrlLine(line: string): void {
    const url = removeHeaderSuffix(line);
    const urlType = getUrlType(url);
    if (urlType === 'invalid') {
      skipLine('notUrl');
      return;
    }
    if (pendingEntry === null) {
      skipLine('missingExtinf');
    } else if (urlType === 'blocked') {
      skipLine('blockedScheme');
    } else if (urlType === 'relative' && !allowsRelativeUrls) {
      skipLine('relativeUrl');
    } else {
      if (url !== line) {
        pendingHeaders = addSuffixHeaders(
          pendingHeaders,
          line.slice(url.length),
        );
      }
      completeEntry(
        pendingEntry,
        urlType === 'relative' ? escapeFilePath(url) : url,
      );
    }
    pendingEntry = null;
    pendingHeaders = null;
  }

  function parseDirective(line: string): void {
    const [prefix = '', tag = ''] = TAG.exec(line) ?? [];
    const value = line.slice(prefix.length);
    switch (tag.toUpperCase()) {
      case 'EXTINF':
        startEntry(line);
        break;
      case 'EXT-X-STREAM-INF':
      case 'EXT-X-TARGETDURATION':
        if (nonSegmentCount < HLS_DETECTION_ENTRY_COUNT) {
          format = 'hlsManifest';
        }
        break;
      case 'EXTGRP':
        if (pendingEntry === null) {
          defaultGroup = value;
        } else {
          pendingEntry.group ||= value;
        }
        break;
      case 'EXTVLCOPT':
        pendingHeaders = addOptionHeader(pendingHeaders, value);
        break;
      case 'EXTHTTP':
        pendingHeaders = addJsonHeaders(pendingHeaders, value);
        break;
    }
  }

  function parseHeader(line: string): void {
    if (!HEADER_TAG.test(line)) {
      throw new PlaylistError(
        {code: 'notM3u'},
        'The text does not start with #EXTM3U',
      );
    }
    format = 'playlist';
  }

  function parseLine(untrimmedLine: string): void {
    lineNumber += 1;
    // trim() also removes a byte order mark.
    const line = untrimmedLine.trim();
    if (line === '' || format === 'hlsManifest') {
      return;
    }
    if (format === 'unknown') {
      parseHeader(line);
    } else if (line[0] !== '#') {
      parseUrlLine(line);
    } else if (line.startsWith('#EXTINF:')) {
      // The usual spelling bypasses the regular expression in parseDirective.
      startEntry(line);
    } else {
      parseDirective(line);
    }
  }

  const lineSplitter = createLineSplitter(parseLine);

  function push(chunk: string): RawEntry[] {
    lineSplitter.push(chunk);
    return nonSegmentCount < HLS_DETECTION_ENTRY_COUNT
      ? []
      : completedEntries.splice(0);
  }

  function finish(): ParserResult {
    lineSplitter.finish();
    if (format === 'hlsManifest') {
      return {type: format};
    }
    if (format === 'unknown') {
      throw new PlaylistError({code: 'notM3u'}, 'The text is empty');
    }
    skipPendingEntry();
    if (entryCount === 0) {
      throw new PlaylistError(
        {code: 'noEntries'},
        `entryCount is 0 and skippedLineCount is ${lineReport.skippedLineCount}`,
      );
    }
    return {type: format, remainingEntries: completedEntries, lineReport};
  }

  return {push, finish};
}

import type {EntryKind} from '../../../types/playlist';
import type {ClassifiedEntry, RawEntry} from '../entryTypes';
import type {ParsedTitle} from './parseTitle';

/** In UTF-16 code units. It bounds the parse time and key size of one entry. */
const MAX_LABEL_LENGTH = 1000;
const SPLIT_SURROGATE_PAIR = /[\ud800-\udbff]$/;

/** Returns the part of a name or group that is parsed and displayed. */
export function truncateLabel(label: string): string {
  return label.length > MAX_LABEL_LENGTH
    ? label.slice(0, MAX_LABEL_LENGTH).replace(SPLIT_SURROGATE_PAIR, '')
    : label;
}

export function createClassifiedEntry(
  entry: RawEntry,
  kind: EntryKind,
  name: ParsedTitle,
): ClassifiedEntry {
  // One literal, because a spread would copy properties one by one per entry.
  return {
    kind,
    rawName: entry.rawName,
    group: truncateLabel(entry.group),
    streamUrl: entry.streamUrl,
    logoUrl: entry.logoUrl,
    tvgId: entry.tvgId,
    httpHeaders: entry.httpHeaders,
    baseName: name.baseName,
    lookupTitle: name.lookupTitle,
    quality: name.quality,
    year: name.year,
    language: name.language,
    season: null,
    episode: null,
    episodeSuffix: '',
    episodeTitle: null,
  };
}

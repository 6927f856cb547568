import type {EntryKind} from '../../../types/playlist';
import type {ClassifiedEntry, RawEntry} from '../entryTypes';
import {getUrlPath, VIDEO_EXTENSION} from '../streamUrl';
import {findEpisodeMarker, type EpisodeMarker} from './episodeMarker';
import {parseChannelName} from './parseChannelName';
import {parseEpisodeTitle} from './parseEpisodeTitle';
import {BRACKETED_YEAR, parseTitle, type ParsedTitle} from './parseTitle';
import {findQuality} from './quality';
import {trimSeparators} from './trimSeparators';

const MOVIE_DIRECTORY = /(?:^|\/)(?:movies|films)\//i;

function createEntry(
  entry: RawEntry,
  kind: EntryKind,
  name: ParsedTitle,
): ClassifiedEntry {
  // Fields are listed because object spread is several times slower on Hermes.
  return {
    kind,
    rawName: entry.rawName,
    group: entry.group,
    streamUrl: entry.streamUrl,
    logoUrl: entry.logoUrl,
    tvgId: entry.tvgId,
    httpHeaders: entry.httpHeaders,
    baseName: name.baseName,
    quality: name.quality,
    year: name.year,
    language: name.language,
    season: null,
    episode: null,
    episodeTitle: null,
  };
}

export function classifyChannel(entry: RawEntry): ClassifiedEntry {
  const {baseName, quality} = parseChannelName(entry.rawName);
  return createEntry(entry, 'channel', {
    baseName,
    quality,
    year: null,
    language: null,
  });
}

/** Returns a function that classifies the entries of one playlist. */
export function createEntryClassifier(
  sourceUrl: string | null,
): (entry: RawEntry) => ClassifiedEntry {
  void sourceUrl;
  // Consecutive episodes usually share their show, which is then parsed once.
  let lastShow: {text: string; title: ParsedTitle} | null = null;

  function classifyEpisode(
    entry: RawEntry,
    marker: EpisodeMarker,
  ): ClassifiedEntry {
    const text =
      trimSeparators(marker.showText) === ''
        ? entry.group || entry.rawName
        : marker.showText;
    if (lastShow?.text !== text) {
      lastShow = {text, title: parseTitle(text)};
    }
    const result = createEntry(entry, 'episode', lastShow.title);
    result.season = marker.season;
    result.episode = marker.episode;
    if (marker.episodeText !== '') {
      result.episodeTitle = parseEpisodeTitle(marker.episodeText);
      result.quality = findQuality(marker.episodeText) ?? result.quality;
    }
    return result;
  }

  return function classifyEntry(entry) {
    const {rawName, hasDuration} = entry;
    const path = getUrlPath(entry.streamUrl);
    if (path.includes('/movie/')) {
      return createEntry(entry, 'movie', parseTitle(rawName));
    }
    const isSeries = path.includes('/series/');
    const marker = findEpisodeMarker(rawName, isSeries);
    if (marker !== null) {
      return classifyEpisode(entry, marker);
    }
    if (isSeries) {
      const result = createEntry(entry, 'episode', parseTitle(rawName));
      result.episodeTitle = rawName;
      return result;
    }
    if (VIDEO_EXTENSION.test(path)) {
      const title = parseTitle(rawName);
      if (title.year !== null || hasDuration || MOVIE_DIRECTORY.test(path)) {
        return createEntry(entry, 'movie', title);
      }
    } else if (hasDuration && BRACKETED_YEAR.test(rawName)) {
      return createEntry(entry, 'movie', parseTitle(rawName));
    }
    return classifyChannel(entry);
  };
}

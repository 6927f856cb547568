import {getUrlPath, hasVideoExtension} from '../../urls/urlSyntax';
import type {ClassifiedEntry, RawEntry} from '../entryTypes';
import {createClassifiedEntry, truncateLabel} from './createClassifiedEntry';
import {createUrlKindReader} from './createUrlKindReader';
import {createMarkerFinder, type EpisodeMarker} from './episodeMarker';
import {parseChannelName} from './parseChannelName';
import {parseEpisodeTitle} from './parseEpisodeTitle';
import {parseShowTitle} from './parseShowTitle';
import {BRACKETED_YEAR, type ParsedTitle, parseTitle} from './parseTitle';
import {findQuality} from './quality';

const MOVIE_DIRECTORY = /\/(?:movies|films)\//i;

export function classifyChannel(entry: RawEntry): ClassifiedEntry {
  const {baseName, quality} = parseChannelName(truncateLabel(entry.rawName));
  return createClassifiedEntry(entry, 'channel', {
    baseName,
    quality,
    year: null,
    language: null,
  });
}

/**
 * Returns a function that classifies the entries of one playlist by the rules in
 * docs/playlist-formats.md.
 */
export function createEntryClassifier(
  sourceUrl: string | null,
): (entry: RawEntry) => ClassifiedEntry {
  const basePath = getUrlPath(sourceUrl ?? '/');
  const getUrlKind = createUrlKindReader(basePath);
  const findEpisodeMarker = createMarkerFinder();
  // Consecutive episodes usually share their show, which is then parsed once.
  let lastShowText = '';
  let lastShow: ParsedTitle | null = null;

  function classifyEpisode(
    entry: RawEntry,
    name: string,
    marker: EpisodeMarker | null,
  ): ClassifiedEntry {
    const showText = marker?.showText ?? name;
    if (showText !== lastShowText) {
      lastShowText = showText;
      lastShow = parseShowTitle(showText);
    }
    // In "S01E02 - Pilot", only the group names the show.
    const show =
      lastShow ??
      parseShowTitle(truncateLabel(entry.group)) ??
      parseTitle(name);
    const result = createClassifiedEntry(entry, 'episode', show);
    if (marker === null) {
      result.episodeTitle = name;
      return result;
    }
    result.season = marker.season;
    result.episode = marker.episode;
    if (marker.episodeText !== '') {
      result.episodeTitle = parseEpisodeTitle(marker.episodeText);
      result.quality = findQuality(marker.episodeText) ?? show.quality;
    }
    return result;
  }

  return function classifyEntry(entry) {
    const name = truncateLabel(entry.rawName);
    const urlKind = getUrlKind(entry.streamUrl);
    if (urlKind === 'movie') {
      return createClassifiedEntry(entry, 'movie', parseTitle(name));
    }
    const isSeries = urlKind === 'episode';
    const marker = findEpisodeMarker(name, isSeries);
    if (isSeries || marker !== null) {
      return classifyEpisode(entry, name, marker);
    }
    const path = getUrlPath(entry.streamUrl, basePath);
    if (hasVideoExtension(path)) {
      const title = parseTitle(name);
      if (title.year || entry.hasDuration || MOVIE_DIRECTORY.test(path)) {
        return createClassifiedEntry(entry, 'movie', title);
      }
    } else if (entry.hasDuration && BRACKETED_YEAR.test(name)) {
      return createClassifiedEntry(entry, 'movie', parseTitle(name));
    }
    return classifyChannel(entry);
  };
}

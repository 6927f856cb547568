import {getUrlPath, hasVideoExtension} from '../../urls/urlSyntax';
import type {ClassifiedEntry, RawEntry} from '../entryTypes';
import {createClassifiedEntry, truncateLabel} from './createClassifiedEntry';
import {createUrlKindReader} from './createUrlKindReader';
import {createMarkerFinder, type EpisodeMarker} from './episodeMarker';
import {BRACKETED_YEAR} from './findYear';
import {findNamePrefix} from './namePrefix';
import {parseChannelName} from './parseChannelName';
import {parseEpisodeText, parseUnnumberedName} from './parseEpisodeText';
import {parseShowTitle} from './parseShowTitle';
import {type ParsedTitle, parseTitle} from './parseTitle';
import {findQuality} from './quality';

const MOVIE_DIRECTORY = /\/(?:movies|films)\//i;
const CONTINUOUS_BROADCAST = /^(?:7[x×]24|24[x×](?:07|24))/i;

export function classifyChannel(entry: RawEntry): ClassifiedEntry {
  const {baseName, quality} = parseChannelName(truncateLabel(entry.rawName));
  return createClassifiedEntry(entry, 'channel', {
    baseName,
    lookupTitle: null,
    quality,
    year: null,
    language: null,
  });
}

/** The text after the show's title identifies the episode, not the show. */
function classifyUnnumberedEpisode(
  entry: RawEntry,
  name: string,
): ClassifiedEntry {
  const show = parseShowTitle(name, 'title') ?? parseGroupAsShow(entry, name);
  const result = createClassifiedEntry(entry, 'episode', show);
  result.episodeTitle = parseUnnumberedName(
    name.slice(findNamePrefix(name).length),
  );
  result.quality = parseTitle(name).quality;
  return result;
}

/** In "S01E02 - Pilot", only the group names the show. */
function parseGroupAsShow(entry: RawEntry, name: string): ParsedTitle {
  return parseShowTitle(truncateLabel(entry.group)) ?? parseTitle(name);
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
    marker: EpisodeMarker,
  ): ClassifiedEntry {
    const {showText} = marker;
    if (showText !== lastShowText) {
      lastShowText = showText;
      lastShow = parseShowTitle(showText);
    }
    const show = lastShow ?? parseGroupAsShow(entry, name);
    const result = createClassifiedEntry(entry, 'episode', show);
    result.season = marker.season;
    result.episode = marker.episode;
    result.episodeSuffix = marker.suffix;
    if (marker.episodeText !== '') {
      const {title, suffix} = parseEpisodeText(
        marker.episodeText,
        marker.episode,
      );
      result.episodeTitle = title;
      result.episodeSuffix += suffix;
      result.quality = findQuality(marker.episodeText) ?? show.quality;
    }
    return result;
  }

  /** True for "Sports 7x24" on a stream. */
  function isChannelName(
    entry: RawEntry,
    name: string,
    marker: EpisodeMarker,
  ): boolean {
    return (
      !entry.hasDuration &&
      CONTINUOUS_BROADCAST.test(name.slice(marker.showText.length)) &&
      !hasVideoExtension(getUrlPath(entry.streamUrl, basePath))
    );
  }

  return function classifyEntry(entry) {
    const name = truncateLabel(entry.rawName);
    const urlKind = getUrlKind(entry.streamUrl);
    if (urlKind === 'movie') {
      return createClassifiedEntry(entry, 'movie', parseTitle(name));
    }
    const isSeries = urlKind === 'episode';
    const marker = findEpisodeMarker(name, isSeries);
    if (marker !== null && (isSeries || !isChannelName(entry, name, marker))) {
      return classifyEpisode(entry, name, marker);
    }
    if (isSeries) {
      return classifyUnnumberedEpisode(entry, name);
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

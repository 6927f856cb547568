import {VIDEO_EXTENSION_PATTERN} from '../../urls/urlSyntax';
import {AIR_DATE, findSeason, HAS_DIGIT, SEASON_WORD} from './seasonAndDate';

export interface EpisodeMarker {
  season: number;
  episode: number;
  /** "a" for "E05a", ".5" for "E05.5" and "-6" for "E05-E06". Usually empty. */
  suffix: string;
  /** The text before the marker, which names the show. */
  showText: string;
  /** The text after the marker: the episode's own title and release tags. */
  episodeText: string;
}

const EPISODE_WORD =
  '(?:ep?|[eé]pisode|epis[oó]dio|cap[ií]tulo|folge|aflevering|odcinek|bölüm|puntata|tập|сер[иі]я|эпизод|الحلقة)';
const GAP = '[\\s._,:|–-]{0,3}';
/** The rest of a multi-episode name: "E02", "-E02", "-02" or "x02". */
const FURTHER_EPISODES =
  '(?:(?:[-+& ]?(?:s\\d\\d?)?e|-(?:\\d\\d?x)?|x)\\d{1,4}){0,8}';
/** "a", or ".5" unless a title continues it, as in "S01E05.3.Wishes". */
const SUBDIVISION = `[a-f]|\\.\\d(?=$|[ \\])]|\\.(?:\\d{3,4}p|${VIDEO_EXTENSION_PATTERN}))`;
/** Forms like "1x02" that mean something else. */
const NON_EPISODE_FORMS = [
  '24x365|7x24小', // Continuous broadcasts
  '4x[1248]00', // Relay races
  '(?<=\\d\\.)[01]x26[45]', // Audio channels and codec: "5.1x264"
  '^\\d+x\\d+[ .(]+\\d{4}\\b', // Title and year: "10x10 (2018)"
].join('|');

/**
 * Group 1 of `pattern` is the season (empty when absent) and group 2 the episode.
 * The result adds SUBDIVISION as group 3 and FURTHER_EPISODES as group 4.
 */
function compileMarker(pattern: string): RegExp {
  return new RegExp(
    `(?<![a-z\\d])${pattern}(${SUBDIVISION})?(${FURTHER_EPISODES})(?:v\\d)?(?![a-z\\d])`,
    'i',
  );
}

/** Markers that make any entry an episode, most frequent first. */
const EXPLICIT_MARKERS = [
  // "S01E02", "1x02", "Season 1 Episode 2" and "1. Sezon 2. Bölüm"
  `s(\\d{1,4})${GAP}x?${EPISODE_WORD}[\\s.]{0,2}(\\d{1,4})`,
  `(?!${NON_EPISODE_FORMS})(\\d\\d?)[x×](\\d{2,3})`,
  `(?:${SEASON_WORD}|series)${GAP}(\\d{1,4})${GAP}${EPISODE_WORD}${GAP}(\\d{1,4})`,
  `(\\d\\d?)${GAP}${SEASON_WORD}${GAP}(\\d{1,4})${GAP}${EPISODE_WORD}`,
]
  .map(compileMarker)
  // "LostS01E02": the full form needs no separator.
  .concat(/s(\d\d)e(\d{2,4})/i);

/** Adds markers that could also be a channel ("E4") or a movie ("Episode 1"). */
const SERIES_MARKERS = [
  ...EXPLICIT_MARKERS,
  ...[
    // "T1 E2", "S1 - 02", "2. Bölüm", "Episode 2", "1x2", "2 серия", "Show - 02"
    // and "Show #2"
    `t(\\d\\d?)${GAP}${EPISODE_WORD}${GAP}(\\d{1,4})`,
    `(?:s|series |${SEASON_WORD} )(\\d\\d?) - (\\d{1,4})`,
    '()(\\d{1,4})\\. ?bölüm',
    `()${EPISODE_WORD}[\\s.]{0,2}(\\d{1,4})`,
    '(?!^)(\\d)x(\\d)',
    `()(\\d{1,4})[ .]{1,2}${EPISODE_WORD}`,
    '()(?<= - )(\\d{2,3}|1[0-7]\\d\\d)(?= [-[(]| END|v\\d|$|\\.)',
    '()(?<=. )#(\\d{1,4})',
  ].map(compileMarker),
  // "第2集" and "2화"
  /()(?:第|\b)(\d{1,4})[集話话화회]/,
];

const DEFAULT_SEASON = 1;
const LAST_NUMBER = /\d+$/;
/** A larger step is not a range of episodes: "S01E05x264". */
const MAX_RANGE_LENGTH = 30;

function getRangeSuffix(episode: number, furtherEpisodes: string): string {
  const lastEpisode = Number(LAST_NUMBER.exec(furtherEpisodes)?.[0]);
  return lastEpisode > episode && lastEpisode - episode < MAX_RANGE_LENGTH
    ? `-${lastEpisode}`
    : '';
}

function createMarker(name: string, match: RegExpExecArray): EpisodeMarker {
  const episode = Number(match[2]);
  return {
    season: Number(match[1] || (findSeason(name) ?? DEFAULT_SEASON)),
    episode,
    suffix:
      (match[3]?.toLowerCase() ?? '') +
      (match[4] ? getRangeSuffix(episode, match[4]) : ''),
    showText: name.slice(0, match.index),
    episodeText: name.slice(match.index + match[0].length),
  };
}

/** True for "News - 13.03.2024" and "News 2024-03-13 Episode 1". */
function isIdentifiedByDate(name: string, match: RegExpExecArray): boolean {
  const dateIndex = match[1] ? -1 : name.search(AIR_DATE);
  return dateIndex !== -1 && dateIndex < match.index;
}

/** `isSeries` is true when the URL already shows that the entry is an episode. */
function findEpisodeMarker(
  name: string,
  isSeries: boolean,
): EpisodeMarker | null {
  if (!HAS_DIGIT.test(name)) {
    return null;
  }
  for (const pattern of isSeries ? SERIES_MARKERS : EXPLICIT_MARKERS) {
    const match = pattern.exec(name);
    if (match !== null) {
      return isIdentifiedByDate(name, match) ? null : createMarker(name, match);
    }
  }
  return null;
}

/**
 * Returns findEpisodeMarker with a cache. Most names in a provider's list are
 * the previous show followed by a marker that was seen before.
 */
export function createMarkerFinder(): typeof findEpisodeMarker {
  const markersByText = new Map<string, EpisodeMarker>();
  let showText = '';

  return (name, isSeries) => {
    const cached =
      isSeries &&
      name.startsWith(showText) &&
      markersByText.get(name.slice(showText.length));
    if (cached) {
      return {
        season: cached.season,
        episode: cached.episode,
        suffix: cached.suffix,
        showText,
        episodeText: '',
      };
    }
    const marker = findEpisodeMarker(name, isSeries);
    if (marker?.episodeText === '') {
      showText = marker.showText;
      const markerText = name.slice(showText.length);
      // A marker that starts with a digit depends on the text before it.
      if (markerText.startsWith('S')) {
        markersByText.set(markerText, marker);
      }
    }
    return marker;
  };
}

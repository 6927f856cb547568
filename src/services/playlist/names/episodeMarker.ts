export interface EpisodeMarker {
  season: number;
  episode: number;
  /** The text before the marker, which names the show. */
  showText: string;
  /** The text after the marker: the episode's own title and release tags. */
  episodeText: string;
}

const SEASON_WORD =
  '(?:season|series|saison|staffel|temporada|stagione|seizoen|sezon|сезон)';
const EPISODE_WORD =
  '(?:ep?|[eé]pisode|epis[oó]dio|cap[ií]tulo|folge|aflevering|odcinek|bölüm|серия|эпизод)';
const GAP = '[\\s._,:|–-]{0,3}';
/** The rest of a multi-episode name: "E02", "-E02", "-02" or "x02". */
const FURTHER_EPISODES =
  '(?:(?:[-+& ]?(?:s\\d\\d?)?e|-(?:\\d\\d?x)?|x)\\d{1,4}){0,8}';
/** Forms like "1x02" that mean something else. */
const NON_EPISODE_FORMS = [
  '24x365|7x24小', // Continuous broadcasts
  '4x[1248]00', // Relay races
  '(?<=\\d\\.)[01]x26[45]', // Audio channels and codec: "5.1x264"
  '^\\d+x\\d+[ .(]+\\d{4}\\b', // Title and year: "10x10 (2018)"
].join('|');

/** Group 1 of each pattern is the season (empty when absent) and group 2 the episode. */
function compileMarker(pattern: string): RegExp {
  return new RegExp(
    `(?<![a-z\\d])${pattern}${FURTHER_EPISODES}(?:v\\d)?(?![a-z\\d])`,
    'i',
  );
}

/** Markers that make any entry an episode, most frequent first. */
const EXPLICIT_MARKERS = [
  // "S01E02", "1x02", "Season 1 Episode 2" and "1. Sezon 2. Bölüm"
  `s(\\d{1,4})${GAP}x?${EPISODE_WORD}[\\s.]{0,2}(\\d{1,4})[ab]?`,
  `(?!${NON_EPISODE_FORMS})(\\d\\d?)[x×](\\d{2,3})`,
  `${SEASON_WORD}${GAP}(\\d{1,4})${GAP}${EPISODE_WORD}${GAP}(\\d{1,4})`,
  `(\\d\\d?)${GAP}${SEASON_WORD}${GAP}(\\d{1,4})${GAP}${EPISODE_WORD}`,
]
  .map(compileMarker)
  // "LostS01E02": the full form needs no separator.
  .concat(/s(\d\d)e(\d{2,4})/i);

/** Adds markers that could also be a channel ("E4") or a movie ("Episode 1"). */
const SERIES_MARKERS = [
  ...EXPLICIT_MARKERS,
  ...[
    // "T1 E2", "S1 - 02", "Episode 2", "1x2", "2. Bölüm" and "Show - 02"
    `t(\\d\\d?)${GAP}${EPISODE_WORD}${GAP}(\\d{1,4})`,
    `(?:s|${SEASON_WORD} )(\\d\\d?) - (\\d{1,4})`,
    `()${EPISODE_WORD}[\\s.]{0,2}(\\d{1,4})`,
    '(?!^)(\\d)x(\\d)',
    `()(\\d{1,4})[ .]{1,2}${EPISODE_WORD}`,
    '()(?<= - )(\\d{2,3})(?= [-[(]|$|\\.)',
  ].map(compileMarker),
];

const HAS_DIGIT = /^\D*\d/;
/** A season that is apart from its marker: "Dark (Season 2) Episode 8". */
const SEPARATE_SEASON = /[ ._([](?:S(?=\d\d)|[Ss]eason[ .])(\d\d?)\b/;
const DEFAULT_SEASON = 1;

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
      return {
        season: Number(
          match[1] || (SEPARATE_SEASON.exec(name)?.[1] ?? DEFAULT_SEASON),
        ),
        episode: Number(match[2]),
        showText: name.slice(0, match.index),
        episodeText: name.slice(match.index + match[0].length),
      };
    }
  }
  return null;
}

/**
 * Returns findEpisodeMarker with a cache. Most names in a provider's list are
 * the previous show followed by a marker that was seen before.
 */
export function createMarkerFinder(): typeof findEpisodeMarker {
  const markersByText = new Map<
    string,
    Pick<EpisodeMarker, 'season' | 'episode'>
  >();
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
        markersByText.set(markerText, {
          season: marker.season,
          episode: marker.episode,
        });
      }
    }
    return marker;
  };
}

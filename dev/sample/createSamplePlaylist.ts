import {
  createSlug,
  SAMPLE_CHANNELS,
  SAMPLE_MOVIES,
  SAMPLE_SHOWS,
  type SampleChannel,
  type SampleMovie,
  type SampleShow,
} from './sampleLibrary';

interface SampleEntry {
  name: string;
  group: string;
  streamPath: string;
  logoPath?: string;
}

/** `baseUrl` ends with a slash, or is empty for a playlist of relative URLs. */
export function createSamplePlaylist(baseUrl: string): string {
  const entries = [
    ...SAMPLE_CHANNELS.flatMap(createChannelEntries),
    ...SAMPLE_MOVIES.flatMap(createMovieEntries),
    ...SAMPLE_SHOWS.flatMap(createEpisodeEntries),
  ];
  const body = entries.map(entry => formatEntry(entry, baseUrl)).join('');
  return `#EXTM3U\n${body}`;
}

function createChannelEntries(channel: SampleChannel): SampleEntry[] {
  const names =
    channel.qualities.length > 0
      ? channel.qualities.map(quality => `${channel.name} ${quality}`)
      : [channel.name];
  return names.map(name => ({
    name,
    group: channel.group,
    streamPath: `live/${createSlug(name)}/index.m3u8`,
    logoPath: `logos/${createSlug(channel.name)}.png`,
  }));
}

function createMovieEntries(movie: SampleMovie): SampleEntry[] {
  const {title, year, group, variants} = movie;
  const name = `${title} (${year})`;
  if (!variants) {
    return [{name, group, streamPath: `movie/${createSlug(title)}.mp4`}];
  }
  return variants.map(({language, quality}) => ({
    name: `${language} - ${name} ${quality}`,
    group,
    streamPath: `movie/${createSlug(`${title} ${language} ${quality}`)}.mp4`,
  }));
}

function createEpisodeEntries(show: SampleShow): SampleEntry[] {
  return show.seasons.flatMap(({season, episodeTitles}) =>
    episodeTitles.map((episodeTitle, index) => {
      const marker = `S${padNumber(season)}E${padNumber(index + 1)}`;
      return {
        name: `${show.title} (${show.year}) ${marker} - ${episodeTitle}`,
        group: show.group,
        streamPath: `series/${createSlug(`${show.title} ${marker}`)}.mp4`,
      };
    }),
  );
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function formatEntry(entry: SampleEntry, baseUrl: string): string {
  const {name, group, streamPath, logoPath} = entry;
  const logoAttribute = logoPath ? ` tvg-logo="${baseUrl}${logoPath}"` : '';
  return `#EXTINF:-1${logoAttribute} group-title="${group}",${name}\n${baseUrl}${streamPath}\n`;
}

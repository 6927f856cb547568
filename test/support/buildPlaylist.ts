const DEFAULT_BASE_URL = 'http://media.test';

function formatEntry(name: string, group: string, url: string) {
  return `#EXTINF:-1 group-title="${group}",${name}\n${url}\n`;
}

/** Each entry gets a URL under baseUrl that depends only on its kind and index. */
export function buildPlaylist({
  channels = [] as string[],
  movies = [] as string[],
  episodes = [] as string[],
  channelGroup = 'General',
  baseUrl = DEFAULT_BASE_URL,
}) {
  return [
    '#EXTM3U\n',
    ...channels.map((name, index) =>
      formatEntry(name, channelGroup, `${baseUrl}/live/${index}.m3u8`),
    ),
    ...movies.map((name, index) =>
      formatEntry(name, 'Films', `${baseUrl}/movie/${index}.mp4`),
    ),
    ...episodes.map((name, index) =>
      formatEntry(name, 'Series', `${baseUrl}/series/${index}.mp4`),
    ),
  ].join('');
}

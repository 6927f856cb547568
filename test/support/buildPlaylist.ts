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

/** Movies in shuffled order, with `password` in every stream and logo URL. */
export function buildProviderPlaylist(password: string, entryCount: number) {
  const entries = Array.from({length: entryCount}, (_, index) => {
    const logoUrl = `http://tv.test/${index}.png?key=${password}`;
    const name = `Film ${(index * 7919) % entryCount} (2001)`;
    const streamUrl = `http://tv.test/movie/ann/${password}/${index}.mp4`;
    return `#EXTINF:-1 tvg-logo="${logoUrl}",${name}\n${streamUrl}\n`;
  });
  return `#EXTM3U\n${entries.join('')}`;
}

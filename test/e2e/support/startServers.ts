import {startDevelopmentServers} from '../../../dev/startDevelopmentServers';

/** Playwright's global setup. Workers inherit these environment variables. */
export default async function startServers() {
  const servers = await startDevelopmentServers({
    backend: {host: '127.0.0.1', port: 0, catalogPath: null},
    mediaPort: 0,
    previewPort: 0,
    reloadsOnChange: false,
  });
  process.env.PREVIEW_URL = servers.previewUrl;
  process.env.BACKEND_URL = servers.backendUrl;
  process.env.SAMPLE_PLAYLIST_URL = servers.playlistUrl;
  process.env.PRIVATE_PLAYLIST_URL = servers.privatePlaylistUrl;
  return servers.close;
}

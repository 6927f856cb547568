import {startServer, type ServerOptions} from '../server/startServer';
import {startPreviewServer} from './previewServer/startPreviewServer';
import {createSampleRecords} from './sample/createSampleRecords';
import {startMediaServer} from './sample/startMediaServer';

interface DevelopmentOptions {
  /** The media server listens on the same host. The preview stays on loopback. */
  backend: ServerOptions;
  mediaPort: number;
  previewPort: number;
  reloadsOnChange: boolean;
}

interface DevelopmentServers {
  previewUrl: string;
  backendUrl: string;
  titleCount: number;
  playlistUrl: string;
  privatePlaylistUrl: string;
  close: () => Promise<unknown>;
}

export async function startDevelopmentServers(
  options: DevelopmentOptions,
): Promise<DevelopmentServers> {
  const media = await startMediaServer({
    host: options.backend.host,
    port: options.mediaPort,
  });
  const backend = await startServer({
    ...options.backend,
    extraRecords: createSampleRecords(media.origin),
    extraImageHosts: [new URL(media.origin).host],
  });
  const preview = await startPreviewServer({
    port: options.previewPort,
    reloadsOnChange: options.reloadsOnChange,
    settings: {backendUrl: backend.url, samplePlaylistUrl: media.playlistUrl},
  });
  return {
    previewUrl: preview.url,
    backendUrl: backend.url,
    titleCount: backend.titleCount,
    playlistUrl: media.playlistUrl,
    privatePlaylistUrl: media.privatePlaylistUrl,
    close: () => Promise.all([preview.close(), backend.close(), media.close()]),
  };
}

import path from 'node:path';
import {Readable} from 'node:stream';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import {
  requireSampleCredentials,
  SAMPLE_CREDENTIALS,
} from './basicAuthentication';
import {addMediaRoutes, PLAYLIST_PATH} from './mediaRoutes';
import {throttleStream} from './throttleStream';

const MEDIA_DIRECTORY = path.join(__dirname, 'media');
const PRIVATE_PREFIX = '/private';

interface MediaServerOptions {
  host?: string;
  /** 0 selects a free port. */
  port: number;
  /** Limits each file response, so that a player cannot buffer a whole clip. */
  bytesPerSecond?: number;
}

export interface MediaServer {
  origin: string;
  playlistUrl: string;
  /** The playlist behind basic authentication, with its credentials. */
  privatePlaylistUrl: string;
  /** Also destroys open connections, which interrupts playback. */
  close: () => Promise<void>;
}

export async function startMediaServer({
  host = '127.0.0.1',
  port,
  bytesPerSecond,
}: MediaServerOptions): Promise<MediaServer> {
  const app = Fastify({forceCloseConnections: true});
  await app.register(fastifyStatic, {root: MEDIA_DIRECTORY, serve: false});

  if (bytesPerSecond !== undefined) {
    app.addHook('onSend', async (_request, _reply, payload) =>
      payload instanceof Readable
        ? throttleStream(payload, bytesPerSecond)
        : payload,
    );
  }

  // The Host header holds the address at which a phone or emulator reaches this server.
  addMediaRoutes(app, request => `http://${request.host}/`);
  await app.register(
    (privateApp, _options, done) => {
      privateApp.addHook('onRequest', requireSampleCredentials);
      addMediaRoutes(privateApp, () => '');
      done();
    },
    {prefix: PRIVATE_PREFIX},
  );

  const origin = await app.listen({host, port});
  const privateOrigin = `http://${SAMPLE_CREDENTIALS}@${new URL(origin).host}`;
  return {
    origin,
    playlistUrl: `${origin}${PLAYLIST_PATH}`,
    privatePlaylistUrl: `${privateOrigin}${PRIVATE_PREFIX}${PLAYLIST_PATH}`,
    close: () => app.close(),
  };
}

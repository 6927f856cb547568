import type {FastifyInstance, FastifyRequest} from 'fastify';
import {createSamplePlaylist} from './createSamplePlaylist';
import {createLiveManifest, getSegmentPath} from './liveStream';

export const PLAYLIST_PATH = '/playlist.m3u';

/** Every URL of one route plays the same clip. */
const CLIP_PATH_BY_ROUTE = {
  '/movie/:slug.mp4': 'clips/movie.mp4',
  '/series/:slug.mp4': 'clips/episode.mp4',
  '/trailers/:slug.mp4': 'clips/trailer.mp4',
};
const IMAGE_DIRECTORIES = ['logos', 'posters'];

/** `getBaseUrl` returns the prefix of the URLs in the playlist. */
export function addMediaRoutes(
  app: FastifyInstance,
  getBaseUrl: (request: FastifyRequest) => string,
): void {
  app.get(PLAYLIST_PATH, (request, reply) =>
    reply
      .type('audio/x-mpegurl; charset=utf-8')
      .send(createSamplePlaylist(getBaseUrl(request))),
  );

  app.get('/live/:slug/index.m3u8', (_request, reply) =>
    reply
      .type('application/vnd.apple.mpegurl')
      .header('cache-control', 'no-store')
      .send(createLiveManifest(Date.now())),
  );
  app.get<{Params: {sequence: string}}>(
    '/live/:slug/:sequence(^\\d+).ts',
    (request, reply) =>
      reply
        .type('video/mp2t')
        .sendFile(getSegmentPath(Number(request.params.sequence)), {
          contentType: false,
        }),
  );

  for (const [route, clipPath] of Object.entries(CLIP_PATH_BY_ROUTE)) {
    app.get(route, (_request, reply) => reply.sendFile(clipPath));
  }

  for (const directory of IMAGE_DIRECTORIES) {
    app.get<{Params: {fileName: string}}>(
      `/${directory}/:fileName`,
      (request, reply) =>
        reply.sendFile(`${directory}/${request.params.fileName}`),
    );
  }
}

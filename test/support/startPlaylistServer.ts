import type {RequestListener} from 'node:http';
import {startLoopbackServer} from './startLoopbackServer';

export async function startPlaylistServer(
  initialResponse: string | RequestListener,
) {
  const server = await startLoopbackServer(initialResponse);
  return {...server, url: `${server.origin}/list.m3u`};
}

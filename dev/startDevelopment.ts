import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readServerOptions} from '../server/readServerOptions';
import {runCommand} from '../server/runCommand';
import {startDevelopmentServers} from './startDevelopmentServers';

const MEDIA_PORT = 8788;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

runCommand(async () => {
  const servers = await startDevelopmentServers({
    backend: readServerOptions(process.env),
    mediaPort: MEDIA_PORT,
    previewPort: PREVIEW_PORT,
    reloadsOnChange: true,
  });
  console.log(`
  Preview                 ${servers.previewUrl}
  Sample playlist         ${servers.playlistUrl}
  Sample with a password  ${servers.privatePlaylistUrl}
  Backend                 ${servers.backendUrl} (${servers.titleCount} titles)
  Metro                   http://localhost:${METRO_PORT}
`);

  const metro = spawn(`react-native start --port ${METRO_PORT}`, {
    shell: true,
    stdio: 'inherit',
  });
  await once(metro, 'exit');
  await servers.close();
  process.exitCode = metro.exitCode ?? 0;
});

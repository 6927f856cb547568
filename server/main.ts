import {readServerOptions} from './readServerOptions';
import {runCommand} from './runCommand';
import {startServer} from './startServer';

runCommand(async () => {
  const shutdownSignal = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const options = readServerOptions(process.env);
  const server = await startServer(options);
  console.log(`Serving ${server.titleCount} titles at ${server.url}`);
  if (options.catalogPath === null) {
    console.log(
      'Only the curated titles are loaded. For the full catalog, run "npm run catalog:download" and "npm run catalog:build".',
    );
  }
  await shutdownSignal;
  await server.close();
});

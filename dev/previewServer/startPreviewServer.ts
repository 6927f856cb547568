import type {AddressInfo} from 'node:net';
import path from 'node:path';
import type {PreviewSettings} from '../preview/PreviewSettings';
import {createProxyPlugin} from './proxyPlugin';
import {createWorkletsPlugin} from './workletsPlugin';

const HOST = '127.0.0.1';

/** `.web.js` selects the web build that a library ships. src/ has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  settings: PreviewSettings;
  reloadsOnChange: boolean;
}

interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

export async function startPreviewServer({
  port,
  settings,
  reloadsOnChange,
}: PreviewServerOptions): Promise<PreviewServer> {
  // Vite is an ES module, and this file runs as CommonJS.
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: false,
    root: path.join(__dirname, '../preview'),
    // One cache per port, so that tests do not invalidate a running preview's.
    cacheDir: path.join(__dirname, `../../node_modules/.vite/port-${port}`),
    logLevel: 'warn',
    server: {host: HOST, port, strictPort: true, hmr: reloadsOnChange},
    plugins: [createWorkletsPlugin(), createProxyPlugin()],
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      'process.env.JEST_WORKER_ID': 'undefined',
      PREVIEW_SETTINGS: JSON.stringify(settings),
    },
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // Both locate their worker and WebAssembly files by relative URL.
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: {'.js': 'jsx'},
        plugins: [createWorkletsPlugin()],
      },
    },
  });
  await server.listen();
  const address = server.httpServer?.address() as AddressInfo;
  return {url: `http://${HOST}:${address.port}`, close: () => server.close()};
}

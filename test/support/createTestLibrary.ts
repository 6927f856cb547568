import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {createNodeSqlEngine} from '../../dev/node/createNodeSqlEngine';
import {openDatabase} from '../../src/database/openDatabase';
import {addPlaylistFromSource} from '../../src/services/playlist/addPlaylistFromSource';
import {refreshPlaylist} from '../../src/services/playlist/refreshPlaylist';
import type {SqlEngine} from '../../src/types/device';
import type {PlaylistSource} from '../../src/types/playlist';
import {FakeClock} from '../fakes/FakeClock';
import {FakeConnectivity} from '../fakes/FakeConnectivity';
import {FakeFiles} from '../fakes/FakeFiles';
import {createTemporaryDirectory} from './createTemporaryDirectory';
import {registerCleanup} from './registerCleanup';

export type TestLibrary = Awaited<ReturnType<typeof createTestLibrary>>;

/** An empty library on real SQLite and real files, deleted after the test. */
export async function createTestLibrary() {
  const directory = createTemporaryDirectory();
  const sqlEngine = createNodeSqlEngine(directory);
  registerCleanup(sqlEngine.close);
  const context = {
    database: await openDatabase(sqlEngine),
    files: new FakeFiles(directory),
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    generateId: (): string => randomUUID(),
  };

  async function createFileSource(text: string): Promise<PlaylistSource> {
    const file = {fileName: randomUUID(), displayName: 'playlist.m3u'};
    context.files.selectFile(file.displayName, text);
    await context.files.pickFile({fileName: file.fileName, maxBytes: Infinity});
    return {type: 'file', file};
  }

  /** Returns the file names and the rows of every table but the search index. */
  async function readStoredData() {
    const {reader} = context.database;
    const tables = await reader.execute<{name: string}>(
      `SELECT name FROM pragma_table_list
      WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name`,
    );
    const rows = await Promise.all(
      tables.map(({name}) => reader.execute(`SELECT * FROM ${name}`)),
    );
    return {rows: rows.flat(), fileNames: await context.files.listFileNames()};
  }

  /** Searches the raw bytes of the database, its log and the playlist files. */
  function listFilesContaining(text: string) {
    return readdirSync(directory, {recursive: true, withFileTypes: true})
      .filter(
        file =>
          file.isFile() &&
          readFileSync(path.join(file.parentPath, file.name)).includes(text),
      )
      .map(file => file.name);
  }

  return {
    directory,
    context,
    createFileSource,
    readStoredData,
    listFilesContaining,

    addPlaylistText: async (text: string, name = 'Playlist') =>
      addPlaylistFromSource(context, {
        name,
        source: await createFileSource(text),
      }),

    addPlaylistUrl: (url: string, name = 'Playlist') =>
      addPlaylistFromSource(context, {name, source: {type: 'url', url}}),

    /** By default, confirms a shrink and has no user records. */
    refreshPlaylist: (
      playlistId: string,
      options?: Partial<Parameters<typeof refreshPlaylist>[1]>,
    ) =>
      refreshPlaylist(context, {
        playlistId,
        confirmShrink: async () => true,
        listUserContentKeys: () => [],
        copyUserState: async () => {},
        ...options,
      }),

    /** Closes the connections, as an app exit does, and opens new ones. */
    reopenDatabase: async (wrapEngine = (engine: SqlEngine) => engine) => {
      sqlEngine.close();
      context.database = await openDatabase(wrapEngine(sqlEngine));
    },
  };
}

import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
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

export type TestLibrary = Awaited<ReturnType<typeof createTestLibrary>>;

/** An empty library on real SQLite and real files in a temporary directory. */
export async function createTestLibrary() {
  const directory = mkdtempSync(path.join(tmpdir(), 'cueshelf-library-'));
  const sqlEngine = createNodeSqlEngine(directory);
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

  return {
    directory,
    context,
    createFileSource,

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

    close: () => {
      sqlEngine.close();
      rmSync(directory, {recursive: true, force: true});
    },
  };
}

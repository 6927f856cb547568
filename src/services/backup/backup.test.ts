import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {addFavorite} from '../../../test/support/createSyncDevice';
import {createTestLibrary} from '../../../test/support/createTestLibrary';
import {createTestStores} from '../../../test/support/createTestStores';
import {startPlaylistServer} from '../../../test/support/startPlaylistServer';
import {listPlaylists} from '../../database/playlists';
import {MAX_BACKUP_BYTES} from './backupFormat';
import {exportBackup} from './exportBackup';
import {pickBackup} from './pickBackup';
import {restoreBackup} from './restoreBackup';

const MOVIE_KEY = 'movie:1:乱:1985:';
const PLAYLIST = buildPlaylist({movies: ['乱 (1985)']});

type Device = Awaited<ReturnType<typeof createDevice>>;

async function createDevice() {
  const library = await createTestLibrary();
  return {
    ...library,
    ...(await createTestStores({clock: library.context.clock})),
  };
}

async function exportText(
  {context, stores}: Device,
  includesPlaylistUrls = false,
) {
  await exportBackup(context, stores, {includesPlaylistUrls});
  return context.files.savedBackups[0].text;
}

async function restoreFile(
  {context, stores}: Device,
  content: string | Uint8Array,
  signal?: AbortSignal,
) {
  context.files.selectFile('backup.json', content);
  const backup = await pickBackup(context);
  return (
    backup &&
    restoreBackup(context, stores, backup, importPlaylist =>
      importPlaylist({signal}),
    )
  );
}

function savePosition({stores}: Device, positionSec: number) {
  stores.progress
    .getState()
    .setValue(MOVIE_KEY, {positionSec, durationSec: 6000, isWatched: false});
}

function setEnrichEnabled({stores, clock}: Device, enrichEnabled: boolean) {
  const {value, setValue} = stores.preferences.getState();
  setValue({...value, enrichEnabled, updatedAt: clock.now()});
}

let source: Device;
let target: Device;

beforeEach(async () => {
  source = await createDevice();
  target = await createDevice();
  addFavorite(source, MOVIE_KEY);
  savePosition(source, 300);
});

describe('records', () => {
  test('every kind of record reaches a new device', async () => {
    source.stores.recents.getState().setValue(MOVIE_KEY, {playedAt: 1});
    source.stores.corrections
      .getState()
      .setValue(MOVIE_KEY, {type: 'replaced', title: 'Ran', year: 1985});

    const report = await restoreFile(target, await exportText(source));

    expect(report?.changeCounts).toEqual({
      favorites: 1,
      recents: 1,
      progress: 1,
      corrections: 1,
    });
    for (const name of [
      'favorites',
      'recents',
      'progress',
      'corrections',
    ] as const) {
      expect(target.stores[name].getState().records).toEqual(
        source.stores[name].getState().records,
      );
    }
  });

  test('the preferences reach a new device', async () => {
    setEnrichEnabled(source, false);

    await restoreFile(target, await exportText(source));

    expect(target.stores.preferences.getState().value.enrichEnabled).toBe(
      false,
    );
  });

  test('newer local progress, removals and preferences win', async () => {
    setEnrichEnabled(source, true);
    target.clock.advanceTime(1000);
    savePosition(target, 900);
    target.stores.favorites.getState().setValue(MOVIE_KEY, null);
    setEnrichEnabled(target, false);

    await restoreFile(target, await exportText(source));

    expect(
      target.stores.progress.getState().activeRecords.get(MOVIE_KEY)?.value
        .positionSec,
    ).toBe(900);
    expect(target.stores.favorites.getState().activeRecords.size).toBe(0);
    expect(target.stores.preferences.getState().value.enrichEnabled).toBe(
      false,
    );
  });

  test('newer preferences do not turn Enrich on', async () => {
    setEnrichEnabled(target, false);
    source.clock.advanceTime(1000);
    setEnrichEnabled(source, true);

    await restoreFile(target, await exportText(source));

    expect(target.stores.preferences.getState().value.enrichEnabled).toBe(
      false,
    );
  });

  test('a removed record leaves no title in the file', async () => {
    await source.stores.favorites.getState().removeAllValues();
    await source.stores.progress.getState().removeAllValues();
    expect(await exportText(source)).not.toContain('乱');
  });

  test('a second restore reports no changes', async () => {
    const text = await exportText(source);
    await restoreFile(target, text);
    const report = await restoreFile(target, text);
    expect(report?.changeCounts).toEqual({
      favorites: 0,
      recents: 0,
      progress: 0,
      corrections: 0,
    });
  });

  test('a restore that failed on a full disk completes when repeated', async () => {
    const text = await exportText(source);
    target.storage.isFull = true;
    await expect(restoreFile(target, text)).rejects.toThrow('disk is full');
    target.storage.isFull = false;
    await restoreFile(target, text);

    const {stores} = await createTestStores({storage: target.storage});
    expect(stores.favorites.getState().activeRecords.has(MOVIE_KEY)).toBe(true);
    expect(stores.progress.getState().activeRecords.has(MOVIE_KEY)).toBe(true);
  });
});

describe('files', () => {
  test('a file that an editor saved with a BOM, indentation and CRLF restores', async () => {
    const indentedText = JSON.stringify(
      JSON.parse(await exportText(source)),
      null,
      2,
    );
    const report = await restoreFile(
      target,
      `\ufeff${indentedText.replaceAll('\n', '\r\n')}\r\n`,
    );
    expect(report?.changeCounts.favorites).toBe(1);
  });

  test.each<[string, string, (text: string) => string | Uint8Array]>([
    ['an empty file', 'notBackup', () => ''],
    ['a playlist', 'notBackup', () => PLAYLIST],
    ['other JSON', 'notBackup', () => '{"version":1}'],
    ['UTF-16 text', 'notBackup', text => Buffer.from(text, 'utf16le')],
    ['a truncated file', 'damaged', text => text.slice(0, -20)],
    [
      'an invalid value',
      'damaged',
      text => text.replace('"positionSec":300', '"positionSec":-1'),
    ],
    ['a changed title', 'damaged', text => text.replace('乱', '?')],
    [
      'an unknown content kind',
      'damaged',
      text => text.replace('"movie:', '"song:'),
    ],
    [
      'a newer version',
      'newerVersion',
      text => text.replace('"version":1', '"version":2'),
    ],
    [
      'an oversized file',
      'tooLarge',
      text => text.padEnd(MAX_BACKUP_BYTES + 1),
    ],
  ])(
    '%s fails with "%s" and changes nothing',
    async (_, failure, transformText) => {
      const content = transformText(await exportText(source));
      await expect(restoreFile(target, content)).rejects.toMatchObject({
        failure,
      });
      expect(target.storage.values.size).toBe(0);
      expect(await target.context.files.listFileNames()).toEqual([]);
    },
  );

  test('canceling the picker is not a failure', async () => {
    expect(await pickBackup(target.context)).toBeNull();
  });

  test('a backup too large to restore is not saved', async () => {
    const title = '乱'.repeat(MAX_BACKUP_BYTES / 2);
    source.stores.corrections
      .getState()
      .setValue(MOVIE_KEY, {type: 'replaced', title, year: null});
    await expect(exportText(source)).rejects.toMatchObject({
      failure: 'tooLarge',
    });
  });
});

describe('playlist addresses', () => {
  async function addServedPlaylist(name: string) {
    const server = await startPlaylistServer(PLAYLIST);
    await source.addPlaylistUrl(`${server.url}?password=secret`, name);
    source.clock.advanceTime(1);
    return server;
  }

  test('they are omitted unless the user opts in', async () => {
    await addServedPlaylist('Home');
    expect(await exportText(source)).not.toMatch(/secret|127\.0\.0\.1|Home/);
  });

  test('a playlist that is already present is not added twice', async () => {
    await addServedPlaylist('Home');
    const report = await restoreFile(source, await exportText(source, true));
    expect(report?.playlists).toEqual([
      {name: 'Home', outcome: 'alreadyPresent'},
    ]);
    expect(await listPlaylists(source.context.database)).toHaveLength(1);
  });

  test('a failed playlist is reported and the next one is added', async () => {
    const server = await addServedPlaylist('Old');
    await addServedPlaylist('Home');
    server.setResponse((_, response) => response.writeHead(401).end());

    const report = await restoreFile(target, await exportText(source, true));

    expect(report?.playlists).toEqual([
      {name: 'Old', outcome: {code: 'httpStatus', statusCode: 401}},
      {name: 'Home', outcome: 'added'},
    ]);
  });

  test('canceling adds no playlist and keeps the restored records', async () => {
    await addServedPlaylist('Home');
    await addServedPlaylist('Campus');
    const report = await restoreFile(
      target,
      await exportText(source, true),
      AbortSignal.abort(),
    );
    expect(report?.playlists.map(({outcome}) => outcome)).toEqual([
      'canceled',
      'canceled',
    ]);
    expect(report?.changeCounts.favorites).toBe(1);
  });
});

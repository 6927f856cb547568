import {listTitles} from '../../src/database/titles';
import {createEnricher} from '../../src/services/metadata/createEnricher';
import {createMetadataCache} from '../../src/services/metadata/metadataCache';
import {EMPTY_FILTER} from '../../src/services/titles/titleFilter';
import type {ActiveRecord, MatchCorrection} from '../../src/types/records';
import {FakeKeyValueStorage} from '../fakes/FakeKeyValueStorage';
import {FakeMetadataClient} from '../fakes/FakeMetadataClient';
import {buildPlaylist} from './buildPlaylist';
import {createTestLibrary} from './createTestLibrary';
import {flushPromises} from './flushPromises';
import {registerCleanup} from './registerCleanup';

/** Names whose import order and sort order agree. */
export function createMovieNames(count: number) {
  return Array.from(
    {length: count},
    (_, index) => `Film${String(index).padStart(3, '0')}`,
  );
}

/** An enricher over a library of `movies`. It has not started scanning. */
export async function createTestEnricher(movies: string[]) {
  const library = await createTestLibrary();
  const playlist = await library.addPlaylistText(buildPlaylist({movies}));
  const {database, clock, connectivity} = library.context;
  const client = new FakeMetadataClient();
  const storage = new FakeKeyValueStorage();
  const corrections = new Map<string, ActiveRecord<MatchCorrection>>();
  const onStorageError = jest.fn();
  let isEnabled = true;

  const enricher = createEnricher({
    ...library.context,
    cache: createMetadataCache(storage),
    metadataClient: client,
    isEnabled: () => isEnabled,
    getCorrections: () => corrections,
    onSummariesSaved: () => {},
    onSummariesCleared: () => {},
    onStorageError,
  });
  registerCleanup(enricher.stopEnrichment);

  async function restartScan() {
    enricher.restartScan();
    await flushPromises();
  }

  async function listMovies() {
    const page = await listTitles(database, {
      kind: 'movie',
      sort: 'name',
      filter: EMPTY_FILTER,
      cursor: null,
    });
    return page.items;
  }

  return {
    library,
    playlist,
    enricher,
    client,
    storage,
    connectivity,
    onStorageError,
    restartScan,
    listMovies,
    listRequestedTitles: () => client.queries.map(query => query.title),
    advanceTime: async (durationMs: number) => {
      clock.advanceTime(durationMs);
      await flushPromises();
    },
    setEnabled: (value: boolean) => {
      isEnabled = value;
      return restartScan();
    },
    /** Corrects the first movie by name. */
    setCorrection: async (value: MatchCorrection | null) => {
      const [{contentKey}] = await listMovies();
      if (value) {
        corrections.set(contentKey, {
          contentKey,
          hashedKey: '',
          updatedAt: 0,
          value,
        });
      } else {
        corrections.delete(contentKey);
      }
      await restartScan();
    },
  };
}

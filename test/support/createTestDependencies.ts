import {randomUUID} from 'node:crypto';
import {createNodeSqlEngine} from '../../dev/node/createNodeSqlEngine';
import {InMemorySyncStore} from '../../dev/sync/InMemorySyncStore';
import type {AppDependencies} from '../../src/types/dependencies';
import {FakeBilling} from '../fakes/FakeBilling';
import {FakeClipboard} from '../fakes/FakeClipboard';
import {FakeClock} from '../fakes/FakeClock';
import {FakeConnectivity} from '../fakes/FakeConnectivity';
import {FakeFiles} from '../fakes/FakeFiles';
import {FakeKeyValueStorage} from '../fakes/FakeKeyValueStorage';
import {FakeMetadataClient} from '../fakes/FakeMetadataClient';
import {createFakePlayback} from '../fakes/fakePlayback';
import {FakeSystemSetting} from '../fakes/FakeSystemSetting';
import {FakeCachedImage, FakeGradient} from '../fakes/fakeViews';
import {createTemporaryDirectory} from './createTemporaryDirectory';
import {registerCleanup} from './registerCleanup';

export type TestDependencies = ReturnType<typeof createTestDependencies>;

/** One device with a fresh install: real SQLite, files and HTTP, and fakes. */
export function createTestDependencies() {
  const directory = createTemporaryDirectory();
  const sqlEngine = createNodeSqlEngine(directory);
  const clock = new FakeClock();
  registerCleanup(sqlEngine.close);

  return {
    sqlEngine,
    recordStorage: new FakeKeyValueStorage(),
    metadataCacheStorage: new FakeKeyValueStorage(),
    files: new FakeFiles(directory),
    clipboard: new FakeClipboard(),
    connectivity: new FakeConnectivity(),
    clock,
    generateId: (): string => randomUUID(),
    orientation: {setMode: jest.fn()},
    accessibility: {
      reducedMotion: new FakeSystemSetting(),
      screenReader: new FakeSystemSetting(),
    },
    imageCache: {clear: jest.fn(async () => {})},
    metadataClient: new FakeMetadataClient(),
    billing: new FakeBilling(clock),
    syncStore: new InMemorySyncStore(),
    playback: createFakePlayback(),
    Gradient: FakeGradient,
    CachedImage: FakeCachedImage,
  } satisfies AppDependencies;
}

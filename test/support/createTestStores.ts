import {loadAppStores} from '../../src/stores/appStores';
import {FakeClock} from '../fakes/FakeClock';
import {FakeKeyValueStorage} from '../fakes/FakeKeyValueStorage';

/** Passing the storage of an earlier call simulates a restart. */
export async function createTestStores({
  clock = new FakeClock(),
  storage = new FakeKeyValueStorage(),
} = {}) {
  const stores = await loadAppStores({storage, clock, onWriteError: () => {}});
  return {stores, storage, clock};
}

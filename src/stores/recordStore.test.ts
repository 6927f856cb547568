import {FakeClock} from '../../test/fakes/FakeClock';
import {FakeKeyValueStorage} from '../../test/fakes/FakeKeyValueStorage';
import {createTestStores} from '../../test/support/createTestStores';
import {flushPromises} from '../../test/support/flushPromises';
import {hashContentKey} from '../services/records/hashContentKey';

const OLD_KEY = 'channel:1:news:harbor';
const NEW_KEY = 'channel:1:news:harbor one';

function createDevice() {
  const context = {
    storage: new FakeKeyValueStorage(),
    clock: new FakeClock(1000),
  };
  async function loadStore(name = 'favorites') {
    await flushPromises();
    return (await createTestStores(context)).stores[name].getState;
  }
  return {...context, loadStore};
}

test('reads a value back after a restart', async () => {
  const {loadStore} = createDevice();
  const getState = await loadStore();

  getState().setValue(OLD_KEY, {addedAt: 5});

  const getReloadedState = await loadStore();
  expect(getReloadedState().activeRecords.get(OLD_KEY).value).toEqual({
    addedAt: 5,
  });
});

test('stores a removal as a tombstone without the content key', async () => {
  const getState = await createDevice().loadStore();

  getState().setValue(OLD_KEY, null);

  expect([...getState().records.values()]).toEqual([
    {
      hashedKey: hashContentKey(OLD_KEY),
      contentKey: null,
      updatedAt: 1000,
      value: null,
    },
  ]);
});

test('advances updatedAt when the clock is behind the known record', async () => {
  const {loadStore, clock} = createDevice();
  const getState = await loadStore();
  getState().setValue(OLD_KEY, {addedAt: 1});

  clock.setTime(10);
  getState().setValue(OLD_KEY, {addedAt: 2});

  expect(getState().activeRecords.get(OLD_KEY).updatedAt).toBe(1001);
});

test('skips an invalid record and leaves it stored', async () => {
  const {loadStore, storage} = createDevice();
  storage.values.set('v1/favorites/damaged', '{"value":');
  (await loadStore())().setValue(OLD_KEY, {addedAt: 5});

  const getState = await loadStore();

  expect([...getState().activeRecords.keys()]).toEqual([OLD_KEY]);
  expect(storage.values.has('v1/favorites/damaged')).toBe(true);
});

test('saves a record whose write failed with the next write', async () => {
  const {loadStore, storage} = createDevice();
  const getState = await loadStore();
  storage.isFull = true;
  getState().setValue(OLD_KEY, {addedAt: 1});
  await flushPromises();

  storage.isFull = false;
  getState().setValue(NEW_KEY, {addedAt: 2});

  expect((await loadStore())().activeRecords.size).toBe(2);
});

test('stores more records than one storage call accepts', async () => {
  const {loadStore} = createDevice();
  const getState = await loadStore();

  getState().setValues(
    Array.from({length: 1200}, (_, index) => [OLD_KEY + index, {addedAt: 1}]),
  );

  expect((await loadStore())().activeRecords.size).toBe(1200);
});

test('keeps the newest 50 recents and no tombstones for the rest', async () => {
  const {loadStore} = createDevice();
  const getState = await loadStore('recents');

  for (let playedAt = 1; playedAt <= 52; playedAt += 1) {
    getState().setValue(OLD_KEY + playedAt, {playedAt});
  }

  const records = [...(await loadStore('recents'))().records.values()];
  expect(records).toHaveLength(50);
  expect(Math.min(...records.map(record => record.value.playedAt))).toBe(3);
});

describe('copyRecords', () => {
  const changes = [{oldKey: OLD_KEY, newKey: NEW_KEY}];

  test('keeps updatedAt', async () => {
    const {loadStore, clock} = createDevice();
    const getState = await loadStore();
    getState().setValue(OLD_KEY, {addedAt: 1});
    clock.advanceTime(500);

    await getState().copyRecords(changes);

    expect(getState().activeRecords.get(NEW_KEY)).toMatchObject({
      updatedAt: 1000,
      value: {addedAt: 1},
    });
  });

  test('never replaces an existing record', async () => {
    const {loadStore, clock} = createDevice();
    const getState = await loadStore();
    getState().setValue(NEW_KEY, {addedAt: 1});
    clock.advanceTime(500);
    getState().setValue(OLD_KEY, {addedAt: 2});

    await getState().copyRecords(changes);

    expect(getState().activeRecords.get(NEW_KEY).value).toEqual({addedAt: 1});
  });
});

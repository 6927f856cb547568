import fc from 'fast-check';
import {
  createSyncDevice,
  type SyncDevice,
} from '../../../test/support/createSyncDevice';
import {hashContentKey} from '../records/hashContentKey';
import {listRecords, SYNCED_STORE_NAMES} from './syncedStores';
import {syncRecords} from './syncRecords';

const SEED = 20270107;
const MAX_SKEW_MS = 48 * 60 * 60_000;

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1, 2),
  action: fc.constantFrom(
    'edit',
    'edit',
    'remove',
    'sync',
    'concurrentSync',
    'failedRead',
    'failedWrite',
    'fullDisk',
    'skewClock',
  ),
  storeName: fc.constantFrom(...SYNCED_STORE_NAMES),
  contentKey: fc.constantFrom(
    'movie:1:heat:1995:',
    'movie:1:ran:1985:',
    'episode:1:dark:2017::1:2',
  ),
  amount: fc.nat(5000),
  skewMs: fc.integer({min: -MAX_SKEW_MS, max: MAX_SKEW_MS}),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

function applyEdit(
  {stores, clock}: SyncDevice,
  {storeName, contentKey, amount}: Step,
) {
  if (storeName === 'favorites') {
    stores.favorites.getState().setValue(contentKey, {addedAt: amount});
  } else if (storeName === 'recents') {
    stores.recents.getState().setValue(contentKey, {playedAt: clock.now()});
  } else {
    stores.progress.getState().setValue(contentKey, {
      positionSec: amount,
      durationSec: 6000,
      isWatched: false,
    });
  }
}

async function applyStep(devices: SyncDevice[], step: Step) {
  const device = devices[step.deviceIndex];
  if (step.action === 'edit') {
    applyEdit(device, step);
  } else if (step.action === 'remove') {
    device.stores[step.storeName].getState().setValue(step.contentKey, null);
  } else if (step.action === 'skewClock') {
    device.clock.setTime(device.clock.now() + step.skewMs);
  } else if (step.action === 'concurrentSync') {
    await Promise.all(devices.map(syncRecords));
  } else {
    const failures = {
      sync: null,
      fullDisk: null,
      failedRead: 'unreachable',
      failedWrite: 'quotaExceeded',
    } as const;
    device.syncStore.failure = failures[step.action];
    device.storage.isFull = step.action === 'fullDisk';
    await Promise.allSettled([syncRecords(device)]);
    device.syncStore.failure = null;
    device.storage.isFull = false;
  }
}

/** contentKey is omitted: a device without the content does not learn it. */
function getRecords({stores}: SyncDevice) {
  return new Map(
    SYNCED_STORE_NAMES.flatMap(name =>
      listRecords(stores, name).map(({hashedKey, updatedAt, value}) => [
        `${name}/${hashedKey}`,
        {updatedAt, value},
      ]),
    ),
  );
}

test('three devices converge on the newest edits under failures and clock skew', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 60, size: 'max'}),
      async steps => {
        const snapshots = new Map<string, string>();
        const devices = await Promise.all(
          [0, 1, 2].map(() => createSyncDevice(snapshots)),
        );
        const expectedTimes = new Map<string, number>();
        for (const step of steps) {
          await applyStep(devices, step);
          const key = `${step.storeName}/${hashContentKey(step.contentKey)}`;
          const record = getRecords(devices[step.deviceIndex]).get(key);
          if (record) {
            expectedTimes.set(
              key,
              Math.max(expectedTimes.get(key) ?? 0, record.updatedAt),
            );
          }
        }

        // The first round publishes every device's edits; the second delivers them.
        for (const device of [...devices, ...devices]) {
          await syncRecords(device);
        }

        const [records, ...otherRecords] = devices.map(getRecords);
        expect(otherRecords).toEqual([records, records]);
        expect(
          new Map([...records].map(([key, {updatedAt}]) => [key, updatedAt])),
        ).toEqual(expectedTimes);
      },
    ),
    {seed: SEED, numRuns: 150},
  );
});

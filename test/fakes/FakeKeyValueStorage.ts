import type {KeyValueStorage} from '../../src/types/device';

const MAX_KEYS_PER_CALL = 500;

function assertKeyCount(keyCount: number) {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new Error(`keyCount ${keyCount} exceeds ${MAX_KEYS_PER_CALL}`);
  }
}

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Makes setMany reject. */
  isFull = false;

  getAllKeys = async () => [...this.values.keys()];

  getMany = async (keys: string[]) => {
    assertKeyCount(keys.length);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  };

  setMany = async (entries: Record<string, string>) => {
    assertKeyCount(Object.keys(entries).length);
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
    }
  };

  removeMany = async (keys: string[]) => {
    assertKeyCount(keys.length);
    keys.forEach(key => this.values.delete(key));
  };
}

import type {RecordMap, UserRecord} from '../../types/records';

/** Equal updatedAt is decided by value, so all devices pick the same record. */
function isNewerRecord<Value>(
  record: UserRecord<Value>,
  other: UserRecord<Value>,
): boolean {
  return record.updatedAt === other.updatedAt
    ? serializeValue(record.value) < serializeValue(other.value)
    : record.updatedAt > other.updatedAt;
}

/** Independent of property order. A tombstone sorts first. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value, Object.keys(value ?? {}).sort());
}

/**
 * Returns the records to write so that each key holds its newest record.
 * Backup restore and cloud sync both merge through this function.
 */
export function mergeRecords<Value>(
  localRecords: RecordMap<Value>,
  incomingRecords: Iterable<UserRecord<Value>>,
): UserRecord<Value>[] {
  const changes = new Map<string, UserRecord<Value>>();
  for (const incoming of incomingRecords) {
    const {hashedKey} = incoming;
    const current = changes.get(hashedKey) ?? localRecords.get(hashedKey);
    const newest =
      current && !isNewerRecord(incoming, current) ? current : incoming;
    const contentKey =
      newest.value === null ? null : current?.contentKey ?? incoming.contentKey;
    if (newest !== current || contentKey !== current.contentKey) {
      changes.set(hashedKey, {...newest, contentKey});
    }
  }
  return [...changes.values()];
}

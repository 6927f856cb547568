import type {Recent, RecordMap, UserRecord} from '../../types/records';

const MAX_RECENT_COUNT = 50;

/** Selects the recents beyond the newest MAX_RECENT_COUNT. */
export function selectExcessRecents(
  records: RecordMap<Recent>,
): UserRecord<Recent>[] {
  return [...records.values()]
    .flatMap(record => (record.value ? [{...record, value: record.value}] : []))
    .sort(
      (first, second) =>
        second.value.playedAt - first.value.playedAt ||
        (first.hashedKey < second.hashedKey ? -1 : 1),
    )
    .slice(MAX_RECENT_COUNT);
}

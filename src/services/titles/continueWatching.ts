import {findUnwatchedEpisodes} from '../../database/episodes';
import type {Database} from '../../database/openDatabase';
import type {Episode, Title, TitleKind} from '../../types/library';
import type {ActiveRecord, Progress} from '../../types/records';
import {canResume} from '../playback/progressRules';
import {getItemKey} from '../playlist/contentKey';
import {getContents} from '../playlist/getContents';

const MAX_ITEM_COUNT = 20;
/** Exceeds MAX_ITEM_COUNT because finished shows and orphans are omitted. */
const MAX_CANDIDATE_COUNT = 100;

type ProgressRecords = ReadonlyMap<string, ActiveRecord<Progress>>;

function isCandidate(
  {contentKey, value}: ActiveRecord<Progress>,
  kind: TitleKind,
): boolean {
  return kind === 'movie'
    ? canResume(value) && contentKey.startsWith('movie:')
    : (canResume(value) || value.isWatched) &&
        contentKey.startsWith('episode:');
}

/** Selects resumable movies, or each show's latest episode, newest first. */
export function selectCandidateKeys(
  records: ProgressRecords,
  kind: TitleKind,
): string[] {
  const latestByTitle = new Map<string, ActiveRecord<Progress>>();
  for (const record of records.values()) {
    if (isCandidate(record, kind)) {
      const itemKey = getItemKey(record.contentKey);
      if (record.updatedAt >= (latestByTitle.get(itemKey)?.updatedAt ?? 0)) {
        latestByTitle.set(itemKey, record);
      }
    }
  }
  return [...latestByTitle.values()]
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(record => record.contentKey);
}

/** Lists the movies, or one episode per show, that the user can continue. */
export async function listContinueWatching(
  database: Database,
  records: ProgressRecords,
  kind: TitleKind,
): Promise<(Title | Episode)[]> {
  function isWatched(contentKey: string): boolean {
    return records.get(contentKey)?.value.isWatched === true;
  }

  const candidateKeys = selectCandidateKeys(records, kind);
  const contents = await getContents(database, candidateKeys);
  const candidates = candidateKeys
    .flatMap(key => contents.get(key) ?? [])
    .filter(content => content.kind !== 'channel');
  const watchedEpisodes = candidates
    .filter(content => content.kind === 'episode')
    .filter(episode => isWatched(episode.contentKey));
  const nextEpisodes =
    watchedEpisodes.length > 0
      ? await findUnwatchedEpisodes(
          database,
          watchedEpisodes,
          [...records.keys()].filter(isWatched),
        )
      : [];
  return candidates
    .flatMap(content =>
      content.kind === 'episode' && isWatched(content.contentKey)
        ? nextEpisodes.filter(({show}) => show === content.show)
        : content,
    )
    .slice(0, MAX_ITEM_COUNT);
}

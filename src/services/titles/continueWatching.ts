import {listEpisodes} from '../../database/episodes';
import type {Database} from '../../database/openDatabase';
import type {Episode, Title, TitleKind} from '../../types/library';
import type {ActiveRecord, Progress} from '../../types/records';
import {canResume} from '../playback/progressRules';
import {getItemKey} from '../playlist/contentKey';
import {getContents} from '../playlist/getContents';
import {isRegularSeason, sortEpisodes} from './seasons';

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

/** Within the regular seasons, episodes before latestEpisode count as skipped. */
async function findUnwatchedEpisode(
  database: Database,
  latestEpisode: Episode,
  records: ProgressRecords,
): Promise<Episode | undefined> {
  function isUnwatched({contentKey}: Episode): boolean {
    return !records.get(contentKey)?.value.isWatched;
  }

  if (isUnwatched(latestEpisode)) {
    return latestEpisode;
  }
  const episodes = sortEpisodes(
    await listEpisodes(database, latestEpisode.show.contentKey),
  );
  if (!isRegularSeason(latestEpisode.season)) {
    return episodes.find(isUnwatched);
  }
  const index = episodes.findIndex(
    episode => episode.contentKey === latestEpisode.contentKey,
  );
  return episodes.slice(index + 1).find(isUnwatched);
}

/** Lists the movies, or one episode per show, that the user can continue. */
export async function listContinueWatching(
  database: Database,
  records: ProgressRecords,
  kind: TitleKind,
): Promise<(Title | Episode)[]> {
  const candidateKeys = selectCandidateKeys(records, kind);
  const contents = await getContents(database, candidateKeys);
  const items: (Title | Episode)[] = [];
  for (const contentKey of candidateKeys) {
    const content = contents.get(contentKey);
    const item =
      content?.kind === 'episode'
        ? await findUnwatchedEpisode(database, content, records)
        : content;
    if (item && item.kind !== 'channel') {
      items.push(item);
    }
    if (items.length === MAX_ITEM_COUNT) {
      break;
    }
  }
  return items;
}

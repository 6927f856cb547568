import {appendToList} from '../../appendToList';
import {collapseWhitespace} from '../sourceText';
import {MAX_CAST_COUNT} from '../sourceTitle';
import {readTable} from './readTable';

const ACTOR_JOB_ID = '15';
const VOICE_JOB_ID = '267';

interface Credit {
  name: string;
  /** Billing order. */
  position: number;
}

/** Regulars of a series are credited on more episodes than guests are. */
function rankCast(credits: Credit[], isSeries: boolean): string[] {
  const creditCounts = new Map<string, number>();
  for (const {name} of credits.toSorted(
    (first, second) => first.position - second.position,
  )) {
    creditCounts.set(name, (creditCounts.get(name) ?? 0) + 1);
  }
  const entries = [...creditCounts];
  if (isSeries) {
    entries.sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
  }
  return entries.slice(0, MAX_CAST_COUNT).map(([name]) => name);
}

/** Returns the cast by title id. Season and episode credits go to the series. */
export async function readCasts(
  directory: string,
  seriesIdsByPartId: Map<string, string>,
): Promise<Map<string, string[]>> {
  const personNames = new Map<string, string>();
  await readTable(directory, 'all_people', row => {
    personNames.set(row.id, collapseWhitespace(row.name));
  });

  const creditsByTitleId = new Map<string, Credit[]>();
  await readTable(directory, 'all_casts', row => {
    const name = personNames.get(row.person_id);
    if (name && (row.job_id === ACTOR_JOB_ID || row.job_id === VOICE_JOB_ID)) {
      const titleId = seriesIdsByPartId.get(row.movie_id) ?? row.movie_id;
      appendToList(creditsByTitleId, titleId, {
        name,
        position: Number(row.position),
      });
    }
  });

  const seriesIds = new Set(seriesIdsByPartId.values());
  return new Map(
    [...creditsByTitleId].map(([titleId, credits]) => [
      titleId,
      rankCast(credits, seriesIds.has(titleId)),
    ]),
  );
}

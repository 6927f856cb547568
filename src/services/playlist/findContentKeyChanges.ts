import {
  findRekeyedEntries,
  type RekeyedEntry,
} from '../../database/imports/findRekeyedEntries';
import type {SqlConnection} from '../../types/device';
import type {ContentKeyChange} from '../../types/records';
import {getEpisodeField, getItemKey} from './contentKey';

interface ChangeQuery {
  oldImportId: number;
  newImportId: number;
  /** The keys that have a favorite, recent, progress or other record. */
  userContentKeys: string[];
}

/** Finds the userContentKeys whose content was renamed or moved to another group. */
export async function findContentKeyChanges(
  transaction: SqlConnection,
  {userContentKeys, ...importIds}: ChangeQuery,
): Promise<ContentKeyChange[]> {
  const rekeyedEntries = await findRekeyedEntries(transaction, {
    ...importIds,
    itemKeys: [...new Set(userContentKeys.map(getItemKey))],
  });
  const userKeys = new Set(userContentKeys);
  const changes = rekeyedEntries
    .filter(entry => !isRenumbered(entry) && !hasOtherSuffix(entry))
    .flatMap(listKeyChanges)
    .filter(({oldKey, newKey}) => oldKey !== newKey && userKeys.has(oldKey));
  return [
    ...new Map(
      changes.map(change => [JSON.stringify(change), change]),
    ).values(),
  ];
}

/** A provider can reuse a URL for another episode, which is then unwatched. */
function isRenumbered({before, after}: RekeyedEntry): boolean {
  return (
    before.episode !== null &&
    after.episode !== null &&
    (before.season !== after.season || before.episode !== after.episode)
  );
}

/** True from 5a to 5b, but not from 5 to 5a. */
function hasOtherSuffix({before, after}: RekeyedEntry): boolean {
  const [oldSuffix, newSuffix] = [before, after].map(({episodeKey, episode}) =>
    episodeKey === null || episode === null
      ? ''
      : getEpisodeField(episodeKey).slice(String(episode).length),
  );
  return oldSuffix !== '' && newSuffix !== '' && oldSuffix !== newSuffix;
}

/** A show has no URL of its own, so it follows its episodes. */
function listKeyChanges({before, after}: RekeyedEntry): ContentKeyChange[] {
  const entryChange = {
    oldKey: before.episodeKey ?? before.itemKey,
    newKey: after.episodeKey ?? after.itemKey,
  };
  return before.episodeKey !== null && after.episodeKey !== null
    ? [entryChange, {oldKey: before.itemKey, newKey: after.itemKey}]
    : [entryChange];
}

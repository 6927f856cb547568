import type {EntryRun} from '../../database/imports/createImportWriter';
import type {ImportedItem} from '../../database/imports/createItemWriter';
import {foldNormalizedName} from '../search/foldSearchText';
import {createEpisodeKey, createItemKey} from './contentKey';
import type {ClassifiedEntry} from './entryTypes';
import {normalizeTitle} from './normalizeTitle';

/** A semicolon, except the one in "Kids &amp; Family". */
const GROUP_SEPARATOR = /(?<!&amp);/;
/** A group with more parts than this is one name, not a list. */
const MAX_GROUP_PART_COUNT = 32;

/**
 * Variants and episodes are usually adjacent in a playlist, so grouping them
 * lets an import normalize each item's name once.
 */
export function createEntryRuns(entries: ClassifiedEntry[]): EntryRun[] {
  const runs: EntryRun[] = [];
  let current: {run: EntryRun; firstEntry: ClassifiedEntry} | undefined;
  for (const entry of entries) {
    if (!current || !haveSameItemAndGroup(current.firstEntry, entry)) {
      current = {run: createEmptyRun(entry), firstEntry: entry};
      runs.push(current.run);
    }
    const {run} = current;
    run.entries.push(entry);
    if (entry.kind === 'episode') {
      run.episodeKeys.push(createEpisodeKey(run.item.contentKey, entry));
    }
  }
  return runs;
}

function haveSameItemAndGroup(
  first: ClassifiedEntry,
  second: ClassifiedEntry,
): boolean {
  return (
    first.baseName === second.baseName &&
    first.kind === second.kind &&
    first.year === second.year &&
    first.language === second.language &&
    first.group === second.group
  );
}

function createEmptyRun(entry: ClassifiedEntry): EntryRun {
  return {
    item: createItem(entry),
    groupNames: splitGroup(entry.group),
    language: entry.language,
    entries: [],
    episodeKeys: [],
  };
}

function createItem(entry: ClassifiedEntry): ImportedItem {
  const {kind, baseName, group, year, language} = entry;
  const normalizedName = normalizeTitle(baseName);
  return {
    contentKey: createItemKey(entry, normalizedName),
    kind: kind === 'episode' ? 'show' : kind,
    name: baseName,
    foldedName: foldNormalizedName(baseName, normalizedName),
    lookupTitle: entry.lookupTitle,
    channelGroup: kind === 'channel' ? group : null,
    year,
    language: kind === 'episode' && year === null ? language : null,
  };
}

/** "Animation;Kids" names two groups. */
function splitGroup(group: string): string[] {
  if (!group.includes(';')) {
    return [group];
  }
  const parts = group.split(GROUP_SEPARATOR, MAX_GROUP_PART_COUNT + 1);
  if (parts.length > MAX_GROUP_PART_COUNT) {
    return [group];
  }
  const names = parts.map(part => part.trim()).filter(name => name !== '');
  return names.length > 0 ? names : [''];
}

import {appendToList} from '../appendToList';
import {createStrictKey} from '../catalog/titleKeys';
import type {SourceTitle} from '../sources/sourceTitle';

/** The descriptions of one title by several sources. */
export type TitleGroup = [SourceTitle, ...SourceTitle[]];

export type KeyGetter = (title: SourceTitle) => string[];

export function getNameKeys({title, aliases}: SourceTitle): string[] {
  return [...new Set([title, ...aliases].map(createStrictKey))].filter(Boolean);
}

/** Returns a function that finds the groups sharing a kind and key with a title. */
export function indexGroups(
  groups: TitleGroup[],
  getKeys: KeyGetter,
): (title: SourceTitle) => TitleGroup[] {
  const groupsByKey = new Map<string, TitleGroup[]>();
  for (const group of groups) {
    for (const key of group.flatMap(getKeys)) {
      appendToList(groupsByKey, key, group);
    }
  }
  return title => {
    const matches = getKeys(title).flatMap(key => groupsByKey.get(key) ?? []);
    return [...new Set(matches)].filter(([{kind}]) => kind === title.kind);
  };
}

export function sumPopularity(group: TitleGroup): number {
  return group.reduce((sum, title) => sum + title.popularity, 0);
}

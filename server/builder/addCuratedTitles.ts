import {
  getYearDifference,
  MAX_YEAR_DIFFERENCE,
} from '../catalog/yearDifference';
import type {SourceTitle} from '../sources/sourceTitle';
import {
  getNameKeys,
  indexGroups,
  sumPopularity,
  type TitleGroup,
} from './titleGroup';

/**
 * Puts each curated title first in the group with its name and the nearest
 * year, or in a new group. A later title with the same id precedes an earlier.
 */
export function addCuratedTitles(
  groups: TitleGroup[],
  curatedTitles: SourceTitle[],
): void {
  const findGroups = indexGroups(groups, getNameKeys);
  const groupsByCuratedId = new Map<string, TitleGroup>();

  function findNearestGroup(title: SourceTitle): TitleGroup | undefined {
    return findGroups(title)
      .filter(([{sourceName}]) => sourceName !== 'curated')
      .map(group => ({
        group,
        difference: Math.min(
          ...group.map(member => getYearDifference(member.year, title.year)),
        ),
      }))
      .filter(({difference}) => difference <= MAX_YEAR_DIFFERENCE)
      .sort(
        (first, second) =>
          first.difference - second.difference ||
          sumPopularity(second.group) - sumPopularity(first.group),
      )[0]?.group;
  }

  for (const title of curatedTitles) {
    let group =
      groupsByCuratedId.get(title.publicId) ?? findNearestGroup(title);
    if (group) {
      group.unshift(title);
    } else {
      group = [title];
      groups.push(group);
    }
    groupsByCuratedId.set(title.publicId, group);
  }
}

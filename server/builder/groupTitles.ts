import {appendToList} from '../appendToList';
import {
  getYearDifference,
  MAX_YEAR_DIFFERENCE,
} from '../catalog/yearDifference';
import {createStrictKey} from '../catalog/titleKeys';
import type {SourceTitle} from '../sources/sourceTitle';
import {
  getNameKeys,
  indexGroups,
  type KeyGetter,
  type TitleGroup,
} from './titleGroup';

/** A larger difference means that a remake links to the original's article. */
const MAX_LINKED_YEAR_DIFFERENCE = 3;

interface JoinRule {
  getKeys: KeyGetter;
  isCompatible(first: SourceTitle, second: SourceTitle): boolean;
}

function getExternalIds({externalId}: SourceTitle): string[] {
  return externalId ? [externalId] : [];
}

function hasCastConflict(
  {cast: firstCast = []}: SourceTitle,
  {cast: secondCast = []}: SourceTitle,
): boolean {
  const firstKeys = firstCast.map(createStrictKey);
  return (
    firstCast.length > 0 &&
    secondCast.length > 0 &&
    !secondCast.some(name => firstKeys.includes(createStrictKey(name)))
  );
}

/** In order of decreasing certainty. */
const JOIN_RULES: JoinRule[] = [
  {
    getKeys: getExternalIds,
    isCompatible: (first, second) =>
      getYearDifference(first.year, second.year) <= MAX_LINKED_YEAR_DIFFERENCE,
  },
  ...[0, MAX_YEAR_DIFFERENCE].map(
    (maxDifference): JoinRule => ({
      getKeys: getNameKeys,
      isCompatible: (first, second) =>
        getYearDifference(first.year, second.year) <= maxDifference &&
        !hasCastConflict(first, second),
    }),
  ),
];

/** Joins only one-to-one pairs, and returns the titles that remain. */
function applyJoinRule(
  groups: TitleGroup[],
  titles: SourceTitle[],
  rule: JoinRule,
): SourceTitle[] {
  const findGroups = indexGroups(
    groups.filter(group => group.length === 1),
    rule.getKeys,
  );
  const titlesByGroup = new Map<TitleGroup, SourceTitle[]>();
  for (const title of titles) {
    const [group, ...otherGroups] = findGroups(title).filter(([base]) =>
      rule.isCompatible(base, title),
    );
    if (group && otherGroups.length === 0) {
      appendToList(titlesByGroup, group, title);
    }
  }
  const remainingTitles = new Set(titles);
  for (const [group, [title, ...otherTitles]] of titlesByGroup) {
    if (title && otherTitles.length === 0) {
      group.push(title);
      remainingTitles.delete(title);
    }
  }
  return [...remainingTitles];
}

/** Pairs each of `otherTitles` with the base title that it also describes. */
export function groupTitles(
  baseTitles: SourceTitle[],
  otherTitles: SourceTitle[],
): TitleGroup[] {
  const groups = baseTitles.map((title): TitleGroup => [title]);
  let remainingTitles = otherTitles;
  for (const rule of JOIN_RULES) {
    remainingTitles = applyJoinRule(groups, remainingTitles, rule);
  }
  return groups.concat(remainingTitles.map((title): TitleGroup => [title]));
}

import {appendToList} from '../../appendToList';
import type {SourceTitle} from '../sourceTitle';

const MIN_ADULT_CREDIT_COUNT = 2;
const MIN_ADULT_PERFORMER_COUNT = 3;

function isMajority<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
  minCount: number,
): boolean {
  return items.filter(predicate).length >= Math.max(minCount, items.length / 2);
}

/** Suspects an unlabeled title whose cast mostly appears in adult titles. */
export function suspectAdultCasts(titles: SourceTitle[]): SourceTitle[] {
  const titlesByPerformer = new Map<string, SourceTitle[]>();
  for (const title of titles) {
    for (const name of title.cast ?? []) {
      appendToList(titlesByPerformer, name, title);
    }
  }

  function isAdultPerformer(name: string): boolean {
    return isMajority(
      titlesByPerformer.get(name) ?? [],
      title => title.adultContent === 'confirmed',
      MIN_ADULT_CREDIT_COUNT,
    );
  }

  return titles.map(title =>
    title.adultContent === 'unknown' &&
    isMajority(title.cast ?? [], isAdultPerformer, MIN_ADULT_PERFORMER_COUNT)
      ? {...title, adultContent: 'suspected'}
      : title,
  );
}

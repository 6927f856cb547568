import {findChannelRows} from '../../database/channels';
import type {Database} from '../../database/openDatabase';
import {
  findItemsByPhrases,
  findItemsByPrefix,
  type SearchMatch,
} from '../../database/search';
import {findTitles} from '../../database/titles';
import {
  ITEM_KINDS,
  type ItemKind,
  type LibraryItem,
  type SearchResults,
} from '../../types/library';
import {foldSearchText} from './foldSearchText';

const MAX_QUERY_WORD_COUNT = 20;
const MAX_SUGGESTION_COUNT = 8;
export const MAX_RESULT_COUNT_PER_KIND = 200;

/** FTS5's ascii tokenizer ignores every other character. */
const TOKEN_CHARACTER = /[a-z\d\u0080-\uffff]/;
const COMPOUND_CANDIDATE = /^[a-z]{4,20}$/;

/** Returns one suggestion per contentKey, best match first. */
export async function listSuggestions(
  database: Database,
  query: string,
): Promise<LibraryItem[]> {
  const contentKeys = await findMatchingKeys(
    database,
    query,
    ITEM_KINDS,
    MAX_SUGGESTION_COUNT,
  );
  const contents = [
    ...(await findChannelRows(database, contentKeys)),
    ...(await findTitles(database, contentKeys)),
  ];
  return contentKeys.flatMap(
    contentKey =>
      contents.find(content => content.contentKey === contentKey) ?? [],
  );
}

/** Matches word prefixes in any order. Each list has its best match first. */
export async function searchLibrary(
  database: Database,
  query: string,
): Promise<SearchResults> {
  async function searchKind<Item extends LibraryItem>(
    kind: ItemKind,
    findItems: (database: Database, contentKeys: string[]) => Promise<Item[]>,
  ): Promise<Item[]> {
    const contentKeys = await findMatchingKeys(
      database,
      query,
      [kind],
      MAX_RESULT_COUNT_PER_KIND,
    );
    const items = await findItems(database, contentKeys);
    const ranks = new Map(contentKeys.map((key, rank) => [key, rank]));
    const getRank = (item: Item): number => ranks.get(item.contentKey) ?? 0;
    return items.sort((first, second) => getRank(first) - getRank(second));
  }

  return {
    channels: await searchKind('channel', findChannelRows),
    movies: await searchKind('movie', findTitles),
    shows: await searchKind('show', findTitles),
  };
}

/** Names that start with `query` precede names that contain its words. */
async function findMatchingKeys(
  database: Database,
  query: string,
  kinds: readonly ItemKind[],
  limit: number,
): Promise<string[]> {
  const foldedPrefix = foldSearchText(query);
  if (foldedPrefix === '') {
    return [];
  }
  const prefixMatches = await Promise.all(
    kinds.map(kind => findItemsByPrefix(database, {kind, foldedPrefix, limit})),
  );
  const contentKeys = rankMatches(prefixMatches.flat());
  if (contentKeys.length < limit) {
    contentKeys.push(
      ...rankMatches(await findWordMatches(database, query, kinds)),
    );
  }
  return [...new Set(contentKeys)].slice(0, limit);
}

/** When no name has the words as typed, "spiderman" can match "Spider-Man". */
async function findWordMatches(
  database: Database,
  query: string,
  kinds: readonly ItemKind[],
): Promise<SearchMatch[]> {
  const words = query
    .trim()
    .split(/\s+/, MAX_QUERY_WORD_COUNT)
    .map(foldSearchText)
    .filter(word => TOKEN_CHARACTER.test(word));
  if (words.length === 0) {
    return [];
  }
  const findMatches = (phraseLists: string[][]): Promise<SearchMatch[]> =>
    findItemsByPhrases(database, {
      kinds,
      phraseLists,
      limit: MAX_RESULT_COUNT_PER_KIND,
    });
  const matches = await findMatches(words.map(word => [word]));
  return matches.length > 0 ? matches : findMatches(words.map(listWordSplits));
}

/** Returns `word`, and each way to divide a word of Latin letters in two. */
function listWordSplits(word: string): string[] {
  if (!COMPOUND_CANDIDATE.test(word)) {
    return [word];
  }
  // The second part keeps two letters, because one letter prefixes too many words.
  return Array.from(
    {length: word.length - 1},
    (_, index) => `${word.slice(0, index)} ${word.slice(index)}`,
  );
}

/** The query covers more of a shorter name. */
function rankMatches(matches: SearchMatch[]): string[] {
  return matches
    .sort((first, second) => first.foldedName.length - second.foldedName.length)
    .map(match => match.contentKey);
}

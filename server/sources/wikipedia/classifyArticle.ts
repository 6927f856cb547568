/** The lists give the American release, which can follow the premiere. */
const MAX_RELEASE_DELAY_YEARS = 3;

const MOVIE_NOUNS =
  'film|movie|documentary|serial|cartoon|directed|starring|featuring';
const OTHER_NOUNS =
  'novel|book|play|song|album|series|franchise|list|title|character';

/** Captures the modifiers and the noun of "X is a 1993 American drama film". */
const DEFINITION = new RegExp(
  `\\b(?:is|was) (.{0,160}?)\\b(?:(${MOVIE_NOUNS})(?! series| franchise)|${OTHER_NOUNS})\\b`,
  'i',
);
const ADULT_MODIFIER =
  /porn|sexploitation|(?:soft|hard)-?core|nudie|\b(?:adult|sex) $/i;

export type ArticleType = 'movie' | 'adultMovie' | 'unrelated';

/**
 * Classifies an article by its lead. Many list rows link to a disambiguation
 * page, the source novel or an earlier movie of the same name.
 */
export function classifyArticle(lead: string, listedYear: number): ArticleType {
  const [, modifiers = '', movieNoun] = DEFINITION.exec(lead) ?? [];
  const articleYear = Number(/\b\d{4}\b/.exec(modifiers)?.[0] ?? listedYear);
  if (
    !movieNoun ||
    Math.abs(articleYear - listedYear) > MAX_RELEASE_DELAY_YEARS
  ) {
    return 'unrelated';
  }
  return ADULT_MODIFIER.test(modifiers) ? 'adultMovie' : 'movie';
}

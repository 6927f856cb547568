import type {TitleKind} from '../../../src/types/library';
import {parseArticleCountry} from '../../catalog/countries';
import {mapGenres} from '../../catalog/genres';
import {createStrictKey} from '../../catalog/titleKeys';
import {collapseWhitespace, parseYear} from '../sourceText';
import type {SourceTitle} from '../sourceTitle';
import {removeDisambiguation} from '../wikipedia/articleName';
import {assessAdultContent} from './assessAdultContent';
import {readCasts} from './readCasts';
import {readCategories} from './readCategories';
import {
  type Alias,
  readAliases,
  readLinks,
  readPlots,
  readPosterUrls,
  readTrailerUrls,
  readVotes,
} from './readDetails';
import {readSeriesParts} from './readSeriesParts';
import {readTable, type TableRow} from './readTable';
import {suspectAdultCasts} from './suspectAdultCasts';

const MIN_RATING_VOTE_COUNT = 2;

/**
 * `originalName` is in the original language. Some official English aliases are
 * vandalized, so a name that the Wikipedia article confirms comes first.
 */
function selectDisplayTitle(
  originalName: string,
  aliases: Alias[],
  articleName: string,
): string {
  const articleTitle = removeDisambiguation(articleName);
  const articleKey = createStrictKey(articleTitle);
  const names = [originalName, ...aliases.map(alias => alias.name)];
  if (articleKey && names.some(name => createStrictKey(name) === articleKey)) {
    return articleTitle;
  }
  return aliases.find(alias => alias.isOfficialEnglish)?.name ?? originalName;
}

export async function readOmdbTitles(
  directory: string,
): Promise<SourceTitle[]> {
  const {seriesIds, premiereDates} = await readSeriesParts(directory);
  const {articleNames, imdbIds} = await readLinks(directory);
  const casts = await readCasts(directory, seriesIds);
  const labelsById = await readCategories(directory);
  const aliasesById = await readAliases(directory);
  const votesById = await readVotes(directory);
  const plots = await readPlots(directory);
  const posterUrls = await readPosterUrls(directory);
  const trailerUrls = await readTrailerUrls(directory);

  function convertRow(
    {id, name, date}: TableRow<'all_movies'>,
    kind: TitleKind,
  ): SourceTitle {
    const originalName = collapseWhitespace(name);
    const aliases = aliasesById.get(id) ?? [];
    const articleName = articleNames.get(id) ?? '';
    const labels = labelsById.get(id) ?? [];
    const votes = votesById.get(id) ?? {average: 0, count: 0};
    return {
      sourceName: 'omdb',
      attribution: {
        name: 'omdb.org',
        url: `https://www.omdb.org/movie/${id}`,
        license: 'CC BY 2.0 DE',
      },
      publicId: `omdb-${id}`,
      externalId: (kind === 'movie' ? articleNames : imdbIds).get(id) ?? null,
      kind,
      title: selectDisplayTitle(originalName, aliases, articleName),
      year: parseYear(premiereDates.get(id) ?? date),
      aliases: [
        originalName,
        ...aliases.map(alias => alias.name),
        removeDisambiguation(articleName),
      ].filter(Boolean),
      countryCode: parseArticleCountry(articleName),
      popularity: 1 + votes.count,
      adultContent: assessAdultContent({
        labels,
        voteCount: votes.count,
        hasArticle: articleNames.has(id),
      }),
      rating: votes.count >= MIN_RATING_VOTE_COUNT ? votes.average : null,
      plot: plots.get(id),
      genres: mapGenres(labels),
      cast: casts.get(id),
      posterUrl: posterUrls.get(id),
      trailerUrl: trailerUrls.get(id),
    };
  }

  const titles: SourceTitle[] = [];
  await readTable(directory, 'all_movies', row =>
    titles.push(convertRow(row, 'movie')),
  );
  await readTable(directory, 'all_series', row =>
    titles.push(convertRow(row, 'show')),
  );
  return suspectAdultCasts(titles);
}

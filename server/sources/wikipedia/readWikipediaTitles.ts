import {z} from 'zod';
import {httpUrlSchema} from '../../../src/services/metadata/metadataRecord';
import {mapGenres} from '../../catalog/genres';
import {moveArticleToFront} from '../../catalog/titleKeys';
import {readJsonFileSequence} from '../../jsonFiles';
import {collapseWhitespace} from '../sourceText';
import {createHashedId, type SourceTitle} from '../sourceTitle';
import {decodeArticleName, removeDisambiguation} from './articleName';
import {type ArticleType, classifyArticle} from './classifyArticle';

// The files are scraped from tables, and cells keep some of their markup:
// inline style sheets, footnote marks and notes such as "(voices)".
const CELL_MARKUP = /\.mw-parser-output.*\}|\[\w{1,3}\]/g;
const CAST_NOTE = /\([^()]*\)/g;
const PERSON_NAME = /^[\p{Lu}\d][^():;<\]]+$/u;
/** A heading, a documentary's subject, or a suffix that was split off a name. */
const NON_PERSON = /^(?:Unknown|[JS]r\.?)$| (?:by|of)$|\blife of /;

/** Wikimedia serves only standard widths, and the files' 320 px is not one. */
const POSTER_WIDTH_PX = 330;
const THUMBNAIL_WIDTH = /(?<=\/thumb\/.*[/-])\d+(?=px-[^/]+$)/;

const YEARS_PER_FILE = 10;

const movieSchema = z.object({
  title: z.string(),
  year: z.int(),
  cast: z.array(z.string()),
  genres: z.array(z.string()),
  href: z.string().nullish(),
  extract: z.string().default(''),
  thumbnail: httpUrlSchema.optional(),
  thumbnail_width: z.number().default(0),
  thumbnail_height: z.number().default(0),
});

type Movie = z.infer<typeof movieSchema>;

function cleanCell(text: string): string {
  return collapseWhitespace(text.replace(CELL_MARKUP, ''));
}

function getPosterUrl(movie: Movie): string | null {
  // A landscape thumbnail is a still, a lobby card or a logo.
  if (!movie.thumbnail || movie.thumbnail_width > movie.thumbnail_height) {
    return null;
  }
  return movie.thumbnail.replace(THUMBNAIL_WIDTH, `${POSTER_WIDTH_PX}`);
}

function assessAdultContent(
  articleType: ArticleType,
  genres: string[],
): SourceTitle['adultContent'] {
  if (articleType === 'unrelated') {
    return genres.includes('Erotic') ? 'suspected' : 'unknown';
  }
  return articleType === 'adultMovie' ? 'confirmed' : 'refuted';
}

function convertMovie(movie: Movie): SourceTitle {
  const title = moveArticleToFront(
    removeDisambiguation(cleanCell(movie.title)),
  );
  const lead = collapseWhitespace(movie.extract);
  const articleType = classifyArticle(lead, movie.year);
  const href = articleType === 'unrelated' ? null : movie.href;
  const articleName = href ? decodeArticleName(href) : null;
  return {
    sourceName: 'wikipedia',
    attribution: {
      name: 'Wikipedia',
      url: `https://en.wikipedia.org/wiki/${
        href ?? `List_of_American_films_of_${movie.year}`
      }`,
      license: 'CC BY-SA 4.0',
    },
    publicId: createHashedId(
      'wikipedia',
      articleName ?? `${title} ${movie.year}`,
    ),
    externalId: articleName,
    kind: 'movie',
    title,
    year: movie.year,
    aliases: [],
    popularity: 1,
    adultContent: assessAdultContent(articleType, movie.genres),
    plot: href && !lead.includes('is an upcoming') ? lead : null,
    genres: mapGenres(movie.genres),
    cast: movie.cast
      .map(name => cleanCell(name.replace(CAST_NOTE, '')))
      .filter(name => PERSON_NAME.test(name) && !NON_PERSON.test(name)),
    posterUrl: href ? getPosterUrl(movie) : null,
  };
}

export async function readWikipediaTitles(
  directory: string,
): Promise<SourceTitle[]> {
  const files = await readJsonFileSequence(
    directory,
    /^movies-(\d{4})s\.json$/,
    YEARS_PER_FILE,
    z.array(movieSchema),
  );
  // A movie can be listed under two years; the earlier row is kept.
  const titlesById = new Map<string, SourceTitle>();
  for (const title of files.flat().map(convertMovie)) {
    if (!titlesById.has(title.publicId)) {
      titlesById.set(title.publicId, title);
    }
  }
  return [...titlesById.values()];
}

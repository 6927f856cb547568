import {decodeHTML} from 'entities';
import {z} from 'zod';
import {
  httpUrlSchema,
  metadataRecordSchema,
} from '../../src/services/metadata/metadataRecord';
import {mapGenres} from '../catalog/genres';
import {readJsonFiles, readJsonFileSequence} from '../jsonFiles';
import {cleanPlot, collapseWhitespace, parseYear} from './sourceText';
import type {SourceTitle} from './sourceTitle';

const MAX_WEIGHT = 100;

/** A worldwide streaming service has no country. */
const broadcasterSchema = z
  .object({country: z.object({code: z.string()}).nullish()})
  .nullish();

const showSchema = z.object({
  id: z.int(),
  url: httpUrlSchema,
  name: z.string(),
  type: z.string().nullable(),
  genres: z.array(z.string()),
  premiered: z.string().nullable(),
  rating: z.object({average: metadataRecordSchema.shape.rating}),
  weight: z.number().max(MAX_WEIGHT),
  image: z.object({medium: httpUrlSchema}).nullable(),
  summary: z.string().nullable(),
  network: broadcasterSchema,
  webChannel: broadcasterSchema,
  externals: z.object({imdb: z.string().nullable()}).optional(),
});

const showWithCastSchema = z.object({
  id: z.int(),
  _embedded: z.object({
    cast: z.array(z.object({person: z.object({name: z.string()})})),
  }),
});

type Show = z.infer<typeof showSchema>;

function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<\/?(?:p|br|li)\b[^>]*>/gi, ' ')
    .replace(/<[^>]*>/g, '');
  return decodeHTML(text);
}

function convertShow(show: Show, cast: string[] | undefined): SourceTitle {
  return {
    sourceName: 'tvmaze',
    attribution: {name: 'TVmaze', url: show.url, license: 'CC BY-SA 4.0'},
    publicId: `tvmaze-${show.id}`,
    externalId: show.externals?.imdb ?? null,
    kind: 'show',
    title: collapseWhitespace(show.name),
    year: parseYear(show.premiered),
    aliases: [],
    countryCode: (show.network ?? show.webChannel)?.country?.code,
    // weight is a rank from 0 to 100; the reciprocal gives it the long-tailed
    // distribution of a vote count.
    popularity: MAX_WEIGHT / (MAX_WEIGHT + 1 - show.weight),
    adultContent: show.genres.includes('Adult') ? 'confirmed' : 'refuted',
    rating: show.rating.average,
    plot: cleanPlot(convertHtmlToText(show.summary ?? '')),
    genres: mapGenres([show.type ?? '', ...show.genres]),
    cast,
    posterUrl: show.image?.medium,
  };
}

export async function readTvmazeIndex(directory: string): Promise<Show[]> {
  const schema = z.array(showSchema);
  return (
    await readJsonFileSequence(directory, /^shows-page-(\d+)\.json$/, 1, schema)
  ).flat();
}

export async function readTvmazeTitles(
  directory: string,
): Promise<SourceTitle[]> {
  const shows = await readTvmazeIndex(directory);
  const showsWithCast = await readJsonFiles(
    directory,
    /^show-\d+\.json$/,
    showWithCastSchema,
  );
  const castByShowId = new Map(
    showsWithCast.map(({id, _embedded}) => [
      id,
      _embedded.cast.map(({person}) => person.name),
    ]),
  );
  return shows.map(show => convertShow(show, castByShowId.get(show.id)));
}

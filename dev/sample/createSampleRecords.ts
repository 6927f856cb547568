import {
  curatedRecordSchema,
  type CuratedRecord,
} from '../../server/catalog/curatedRecord';
import {
  createSlug,
  SAMPLE_MOVIES,
  SAMPLE_SHOWS,
  type SampleTitle,
} from './sampleLibrary';

/** Returns catalog records whose posters and trailers are on `mediaOrigin`. */
export function createSampleRecords(mediaOrigin: string): CuratedRecord[] {
  return [
    ...createRecords('movie', SAMPLE_MOVIES, mediaOrigin),
    ...createRecords('show', SAMPLE_SHOWS, mediaOrigin),
  ];
}

function createRecords(
  kind: CuratedRecord['kind'],
  titles: SampleTitle[],
  mediaOrigin: string,
): CuratedRecord[] {
  return titles.flatMap(({title, year, details}) => {
    if (!details) {
      return [];
    }
    const {hasTrailer, ...fields} = details;
    const slug = createSlug(title);
    return curatedRecordSchema.parse({
      kind,
      title,
      year,
      ...fields,
      posterUrl: `${mediaOrigin}/posters/${slug}.jpg`,
      ...(hasTrailer && {trailerUrl: `${mediaOrigin}/trailers/${slug}.mp4`}),
    });
  });
}

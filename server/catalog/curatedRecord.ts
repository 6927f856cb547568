import {z} from 'zod';
import {
  httpUrlSchema,
  metadataQuerySchema,
  metadataRecordSchema,
} from '../../src/services/metadata/metadataRecord';
import {GENRES} from './genres';

const {kind, title, year} = metadataQuerySchema.shape;
const textSchema = z.string().trim().min(1);

/** A field that is present replaces the open data's value. */
export const curatedRecordSchema = z.strictObject({
  kind,
  title,
  year: year.unwrap(),
  aliases: z.array(title).optional(),
  genres: z.array(z.enum(GENRES)).optional(),
  cast: z.array(textSchema).optional(),
  plot: textSchema.nullish(),
  rating: metadataRecordSchema.shape.rating.optional(),
  posterUrl: httpUrlSchema.nullish(),
  trailerUrl: httpUrlSchema.nullish(),
});

export type CuratedRecord = z.infer<typeof curatedRecordSchema>;

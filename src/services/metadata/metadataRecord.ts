import {z} from 'zod';
import type {MetadataQuery, MetadataRecord} from '../../types/metadata';

export const MAX_TITLE_LENGTH = 300;
export const MIN_YEAR = 1800;
export const MAX_YEAR = 2200;
export const MAX_RATING = 10;

export const httpUrlSchema = z.url({protocol: /^https?$/});

/** The parameters of `GET /meta`. */
export const metadataQuerySchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  year: z.int().min(MIN_YEAR).max(MAX_YEAR).optional(),
  kind: z.enum(['movie', 'show']),
}) satisfies z.ZodType<MetadataQuery>;

/** The response of `GET /meta`. */
export const metadataRecordSchema = z.object({
  title: z.string(),
  year: z.int().nullable(),
  rating: z.number().min(0).max(MAX_RATING).nullable(),
  plot: z.string().nullable(),
  genres: z.array(z.string()),
  cast: z.array(z.string()),
  posterUrl: httpUrlSchema.nullable(),
  trailerUrl: httpUrlSchema.nullable(),
  sources: z.array(
    z.object({
      name: z.string(),
      url: httpUrlSchema.nullable(),
      license: z.string().nullable(),
    }),
  ),
}) satisfies z.ZodType<MetadataRecord>;

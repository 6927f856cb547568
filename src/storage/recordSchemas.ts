import {z, type ZodType} from 'zod';
import type {EntitlementRecord} from '../types/billing';
import {TITLE_SORTS} from '../types/library';
import type {
  Favorite,
  MatchCorrection,
  Progress,
  Recent,
  SearchHistory,
  UserRecord,
  VariantChoice,
} from '../types/records';
import type {Preferences} from '../types/settings';
import type {SyncSettings} from '../types/sync';

export const timestampSchema = z.int().nonnegative();

export function createRecordSchema<Value>(
  valueSchema: ZodType<Value>,
): ZodType<UserRecord<Value>> {
  return z.object({
    hashedKey: z.string(),
    contentKey: z.string().nullable(),
    updatedAt: timestampSchema,
    value: valueSchema.nullable(),
  });
}

export const favoriteSchema: ZodType<Favorite> = z.object({
  addedAt: timestampSchema,
});

export const recentSchema: ZodType<Recent> = z.object({
  playedAt: timestampSchema,
});

export const progressSchema: ZodType<Progress> = z.object({
  positionSec: z.number().nonnegative(),
  durationSec: z.number().nonnegative(),
  isWatched: z.boolean(),
});

export const matchCorrectionSchema: ZodType<MatchCorrection> =
  z.discriminatedUnion('type', [
    z.object({
      type: z.literal('replaced'),
      title: z.string(),
      year: z.int().nullable(),
    }),
    z.object({type: z.literal('removed')}),
  ]);

export const variantChoiceSchema: ZodType<VariantChoice> = z.object({
  entryId: z.string(),
  playlistId: z.string(),
  quality: z.string().nullable(),
  language: z.string().nullable(),
});

export const searchHistorySchema: ZodType<SearchHistory[]> = z.array(
  z.object({query: z.string(), at: timestampSchema}),
);

const titleSortSchema = z.enum(TITLE_SORTS);

export const preferencesSchema: ZodType<Preferences> = z.object({
  enrichEnabled: z.boolean(),
  movieSort: titleSortSchema,
  showSort: titleSortSchema,
  updatedAt: timestampSchema,
});

export const entitlementRecordSchema: ZodType<EntitlementRecord> = z.object({
  subscription: z
    .object({expiresAt: timestampSchema.nullable(), familyShared: z.boolean()})
    .nullable(),
  firstInstallAt: timestampSchema.nullable(),
});

export const syncSettingsSchema: ZodType<SyncSettings> = z.object({
  syncEnabled: z.boolean(),
  lastSyncAt: timestampSchema.nullable(),
  lastFailure: z
    .enum(['signedOut', 'accountChanged', 'quotaExceeded', 'unreachable'])
    .nullable(),
  historyClearedAt: timestampSchema,
  lastSearch: z
    .object({libraryVersion: z.string(), missingKeys: z.array(z.string())})
    .nullable(),
});

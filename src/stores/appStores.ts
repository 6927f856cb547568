import {selectExcessRecents} from '../services/records/selectExcessRecents';
import {
  entitlementRecordSchema,
  favoriteSchema,
  matchCorrectionSchema,
  preferencesSchema,
  progressSchema,
  recentSchema,
  searchHistorySchema,
  syncSettingsSchema,
  variantChoiceSchema,
} from '../storage/recordSchemas';
import type {EntitlementRecord} from '../types/billing';
import type {
  ContentKeyChange,
  Favorite,
  MatchCorrection,
  Progress,
  Recent,
  SearchHistory,
  VariantChoice,
} from '../types/records';
import type {Preferences} from '../types/settings';
import type {SyncSettings} from '../types/sync';
import {loadRecordStore, type RecordStore} from './recordStore';
import type {StoreContext} from './storeContext';
import {loadValueStore, type ValueStore} from './valueStore';

const DEFAULT_PREFERENCES: Preferences = {
  enrichEnabled: true,
  movieSort: 'name',
  showSort: 'name',
  updatedAt: 0,
};

const DEFAULT_SYNC_SETTINGS: SyncSettings = {
  syncEnabled: false,
  lastSyncAt: null,
  lastFailure: null,
  historyClearedAt: 0,
  lastSearch: null,
};

export interface AppStores {
  favorites: RecordStore<Favorite>;
  recents: RecordStore<Recent>;
  progress: RecordStore<Progress>;
  corrections: RecordStore<MatchCorrection>;
  variantChoices: RecordStore<VariantChoice>;
  preferences: ValueStore<Preferences>;
  searchHistory: ValueStore<SearchHistory[]>;
  entitlement: ValueStore<EntitlementRecord>;
  syncSettings: ValueStore<SyncSettings>;
}

/** The stores that are keyed on contentKey. */
export const RECORD_STORE_NAMES = [
  'favorites',
  'recents',
  'progress',
  'corrections',
  'variantChoices',
] as const;

export async function loadAppStores(context: StoreContext): Promise<AppStores> {
  return {
    favorites: await loadRecordStore(context, {
      name: 'favorites',
      valueSchema: favoriteSchema,
    }),
    recents: await loadRecordStore(context, {
      name: 'recents',
      valueSchema: recentSchema,
      selectExcessRecords: selectExcessRecents,
    }),
    progress: await loadRecordStore(context, {
      name: 'progress',
      valueSchema: progressSchema,
    }),
    corrections: await loadRecordStore(context, {
      name: 'corrections',
      valueSchema: matchCorrectionSchema,
    }),
    variantChoices: await loadRecordStore(context, {
      name: 'variantChoices',
      valueSchema: variantChoiceSchema,
    }),
    preferences: await loadValueStore(context, {
      name: 'preferences',
      schema: preferencesSchema,
      defaultValue: DEFAULT_PREFERENCES,
      // The invalid record may have held enrichEnabled: false.
      invalidRecordValue: {...DEFAULT_PREFERENCES, enrichEnabled: false},
    }),
    searchHistory: await loadValueStore(context, {
      name: 'searchHistory',
      schema: searchHistorySchema,
      defaultValue: [],
    }),
    entitlement: await loadValueStore(context, {
      name: 'entitlement',
      schema: entitlementRecordSchema,
      defaultValue: {subscription: null, firstInstallAt: null},
    }),
    syncSettings: await loadValueStore(context, {
      name: 'sync',
      schema: syncSettingsSchema,
      defaultValue: DEFAULT_SYNC_SETTINGS,
    }),
  };
}

export function listUserContentKeys(stores: AppStores): string[] {
  return RECORD_STORE_NAMES.flatMap(name => [
    ...stores[name].getState().activeRecords.keys(),
  ]);
}

export async function copyUserState(
  stores: AppStores,
  changes: ContentKeyChange[],
): Promise<void> {
  for (const name of RECORD_STORE_NAMES) {
    await stores[name].getState().copyRecords(changes);
  }
}

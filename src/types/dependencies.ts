import type {ComponentType} from 'react';
import type {Billing} from './billing';
import type {
  AccessibilitySettings,
  Clipboard,
  Clock,
  Connectivity,
  Files,
  ImageCache,
  KeyValueStorage,
  Orientation,
  SqlEngine,
} from './device';
import type {MetadataClient} from './metadata';
import type {PlaybackDependencies} from './playback';
import type {SyncStore} from './sync';
import type {CachedImageProps, GradientProps} from './views';

/** Everything that the app needs from its host. Each entry point builds one. */
export interface AppDependencies {
  sqlEngine: SqlEngine;
  recordStorage: KeyValueStorage;
  metadataCacheStorage: KeyValueStorage;
  files: Files;
  clipboard: Clipboard;
  connectivity: Connectivity;
  clock: Clock;
  generateId: () => string;
  orientation: Orientation;
  accessibility: AccessibilitySettings;
  imageCache: ImageCache;
  metadataClient: MetadataClient;
  billing: Billing;
  syncStore: SyncStore;
  playback: PlaybackDependencies;
  Gradient: ComponentType<GradientProps>;
  CachedImage: ComponentType<CachedImageProps>;
}

import type {ComponentType} from 'react';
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
  Gradient: ComponentType<GradientProps>;
  CachedImage: ComponentType<CachedImageProps>;
}

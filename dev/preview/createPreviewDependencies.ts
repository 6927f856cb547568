import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createHttpMetadataClient} from '../../src/services/metadata/createHttpMetadataClient';
import {systemClock} from '../../src/services/systemClock';
import type {AppDependencies} from '../../src/types/dependencies';
import {InMemorySyncStore} from '../sync/InMemorySyncStore';
import {
  createPreviewAccessibility,
  createPreviewClipboard,
  createPreviewConnectivity,
} from './browserDevice';
import {createPreviewBilling} from './createPreviewBilling';
import {createPreviewFiles} from './createPreviewFiles';
import {createPreviewSqlEngine} from './createPreviewSqlEngine';
import type {PreviewSettings} from './PreviewSettings';
import {createPreviewPlayback} from './previewPlayback';
import {PreviewGradient} from './PreviewGradient';
import {PreviewImage, previewImageCache} from './PreviewImage';

export function createPreviewDependencies({
  backendUrl,
  samplePlaylistUrl,
}: PreviewSettings): AppDependencies {
  return {
    sqlEngine: createPreviewSqlEngine(),
    recordStorage: createAsyncStorage('records'),
    metadataCacheStorage: createAsyncStorage('metadata'),
    files: createPreviewFiles(),
    clipboard: createPreviewClipboard(samplePlaylistUrl),
    connectivity: createPreviewConnectivity(),
    clock: systemClock,
    generateId: () => crypto.randomUUID(),
    // A browser window has no orientation lock.
    orientation: {setMode: () => undefined},
    accessibility: createPreviewAccessibility(),
    imageCache: previewImageCache,
    metadataClient: createHttpMetadataClient(backendUrl),
    billing: createPreviewBilling(),
    syncStore: new InMemorySyncStore(),
    playback: createPreviewPlayback(),
    Gradient: PreviewGradient,
    CachedImage: PreviewImage,
  };
}

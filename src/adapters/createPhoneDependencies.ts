import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import CueshelfDevice from 'cueshelf-device';
import {createHttpMetadataClient} from '../services/metadata/createHttpMetadataClient';
import {systemClock} from '../services/systemClock';
import type {AppDependencies} from '../types/dependencies';
import {createPhoneBilling} from './billing/createPhoneBilling';
import {createAccessibilitySettings} from './createAccessibilitySettings';
import {createPhoneConnectivity} from './createPhoneConnectivity';
import {phoneFiles} from './files/phoneFiles';
import {getBackendUrl} from './getBackendUrl';
import {PhoneCachedImage} from './PhoneCachedImage';
import {phoneClipboard} from './phoneClipboard';
import {PhoneGradient} from './PhoneGradient';
import {phoneImageCache} from './phoneImageCache';
import {phoneOrientation} from './phoneOrientation';
import {phoneSqlEngine} from './phoneSqlEngine';
import {createPhonePlayback} from './playback/createPhonePlayback';
import {createPhoneSyncStore} from './sync/createPhoneSyncStore';

export function createPhoneDependencies(): AppDependencies {
  return {
    sqlEngine: phoneSqlEngine,
    recordStorage: createAsyncStorage('records'),
    metadataCacheStorage: createAsyncStorage('metadata-cache'),
    files: phoneFiles,
    clipboard: phoneClipboard,
    connectivity: createPhoneConnectivity(),
    clock: systemClock,
    generateId: () => CueshelfDevice.generateUuid(),
    orientation: phoneOrientation,
    accessibility: createAccessibilitySettings(),
    imageCache: phoneImageCache,
    metadataClient: createHttpMetadataClient(getBackendUrl()),
    billing: createPhoneBilling(),
    syncStore: createPhoneSyncStore(),
    playback: createPhonePlayback(),
    Gradient: PhoneGradient,
    CachedImage: PhoneCachedImage,
  };
}

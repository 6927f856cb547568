import {NativeModules} from 'react-native';

function createEmitterModule<Methods>(eventNames: string[], methods: Methods) {
  return {
    ...Object.fromEntries(eventNames.map(name => [name, name])),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    ...methods,
  };
}

function createAsyncMock(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}

/**
 * The native side of react-native-google-cast. Import this module before the
 * library, which reads NativeModules when it loads.
 */
export const castModules = {
  RNGCCastContext: createEmitterModule(['CAST_STATE_CHANGED'], {
    getCastState: createAsyncMock('noDevicesAvailable'),
  }),
  RNGCCastSession: createEmitterModule([], {
    getCastDevice: createAsyncMock({friendlyName: 'Den TV'}),
  }),
  RNGCSessionManager: createEmitterModule(
    ['SESSION_STARTED', 'SESSION_RESUMED', 'SESSION_ENDED'],
    {
      getCurrentCastSession: createAsyncMock(null),
      endCurrentSession: createAsyncMock(),
    },
  ),
  RNGCRemoteMediaClient: createEmitterModule(
    ['MEDIA_STATUS_UPDATED', 'MEDIA_PROGRESS_UPDATED'],
    {
      loadMedia: createAsyncMock(),
      pause: createAsyncMock(),
      play: createAsyncMock(),
      seek: createAsyncMock(),
      stop: createAsyncMock(),
      requestStatus: createAsyncMock(),
      setProgressUpdateInterval: createAsyncMock(),
    },
  ),
};

Object.assign(NativeModules, castModules);

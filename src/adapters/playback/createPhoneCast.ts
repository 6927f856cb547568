import CastContext, {
  type CastSession,
  CastState,
  RemoteMediaClient,
} from 'react-native-google-cast';
import {createStore} from 'zustand/vanilla';
import type {Cast, CastStatus} from '../../types/playback';
import {loadCastStream, sendCastCommand} from './loadCastStream';

export function createPhoneCast(): Cast {
  const store = createStore<CastStatus>(() => ({
    state: 'unsupported',
    deviceName: null,
  }));
  const sessionManager = CastContext.getSessionManager();
  const client = new RemoteMediaClient();

  function reportDiscovery(castState: CastState | null): void {
    // The cast state leaves 'connected' while iOS suspends a session whose
    // receiver plays on, so only the end of the session disconnects.
    if (castState !== null && store.getState().state !== 'connected') {
      const hasDevices = castState !== CastState.NO_DEVICES_AVAILABLE;
      store.setState({state: hasDevices ? 'available' : 'noDevices'});
    }
  }

  function reportSession(session: CastSession | null): void {
    if (session === null) {
      return;
    }
    store.setState({state: 'connected'});
    sendCastCommand(
      session
        .getCastDevice()
        .then(device =>
          store.setState({deviceName: device?.friendlyName ?? null}),
        ),
    );
  }

  sendCastCommand(CastContext.getCastState().then(reportDiscovery));
  sendCastCommand(sessionManager.getCurrentCastSession().then(reportSession));
  CastContext.onCastStateChanged(reportDiscovery);
  sessionManager.onSessionStarted(reportSession);
  sessionManager.onSessionResumed(reportSession);
  sessionManager.onSessionEnded(() =>
    store.setState({state: 'available', deviceName: null}),
  );

  return {
    getStatus: store.getState,
    onChange: store.subscribe,
    loadStream: request => loadCastStream(client, request),
    endSession: () => sendCastCommand(sessionManager.endCurrentSession(true)),
  };
}

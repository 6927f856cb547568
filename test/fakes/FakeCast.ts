import {createStore} from 'zustand/vanilla';
import type {Cast, CastRequest, CastStatus} from '../../src/types/playback';

export class FakeCast implements Cast {
  private store = createStore<CastStatus>(() => ({
    state: 'noDevices',
    deviceName: null,
  }));

  /** The stream that the receiver is playing. */
  stream: (CastRequest & {lastSeekSec?: number}) | null = null;

  getStatus = this.store.getState;

  onChange = this.store.subscribe;

  loadStream = (request: CastRequest) => {
    this.stream = {...request};
    const {stream} = this;
    return {
      seek: (positionSec: number) => {
        stream.lastSeekSec = positionSec;
      },
      setPaused: (isPaused: boolean) => {
        stream.isPaused = isPaused;
      },
      stop: () => {
        this.stream = null;
      },
    };
  };

  endSession = () => this.setStatus('available');

  setStatus(state: CastStatus['state'], deviceName: string | null = null) {
    this.store.setState({state, deviceName});
  }
}

import {act, render, screen} from '@testing-library/react-native';
import {type ComponentType, createRef} from 'react';
import type {
  PlayerEvent,
  VideoPlayerHandle,
  VideoPlayerProps,
} from '../../src/types/playback';
import {createVideoSource} from './playbackFixtures';

/**
 * Renders an adapter with its library's real JavaScript. The test takes the
 * place of the native view, whose props include onVideoProgress.
 */
export function renderPlayerAdapter(
  Player: ComponentType<VideoPlayerProps>,
  initialProps: Partial<VideoPlayerProps> = {},
) {
  const events: PlayerEvent[] = [];
  const ref = createRef<VideoPlayerHandle>();
  const props: VideoPlayerProps = {
    ref,
    source: createVideoSource(),
    isPaused: false,
    trackSelection: {},
    onEvent: event => events.push(event),
    ...initialProps,
  };
  render(<Player {...props} />);

  function getNativeProps() {
    const [nativeView] = screen.UNSAFE_root.findAll(
      node => typeof node.type === 'string' && 'onVideoProgress' in node.props,
    );
    return nativeView?.props;
  }

  return {
    events,
    getNativeProps,
    getEventTypes: () => events.map(event => event.type),
    emitNativeEvent: (name: string, nativeEvent: object = {}) =>
      act(() => getNativeProps()[name]({nativeEvent})),
    updateProps: (changes: Partial<VideoPlayerProps>) =>
      screen.rerender(<Player {...Object.assign(props, changes)} />),
    seek: (positionSec: number) => act(() => ref.current?.seek(positionSec)),
  };
}

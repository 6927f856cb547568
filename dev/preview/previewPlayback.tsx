import {useMemo, type ReactElement} from 'react';
import {SystemPlayer} from '../../src/adapters/playback/SystemPlayer';
import type {IconName} from '../../src/components/base/Icon';
import {IconButton} from '../../src/components/controls/IconButton';
import {useShowToast} from '../../src/hooks/appContexts';
import type {
  CastStatus,
  PlaybackDependencies,
  ReceiverButtonProps,
  VideoPlayerProps,
  VideoSource,
} from '../../src/types/playback';
import {createProxyUrl} from './createProxyUrl';

const CAST_STATUS: CastStatus = {state: 'noDevices', deviceName: null};

function toPreviewSource(source: VideoSource): VideoSource {
  if (!source.credentials) {
    return source;
  }
  const url = createProxyUrl(source.url, source.credentials);
  return {...source, url, credentials: null};
}

/**
 * The phone's adapter on the web build of react-native-video. A video element
 * plays on when its source is emptied, so it is unmounted between streams.
 */
function PreviewPlayer(props: VideoPlayerProps): ReactElement | null {
  const source = useMemo(
    () => props.source && toPreviewSource(props.source),
    [props.source],
  );
  return source && <SystemPlayer {...props} source={source} />;
}

function PreviewReceiverButton(
  props: ReceiverButtonProps & {icon: IconName},
): ReactElement {
  const showToast = useShowToast();
  const message = 'No devices. The browser preview cannot find receivers.';
  return (
    <IconButton
      {...props}
      background="none"
      onPress={() => showToast({status: 'info', message})}
    />
  );
}

export function createPreviewPlayback(): PlaybackDependencies {
  return {
    platform: 'ios',
    SystemPlayer: PreviewPlayer,
    // A browser has no second decoder.
    VlcPlayer: PreviewPlayer,
    cast: {
      getStatus: () => CAST_STATUS,
      onChange: () => () => undefined,
      loadStream: () => {
        throw new Error('loadStream requires a connected Cast session');
      },
      endSession: () => undefined,
    },
    CastButton: ({label}) => (
      <PreviewReceiverButton icon="cast" label={label} />
    ),
    AirPlayButton: ({label}) => (
      <PreviewReceiverButton icon="cast-variant" label={label} />
    ),
  };
}

import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {Touchable} from '../../components/controls/Touchable';
import {Scrim} from '../../components/media/Scrim';
import {useControlsVisibility} from '../../hooks/playback/useControlsVisibility';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import type {Playable} from '../../services/playback/loadPlayable';
import {isPlaybackSuspended} from '../../services/playback/playbackState';
import {spacing} from '../../themes/theme';
import {CastBanner} from './CastBanner';
import {ControlsFade} from './ControlsFade';
import {ReconnectBanner} from './ReconnectBanner';
import {TopBar} from './TopBar';
import {TransportControls} from './TransportControls';
import {UnavailablePanel} from './UnavailablePanel';
import {UpNextPrompt} from './UpNextPrompt';

interface Props {
  session: PlaybackSession;
  playable: Playable;
  /** Keeps the controls visible during a drag or while a sheet is open. */
  isInteracting: boolean;
  bottomBar: ReactNode;
}

/** Lays out the controls, which hide, and the messages, which do not. */
export function PlayerOverlay({
  session,
  playable: {content, followingEpisode},
  isInteracting,
  bottomBar,
}: Props): ReactElement {
  const {t} = useTranslation('player');
  const state = useStore(session.store);
  const isUnavailable = useStore(
    session.retryStore,
    retry => retry.phase === 'unavailable',
  );
  const {isVisible, toggleVisibility, restartHideTimer} = useControlsVisibility(
    isPlaybackSuspended(state) || isUnavailable || isInteracting,
  );
  const fadeProps = {isVisible, onInteraction: restartHideTimer};
  const {width, height} = useWindowDimensions();
  const isCenterRow = useIsTextLarge() && width > height;
  const {top, right, bottom, left} = useSafeAreaInsets();
  const sidePadding = {
    paddingLeft: left + spacing.lg,
    paddingRight: right + spacing.lg,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      {toggleVisibility && (
        <Touchable
          aria-label={t(isVisible ? 'controls.hide' : 'controls.show')}
          onPress={toggleVisibility}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ControlsFade {...fadeProps}>
        <Scrim edge="top" style={[sidePadding, {paddingTop: top + spacing.md}]}>
          <TopBar session={session} content={content} />
        </Scrim>
      </ControlsFade>
      {isUnavailable ? (
        <UnavailablePanel session={session} contentKey={content.contentKey} />
      ) : (
        <View style={[styles.center, isCenterRow && styles.row, sidePadding]}>
          <ControlsFade {...fadeProps}>
            <TransportControls session={session} />
          </ControlsFade>
          <View style={[styles.banners, isCenterRow && styles.shrinking]}>
            <ReconnectBanner session={session} />
            {state.isCasting && !state.hasEnded && <CastBanner />}
            {followingEpisode && (
              <UpNextPrompt session={session} episode={followingEpisode} />
            )}
          </View>
        </View>
      )}
      <ControlsFade {...fadeProps}>
        <Scrim
          edge="bottom"
          style={[sidePadding, {paddingBottom: bottom + spacing.md}]}>
          {bottomBar}
        </Scrim>
      </ControlsFade>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
    // On a short screen its content overflows, and must stay above the scrims.
    zIndex: 1,
  },
  row: {flexDirection: 'row'},
  banners: {maxWidth: '100%', alignItems: 'center', gap: spacing.sm},
  shrinking: {flexShrink: 1},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useStore} from 'zustand';
import {IconButton} from '../../components/controls/IconButton';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {isReconnecting} from '../../services/playback/retryMachine';
import {colors} from '../../themes/theme';

const BUTTON_SIZE_DP = 76;

/** A spinner surrounds the button while playback waits for data. */
export function PlayPauseButton({
  session,
}: {
  session: PlaybackSession;
}): ReactElement {
  const {t} = useTranslation(['player', 'common']);
  const {isPaused, hasEnded} = useStore(session.store);
  const isBuffering = useStore(
    session.retryStore,
    retry => retry.phase !== 'playing' && !isReconnecting(retry),
  );
  const toggleAction = isPaused ? 'play' : 'pause';
  const action = hasEnded ? 'replay' : toggleAction;

  function runAction(): void {
    if (action === 'replay') {
      session.seek(0);
    }
    session.setPaused(action === 'pause');
  }

  return (
    <View style={styles.ring}>
      <IconButton
        icon={action}
        label={t(`controls.${action}`)}
        background="none"
        size={BUTTON_SIZE_DP}
        onPress={runAction}
      />
      {isBuffering && action === 'pause' && (
        <View style={styles.spinner}>
          <ActivityIndicator
            size={BUTTON_SIZE_DP}
            color={colors.accent.primary}
            aria-label={t('common:loading')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    borderRadius: BUTTON_SIZE_DP,
    borderWidth: 2,
    borderColor: colors.line.border,
    backgroundColor: colors.player.button,
  },
  spinner: {position: 'absolute', pointerEvents: 'none'},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {IconButton} from '../../components/controls/IconButton';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {spacing} from '../../themes/theme';
import {PlayPauseButton} from './PlayPauseButton';

const SKIP_BUTTON_SIZE_DP = 56;

export function TransportControls({
  session,
}: {
  session: PlaybackSession;
}): ReactElement {
  const {t} = useTranslation('player');
  const isLive = useStore(session.store, state => state.isLive);
  const hasDuration = useStore(
    session.timelineStore,
    timeline => timeline.durationSec > 0,
  );
  const canSkip = hasDuration && !isLive;

  return (
    <View style={styles.row}>
      {canSkip && (
        <IconButton
          icon="rewind-10"
          label={t('controls.skipBack')}
          background="overlay"
          size={SKIP_BUTTON_SIZE_DP}
          onPress={() => session.skip('back')}
        />
      )}
      <PlayPauseButton session={session} />
      {canSkip && (
        <IconButton
          icon="fast-forward-10"
          label={t('controls.skipForward')}
          background="overlay"
          size={SKIP_BUTTON_SIZE_DP}
          onPress={() => session.skip('forward')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxl},
});

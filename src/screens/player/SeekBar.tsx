import Slider from '@react-native-community/slider';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Text} from '../../components/base/Text';
import {formatTimecode} from '../../i18n/formatText';
import type {PlaybackSession} from '../../services/playback/playbackSession';
import {colors, sizes, spacing} from '../../themes/theme';

/** The native slider reports no completed slide for a screen reader's gesture. */
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface Props {
  session: PlaybackSession;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

/** A drag of the thumb. The slider's value stays at startSec until it ends. */
interface Scrub {
  startSec: number;
  targetSec: number;
}

export function SeekBar({
  session,
  onScrubbingChange,
}: Props): ReactElement | null {
  const {t} = useTranslation('player');
  const {timelineStore} = session;
  const positionSec = useStore(timelineStore, timeline =>
    Math.floor(timeline.positionSec),
  );
  const durationSec = useStore(timelineStore, timeline =>
    Math.floor(timeline.durationSec),
  );
  const [scrub, setScrub] = useState<Scrub | null>(null);
  if (durationSec === 0) {
    return null;
  }
  const displayedSec = scrub?.targetSec ?? positionSec;
  const positionText = t('controls.position', {
    position: formatTimecode(displayedSec),
    duration: formatTimecode(durationSec),
  });

  return (
    <View
      accessible
      role="slider"
      aria-label={t('controls.seekBar')}
      aria-valuetext={positionText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        session.skip(actionName === 'increment' ? 'forward' : 'back')
      }
      style={styles.row}>
      <Text variant="smallLabel" style={styles.time}>
        {formatTimecode(displayedSec)}
      </Text>
      <Slider
        testID="seek-slider"
        importantForAccessibility="no-hide-descendants"
        value={scrub?.startSec ?? positionSec}
        maximumValue={durationSec}
        tapToSeek
        onSlidingStart={() => {
          setScrub({startSec: positionSec, targetSec: positionSec});
          onScrubbingChange(true);
        }}
        onValueChange={targetSec =>
          setScrub(current => current && {...current, targetSec})
        }
        onSlidingComplete={targetSec => {
          session.seek(targetSec);
          setScrub(null);
          onScrubbingChange(false);
        }}
        minimumTrackTintColor={colors.accent.primary}
        maximumTrackTintColor={colors.line.border}
        thumbTintColor={colors.text.primary}
        style={styles.slider}
      />
      <Text variant="smallLabel" style={styles.time}>
        −{formatTimecode(durationSec - displayedSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  slider: {flex: 1, height: sizes.touchTarget},
  time: {fontVariant: ['tabular-nums']},
});

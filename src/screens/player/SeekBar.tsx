import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {Text} from '../../components/base/Text';
import {Slider} from '../../components/controls/Slider';
import {formatTimecode} from '../../i18n/formatText';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {spacing} from '../../themes/theme';

/** At fontScale 1. In a narrower window, the times go below the slider. */
const MIN_INLINE_WIDTH_DP = 240;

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
  const {width, fontScale} = useWindowDimensions();
  const isStacked = width < MIN_INLINE_WIDTH_DP * fontScale;
  const [scrub, setScrub] = useState<Scrub | null>(null);
  if (durationSec === 0) {
    return null;
  }
  const displayedSec = scrub?.targetSec ?? positionSec;
  const positionText = t('controls.position', {
    position: formatTimecode(displayedSec),
    duration: formatTimecode(durationSec),
  });

  const slider = (
    <Slider
      testID="seek-slider"
      label={t('controls.seekBar')}
      valueText={positionText}
      value={scrub?.startSec ?? positionSec}
      maximumValue={durationSec}
      onAdjust={direction => session.skip(direction > 0 ? 'forward' : 'back')}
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
      style={!isStacked && styles.inlineSlider}
    />
  );

  return (
    <>
      {isStacked && slider}
      <View style={styles.row}>
        <Text variant="smallLabel" style={styles.time}>
          {formatTimecode(displayedSec)}
        </Text>
        {!isStacked && slider}
        <Text variant="smallLabel" style={styles.time}>
          −{formatTimecode(durationSec - displayedSec)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  inlineSlider: {flex: 1},
  time: {fontVariant: ['tabular-nums']},
});

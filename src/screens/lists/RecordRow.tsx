import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {ProgressBar} from '../../components/feedback/ProgressBar';
import {cardStyles} from '../../components/layout/Card';
import {ContentRow, getItemName} from '../../components/media/ContentRow';
import {useStartPlayback} from '../../hooks/billing/useStartPlayback';
import {usePlaybackTarget} from '../../hooks/lists/usePlaybackTarget';
import {useFormatters} from '../../hooks/useFormatters';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {useProgress} from '../../hooks/useProgress';
import {
  canResume,
  getProgressFraction,
} from '../../services/playback/progressRules';
import {colors} from '../../themes/theme';
import type {ChannelRow, Content} from '../../types/library';

interface Props {
  content: Content;
  /** Ignores presses, so that the release of a swipe opens nothing. */
  isSwipedOpen: boolean;
  onLaunchChannel: (channel: ChannelRow) => void;
  onRemove: () => void;
}

export function RecordRow({
  content,
  isSwipedOpen,
  onLaunchChannel,
  onRemove,
}: Props): ReactElement {
  const {t} = useTranslation('lists');
  const {formatEpisodeNumber, formatRemainingTime} = useFormatters();
  const openTitle = useOpenTitle();
  const startPlayback = useStartPlayback();
  const target = usePlaybackTarget(content);
  const progress = useProgress((target ?? content).contentKey);
  const item = content.kind === 'episode' ? content.show : content;
  const isWatched = progress?.isWatched === true;
  const statusTexts = [
    target?.kind === 'episode' && (formatEpisodeNumber(target) ?? target.name),
    progress && canResume(progress) && formatRemainingTime(progress),
    isWatched && t('watched'),
  ].filter(text => typeof text === 'string');

  function playTarget(): void {
    if (!target || isSwipedOpen) {
      return;
    }
    if (target.kind === 'channel') {
      onLaunchChannel(target);
    } else {
      startPlayback({contentKey: target.contentKey});
    }
  }

  function openItem(): void {
    if (item.kind === 'channel') {
      playTarget();
    } else if (!isSwipedOpen) {
      openTitle(item);
    }
  }

  return (
    <ContentRow
      testID="record-row"
      item={item}
      statusTexts={statusTexts}
      onPress={openItem}
      accessibilityActions={[{name: 'remove', label: t('remove')}]}
      onAccessibilityAction={onRemove}
      style={[cardStyles.card, styles.row]}
      accessory={
        target && (
          <IconButton
            icon={isWatched ? 'check-circle' : 'play-circle-outline'}
            color={isWatched ? 'success' : 'secondary'}
            background="none"
            size={48}
            label={t('play', {name: getItemName(item)})}
            onPress={playTarget}
          />
        )
      }>
      {canResume(progress) && (
        <View style={styles.progress}>
          <ProgressBar fraction={getProgressFraction(progress)} />
        </View>
      )}
    </ContentRow>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 72, backgroundColor: colors.background.row},
  progress: {marginTop: 6, marginBottom: 2},
});

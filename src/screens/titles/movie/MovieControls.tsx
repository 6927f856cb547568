import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {useStartPlayback} from '../../../hooks/billing/useStartPlayback';
import {useWatchedMark} from '../../../hooks/titles/useWatchedMark';
import {useFormatters} from '../../../hooks/useFormatters';
import {useProgress} from '../../../hooks/useProgress';
import {joinDetails} from '../../../i18n/formatText';
import {canResume} from '../../../services/playback/progressRules';
import {spacing} from '../../../themes/theme';
import type {TitleDetails} from '../../../types/metadata';
import {ActionChip} from '../detail/ActionChip';
import {ResumePosition} from '../detail/ResumePosition';
import {TitleActions} from '../detail/TitleActions';
import {VariantMenu} from './VariantMenu';

export function MovieControls({
  details,
}: {
  details: TitleDetails;
}): ReactElement {
  const {t} = useTranslation('titles');
  const {formatRemainingTime} = useFormatters();
  const startPlayback = useStartPlayback();
  const {markWatched, markUnwatched} = useWatchedMark();
  const {contentKey} = details.title;
  const progress = useProgress(contentKey);
  const isResumable = progress !== undefined && canResume(progress);
  return (
    <View style={styles.controls}>
      <Button
        icon="play"
        label={
          isResumable
            ? joinDetails(t('detail.resume'), formatRemainingTime(progress))
            : t('detail.play')
        }
        onPress={() => startPlayback({contentKey})}
      />
      <ResumePosition contentKey={contentKey} />
      <TitleActions details={details}>
        {progress?.isWatched ? (
          <ActionChip
            icon="check-circle"
            label={t('detail.markUnwatched')}
            onPress={() => markUnwatched(contentKey)}
          />
        ) : (
          <ActionChip
            icon="check-circle-outline"
            label={t('detail.markWatched')}
            onPress={() => markWatched([contentKey])}
          />
        )}
        {isResumable && (
          <ActionChip
            icon="restart"
            label={t('detail.startOver')}
            onPress={() => startPlayback({contentKey, startOver: true})}
          />
        )}
        <VariantMenu title={details.title} />
      </TitleActions>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.md},
});

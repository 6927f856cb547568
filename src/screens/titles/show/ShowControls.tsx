import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {useStartPlayback} from '../../../hooks/billing/useStartPlayback';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/formatText';
import type {NextEpisode} from '../../../services/playback/nextEpisode';
import {spacing} from '../../../themes/theme';
import type {TitleDetails} from '../../../types/metadata';
import {ResumePosition} from '../detail/ResumePosition';
import {TitleActions} from '../detail/TitleActions';

interface Props {
  details: TitleDetails;
  nextEpisode: NextEpisode;
}

export function ShowControls({
  details,
  nextEpisode: {episode, action},
}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const {formatEpisodeNumber} = useFormatters();
  const startPlayback = useStartPlayback();
  const {contentKey} = episode;
  const isRewatch = action === 'rewatch';
  return (
    <View style={styles.controls}>
      <Button
        icon={isRewatch ? 'restart' : 'play'}
        label={
          isRewatch
            ? t('detail.rewatch')
            : joinDetails(t('detail.nextEpisode'), formatEpisodeNumber(episode))
        }
        onPress={() => startPlayback({contentKey})}
      />
      <ResumePosition contentKey={contentKey} />
      <TitleActions details={details} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.md},
});

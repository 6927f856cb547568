import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {IconButton} from '../../components/controls/IconButton';
import {useDependencies, useShowToast} from '../../hooks/appContexts';
import {useCastStatus} from '../../hooks/playback/useCastStatus';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {spacing} from '../../themes/theme';
import {ReceiverButton} from './ReceiverButton';

/** The Picture in Picture, AirPlay and Cast buttons. */
export function OutputButtons({
  session,
}: {
  session: PlaybackSession;
}): ReactElement {
  const {t} = useTranslation('player');
  const {AirPlayButton, CastButton} = useDependencies().playback;
  const showToast = useShowToast();
  const {decoder, isCasting} = useStore(session.store);
  const castState = useCastStatus().state;
  const [hasAirPlayDevices, setHasAirPlayDevices] = useState(false);
  const isVlc = decoder === 'vlc';

  function reportMissingFeature(feature: string): void {
    showToast({
      status: 'info',
      message: t('decoder.missingFeature', {feature}),
    });
  }

  return (
    <View style={styles.row}>
      {!isCasting && (
        <IconButton
          icon="picture-in-picture-bottom-right"
          label={t('receivers.pictureInPicture')}
          background="overlay"
          color={isVlc ? 'tertiary' : 'primary'}
          onPress={
            isVlc
              ? () => reportMissingFeature(t('receivers.pictureInPicture'))
              : session.enterPictureInPicture
          }
        />
      )}
      {AirPlayButton && !isCasting && isVlc && (
        <IconButton
          icon="cast-variant"
          label={t('receivers.airPlay')}
          background="overlay"
          color="tertiary"
          onPress={() => reportMissingFeature(t('receivers.airPlay'))}
        />
      )}
      {AirPlayButton && !isCasting && !isVlc && (
        <ReceiverButton
          name={t('receivers.airPlay')}
          hasDevices={hasAirPlayDevices}
          renderButton={label => (
            <AirPlayButton
              label={label}
              onDevicesChange={setHasAirPlayDevices}
            />
          )}
        />
      )}
      {castState !== 'unsupported' && (
        <ReceiverButton
          name={t('receivers.cast')}
          hasDevices={castState !== 'noDevices'}
          renderButton={label => <CastButton label={label} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
});

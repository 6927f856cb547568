import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/base/Icon';
import {IconButton} from '../../components/controls/IconButton';
import {useDependencies} from '../../hooks/appContexts';
import {useCastStatus} from '../../hooks/playback/useCastStatus';
import {Banner} from './Banner';

export function CastBanner(): ReactElement {
  const {t} = useTranslation('player');
  const {cast} = useDependencies().playback;
  const {deviceName} = useCastStatus();
  return (
    <Banner
      icon={<Icon name="cast-connected" color="accent" />}
      title={
        deviceName === null
          ? t('receivers.casting')
          : t('receivers.castingTo', {deviceName})
      }>
      <IconButton
        icon="stop"
        label={t('receivers.stopCasting')}
        onPress={cast.endSession}
      />
    </Banner>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/base/Text';
import {joinLabels} from '../../i18n/formatText';
import {colors, sizes} from '../../themes/theme';

interface Props {
  name: string;
  hasDevices: boolean;
  renderButton: (label: string) => ReactElement;
}

/** Frames a native AirPlay or Cast button, which handles its own taps. */
export function ReceiverButton({
  name,
  hasDevices,
  renderButton,
}: Props): ReactElement {
  const {t} = useTranslation('player');
  const caption = hasDevices ? null : t('receivers.noDevices');
  return (
    <View style={styles.column}>
      <View style={styles.frame}>
        {renderButton(joinLabels(name, caption))}
      </View>
      {caption !== null && (
        <Text variant="tab" isCentered aria-hidden>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'center', gap: 2, maxWidth: 84},
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface.overlay,
  },
});
